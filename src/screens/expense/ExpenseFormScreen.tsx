import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ExpenseFormScreen(): ReactElement {
  return <View />;
}
