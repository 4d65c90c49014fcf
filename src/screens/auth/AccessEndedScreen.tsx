import type {ReactElement} from 'react';
import {View} from 'react-native';

export function AccessEndedScreen(): ReactElement {
  return <View />;
}
