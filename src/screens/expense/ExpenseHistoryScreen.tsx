import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ExpenseHistoryScreen(): ReactElement {
  return <View />;
}
