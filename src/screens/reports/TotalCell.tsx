import type {ReactElement} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';

import {Amount, Text, Touchable} from '../../components';
import {radius, sizes, spacing, useTheme, type ColorName} from '../../theme';
import {formatMoney, type Paise} from '../../utils';

interface TotalCellProps {
  label: string;
  amount: Paise | string;
  markerColor?: ColorName;
  /** Sets the column count. A wider figure moves to the next line whole. */
  minWidth: DimensionValue;
  onPress: () => void;
}

export function TotalCell({
  label,
  amount,
  markerColor,
  minWidth,
  onPress,
}: TotalCellProps): ReactElement {
  const {colors} = useTheme().theme;
  return (
    <Touchable
      aria-label={`${label}, ${formatMoney(amount)}`}
      onPress={onPress}
      style={[styles.cell, {minWidth}]}>
      <View style={styles.label}>
        {markerColor && (
          <View
            style={[styles.marker, {backgroundColor: colors[markerColor]}]}
          />
        )}
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
      <Amount value={amount} variant="label" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingRight: spacing.md,
  },
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  marker: {width: 9, height: 9, borderRadius: radius.pill},
});
