import type {ReactElement} from 'react';
import {View} from 'react-native';

export function DuplicateComparisonScreen(): ReactElement {
  return <View />;
}
