import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Input, Text} from '../../components';
import {makeStyles, radius, spacing} from '../../theme';
import {CODE_LENGTH} from './signInCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input lies over the boxes, so that paste, autofill and screen readers work. */
export function CodeInput({
  code,
  isInvalid,
  onChangeText,
}: CodeInputProps): ReactElement {
  const {t} = useTranslation('auth');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: CODE_LENGTH}, (_item, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.focused,
              isInvalid && styles.invalid,
            ]}>
            <Text
              variant="figure"
              weight="SemiBold"
              maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={t('code.label')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  focused: {borderWidth: 2, borderColor: colors.link},
  invalid: {borderColor: colors.danger},
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
    // Every touch then lands beyond the text, which keeps the caret at its end.
    fontSize: 1,
  },
}));
