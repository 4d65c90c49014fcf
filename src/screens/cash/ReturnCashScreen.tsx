import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ReturnCashScreen(): ReactElement {
  return <View />;
}
