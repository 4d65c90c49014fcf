import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Sheet, type SheetControlProps} from '../overlays/Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  icon,
  role,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  const color = isSelected ? 'link' : undefined;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.body}>
        <Text
          variant="rowTitle"
          weight={isSelected ? 'SemiBold' : 'Regular'}
          color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {role === 'radio' && isSelected && <Icon name="check" color="link" />}
      {role === 'checkbox' && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={color}
        />
      )}
    </Touchable>
  );
}

interface OptionSheetProps<Value> extends SheetControlProps {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  footer?: ReactNode;
}

/** Closes itself when an option is chosen. */
export function OptionSheet<Value extends string | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {options.map(({value, ...option}) => (
          <OptionRow
            key={String(value)}
            {...option}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  body: {flex: 1},
});
