import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import {
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const {colors, typography} = useTheme().theme;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography.variants[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: typography.fonts[weight]},
        style,
      ]}
    />
  );
}
