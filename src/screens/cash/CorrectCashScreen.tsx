import type {ReactElement} from 'react';
import {View} from 'react-native';

export function CorrectCashScreen(): ReactElement {
  return <View />;
}
