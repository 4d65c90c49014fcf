import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ReviewQueueScreen(): ReactElement {
  return <View />;
}
