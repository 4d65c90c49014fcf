import type {ReactElement} from 'react';
import {View} from 'react-native';

export function CashDetailScreen(): ReactElement {
  return <View />;
}
