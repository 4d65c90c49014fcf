import {useRef, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {Pressable, StyleSheet, View, type TextInput} from 'react-native';

import type {ColorName} from '../../theme';
import {formatAmountInput, parseAmountInput} from '../../utils';
import {Card} from '../basics/Card';
import {Text} from '../basics/Text';
import {useFittingFontSize} from '../money/useFittingFontSize';
import {FieldError} from './FieldError';
import {Input} from './Input';
import type {FieldProps} from './types';

const MAX_FONT_SIZE = 44;
const INPUT_OVERHANG = 32;

interface AmountFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  hint?: string;
  hintColor?: ColorName;
  autoFocus?: boolean;
}

/** The large amount card at the top of a money form. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  hintColor = 'textSecondary',
  autoFocus,
}: AmountFieldProps<Values>): ReactElement {
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  const inputRef = useRef<TextInput>(null);
  const text: string = field.value;
  const fontSize = useFittingFontSize(`₹${text}`, MAX_FONT_SIZE);
  const font = {fontSize, lineHeight: MAX_FONT_SIZE * 1.4};

  // Grouping waits for blur: regrouping each keystroke would turn a mistyped "45,50" into 4,550.
  function handleBlur(): void {
    const {paise} = parseAmountInput(text);
    if (paise !== undefined && formatAmountInput(paise) !== text) {
      field.onChange(formatAmountInput(paise));
    }
    field.onBlur();
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}>
      <Card style={styles.card}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <View style={styles.line}>
          <Text
            aria-hidden
            variant="balance"
            allowFontScaling={false}
            color={text ? 'text' : 'textSecondary'}
            style={font}>
            ₹
          </Text>
          <View style={styles.inputContainer}>
            {/* An input does not size to its text, so this invisible copy gives it a width. */}
            <Text
              aria-hidden
              variant="balance"
              allowFontScaling={false}
              numberOfLines={1}
              style={[font, styles.invisible]}>
              {text || '0'}
            </Text>
            <Input
              ref={input => {
                inputRef.current = input;
                field.ref(input);
              }}
              aria-label={label}
              accessibilityHint={error?.message ?? hint}
              variant="balance"
              allowFontScaling={false}
              inputMode="decimal"
              autoComplete="off"
              autoFocus={autoFocus}
              placeholder="0"
              value={text}
              onChangeText={field.onChange}
              onBlur={handleBlur}
              style={[styles.input, {fontSize}]}
            />
          </View>
        </View>
        <FieldError message={error?.message} />
        {!error && hint !== undefined && (
          <Text variant="caption" color={hintColor} align="center">
            {hint}
          </Text>
        )}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 0},
  line: {maxWidth: '100%', flexDirection: 'row'},
  // The overhang holds the caret and the next digit until the copy has been laid out.
  inputContainer: {flexShrink: 1, marginRight: -INPUT_OVERHANG},
  invisible: {opacity: 0, marginRight: INPUT_OVERHANG},
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // With Android's font padding, a Devanagari font's line is taller than the input and scrolls.
    includeFontPadding: false,
  },
});
