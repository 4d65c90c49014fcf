import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {radius, sizes, spacing, useTheme, type ColorName} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useSingleFlight} from './useSingleFlight';

const VARIANT_COLORS = {
  primary: {foreground: 'onPrimary', background: 'primary', border: 'primary'},
  outline: {foreground: 'link', background: 'card', border: 'link'},
  tonal: {foreground: 'link', background: 'primaryTint', border: 'primaryTint'},
  success: {
    foreground: 'onPrimary',
    background: 'successFill',
    border: 'successFill',
  },
  danger: {
    foreground: 'onPrimary',
    background: 'dangerFill',
    border: 'dangerFill',
  },
  dangerTonal: {
    foreground: 'danger',
    background: 'dangerTint',
    border: 'dangerTint',
  },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows progress and ignores taps while `isLoading`, or while the promise from `onPress` is pending. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme().theme;
  const {foreground, background, border} = VARIANT_COLORS[variant];
  const {run, isRunning} = useSingleFlight(() =>
    isLoading ? undefined : onPress(),
  );
  const isBusy = isLoading || isRunning;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => run()}
      style={[
        styles.button,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={foreground} />}
      <Text
        variant="section"
        color={foreground}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: {flexShrink: 1},
});
