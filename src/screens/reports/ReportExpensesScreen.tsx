import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ReportExpensesScreen(): ReactElement {
  return <View />;
}
