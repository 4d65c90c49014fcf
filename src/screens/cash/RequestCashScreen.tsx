import type {ReactElement} from 'react';
import {View} from 'react-native';

export function RequestCashScreen(): ReactElement {
  return <View />;
}
