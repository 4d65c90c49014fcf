import {useState, type ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {View, type TextInputProps} from 'react-native';

import {makeStyles, radius, sizes, spacing} from '../../theme';
import {Text} from '../basics/Text';
import {CharacterCount} from './CharacterCount';
import {FieldError} from './FieldError';
import {Input} from './Input';
import type {FieldProps} from './types';

const KIND_INPUT_PROPS = {
  text: {},
  name: {autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false},
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  url: {inputMode: 'url', autoCapitalize: 'none', autoCorrect: false},
  amount: {inputMode: 'decimal', autoComplete: 'off'},
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values>,
    Omit<
      TextInputProps,
      'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
    > {
  /** Selects the keyboard and autofill hint. `amount` also shows a rupee sign. */
  kind?: keyof typeof KIND_INPUT_PROPS;
  hint?: string;
  /** Shows a character count against this limit. */
  maxCharacters?: number;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  kind = 'text',
  hint,
  maxCharacters,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const {
    field,
    fieldState: {error},
  } = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {maxCharacters !== undefined && (
          <CharacterCount text={field.value} max={maxCharacters} />
        )}
      </View>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error && styles.invalid,
          inputProps.readOnly && styles.readOnly,
        ]}>
        {kind === 'amount' && (
          <Text aria-hidden variant="input" color="textSecondary">
            ₹
          </Text>
        )}
        <Input
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error?.message ?? hint}
          {...KIND_INPUT_PROPS[kind]}
          {...inputProps}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
      </View>
      <FieldError message={error?.message} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  focused: {borderWidth: 2, borderColor: colors.link, margin: -1},
  invalid: {borderColor: colors.danger},
  readOnly: {borderColor: colors.divider, backgroundColor: colors.neutralTint},
  input: {flex: 1, minHeight: sizes.touchTarget},
  multiline: {
    minHeight: 88,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    verticalAlign: 'top',
  },
}));
