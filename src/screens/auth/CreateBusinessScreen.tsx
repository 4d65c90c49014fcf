import type {ReactElement} from 'react';
import {View} from 'react-native';

export function CreateBusinessScreen(): ReactElement {
  return <View />;
}
