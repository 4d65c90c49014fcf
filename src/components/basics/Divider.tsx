import {Divider as BaseDivider} from '@rneui/themed';
import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {useTheme, type ColorName} from '../../theme';

interface DividerProps {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Divider({
  color = 'divider',
  style,
}: DividerProps): ReactElement {
  const {colors} = useTheme().theme;
  return <BaseDivider width={1} color={colors[color]} style={style} />;
}
