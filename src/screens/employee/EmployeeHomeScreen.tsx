import type {ReactElement} from 'react';
import {View} from 'react-native';

export function EmployeeHomeScreen(): ReactElement {
  return <View />;
}
