import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ExpenseReviewScreen(): ReactElement {
  return <View />;
}
