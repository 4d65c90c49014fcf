import type {ReactElement} from 'react';
import {View} from 'react-native';

export function ServerAddressScreen(): ReactElement {
  return <View />;
}
