import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ExpenseDetailScreen(): ReactElement {
  return <View />;
}
