import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {sizes, spacing, useTheme, type ColorName} from '../../theme';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useSingleFlight} from './useSingleFlight';

interface TextLinkProps extends Action {
  color?: ColorName;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where it is ambiguous out of context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  icon,
  color = 'link',
  disabled,
  accessibilityLabel = label,
  style,
}: TextLinkProps): ReactElement {
  const {colors} = useTheme().theme;
  const {run, isRunning} = useSingleFlight(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={() => run()}
      style={[styles.link, style]}>
      {isRunning && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isRunning && icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: {flexShrink: 1},
});
