import type {ReactElement} from 'react';
import {View} from 'react-native';

export function EmployeeDetailScreen(): ReactElement {
  return <View />;
}
