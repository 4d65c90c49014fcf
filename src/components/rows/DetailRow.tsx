import {Switch} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing, useTheme, type ColorName} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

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
        </View>
        {!!description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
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

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...props
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme().theme;
  return (
    <SettingsRow
      {...props}
      trailing={
        <Switch
          aria-label={props.label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={spacing.md}
          color={colors.primary}
        />
      }
    />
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
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: {flexShrink: 1},
  chevron: {marginLeft: -spacing.sm},
});
