import type {ReactElement} from 'react';
import {View} from 'react-native';

export function CalendarScreen(): ReactElement {
  return <View />;
}
