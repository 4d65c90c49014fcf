import type {ReactElement} from 'react';
import {View} from 'react-native';

export function MemberFormScreen(): ReactElement {
  return <View />;
}
