import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {useTheme, type TextVariant} from '../../theme';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A themed text input without a border or label. */
export function Input({
  variant = 'input',
  style,
  ...props
}: InputProps): ReactElement {
  const {colors, typography, mode} = useTheme().theme;
  // `lineHeight` is left out: iOS misplaces the text of an input that has one.
  const {fontFamily, fontSize} = typography.variants[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.link}
      keyboardAppearance={mode}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, {fontFamily, fontSize, color: colors.text}, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, padding: 0},
});
