import type {ReactElement} from 'react';
import {View} from 'react-native';

export function BusinessSettingsScreen(): ReactElement {
  return <View />;
}
