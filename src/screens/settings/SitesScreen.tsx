import type {ReactElement} from 'react';
import {View} from 'react-native';

export function SitesScreen(): ReactElement {
  return <View />;
}
