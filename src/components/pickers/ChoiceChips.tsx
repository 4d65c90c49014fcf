import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {makeStyles, sizes, spacing} from '../../theme';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import type {Option} from './OptionSheet';

// A 360 pt phone fits three columns at the default font scale. Only the label scales.
const COLUMN_LABEL_WIDTH = 70;
const COLUMN_FIXED_WIDTH = 50;

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The most equal columns to use; a narrow screen gets fewer. Without it, each is as wide as its label. */
  columnCount?: number;
}

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const maxColumnCount =
    Math.floor(width / (COLUMN_FIXED_WIDTH + COLUMN_LABEL_WIDTH * fontScale)) ||
    1;
  const columnStyle =
    columnCount === undefined
      ? undefined
      : ({width: `${99.9 / Math.min(columnCount, maxColumnCount)}%`} as const);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, columnStyle]}>
            <View
              style={[
                styles.chip,
                columnStyle && styles.columnChip,
                isSelected && styles.selected,
              ]}>
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <Text
                color={color}
                weight={isSelected ? 'SemiBold' : 'Regular'}
                style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  target: {minHeight: sizes.touchTarget, maxWidth: '100%', padding: spacing.xs},
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: 20,
    backgroundColor: colors.neutralTint,
  },
  columnChip: {paddingHorizontal: spacing.xs},
  selected: {backgroundColor: colors.primary},
  label: {flexShrink: 1},
}));
