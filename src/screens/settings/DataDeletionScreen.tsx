import type {ReactElement} from 'react';
import {View} from 'react-native';

export function DataDeletionScreen(): ReactElement {
  return <View />;
}
