import type {ReactElement} from 'react';
import {View} from 'react-native';

export function AdminsScreen(): ReactElement {
  return <View />;
}
