import type {ReactElement} from 'react';
import {View} from 'react-native';

export function StatementScreen(): ReactElement {
  return <View />;
}
