import type {ReactElement} from 'react';
import {View} from 'react-native';

export function AssignCashScreen(): ReactElement {
  return <View />;
}
