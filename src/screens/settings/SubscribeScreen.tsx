import type {ReactElement} from 'react';
import {View} from 'react-native';

export function SubscribeScreen(): ReactElement {
  return <View />;
}
