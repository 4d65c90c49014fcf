import {Switch} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing, useTheme, type ColorName} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {useIsLargeText} from '../basics/useIsLargeText';

interface DetailRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  /** A line under the label. */
  description?: string;
  /** Makes the row a button, with a chevron unless `trailing` or `isDestructive` is set. */
  onPress?: () => unknown;
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface RowColors {
  labelColor: ColorName;
  valueColor: ColorName;
}

function LabelValueRow({
  label,
  value,
  icon,
  description,
  onPress,
  trailing,
  isDestructive,
  disabled,
  labelColor,
  valueColor,
}: DetailRowProps & RowColors): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'danger' : 'textSecondary'}
        />
      )}
      <View style={styles.body}>
        <View style={styles.line}>
          <Text
            variant={isDestructive ? 'label' : 'body'}
            color={isDestructive ? 'danger' : labelColor}
            style={styles.text}>
            {label}
          </Text>
          {!!value && (
            <Text color={valueColor} style={styles.text}>
              {value}
            </Text>
          )}
          {isLargeText && trailing}
        </View>
        {!!description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {!isLargeText && trailing}
      {onPress && !trailing && !isDestructive && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} />
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A fact about a record, with the emphasis on the value. */
export function DetailRow(props: DetailRowProps): ReactElement {
  return (
    <LabelValueRow {...props} labelColor="textSecondary" valueColor="text" />
  );
}

/** A setting or menu entry, with the emphasis on the label. */
export function SettingsRow(props: DetailRowProps): ReactElement {
  return (
    <LabelValueRow {...props} labelColor="text" valueColor="textSecondary" />
  );
}

interface SwitchRowProps extends Pick<
  DetailRowProps,
  'label' | 'icon' | 'description' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a native switch is below the touch target size. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...props
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme().theme;
  return (
    <Touchable
      role="switch"
      aria-label={props.label}
      aria-checked={value}
      accessibilityHint={props.description}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <SettingsRow
        {...props}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} color={colors.primary} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {flex: 1},
  // A value that does not fit beside its label wraps to the next line.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1},
  indicator: {pointerEvents: 'none'},
  chevron: {marginLeft: -spacing.sm},
});
