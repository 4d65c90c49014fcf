import type {ReactElement} from 'react';
import {View} from 'react-native';

export function AdminHomeScreen(): ReactElement {
  return <View />;
}
