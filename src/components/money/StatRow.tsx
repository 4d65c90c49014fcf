import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing, type ColorName} from '../../theme';
import {Text} from '../basics/Text';
import {useIsLargeText} from '../basics/useIsLargeText';

const LARGE_TEXT_COLUMN_COUNT = 2;

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

interface StatRowProps {
  stats: Stat[];
  columnCount?: number;
  isOnPrimary?: boolean;
}

/** Labelled figures in equal columns. A figure that is too wide moves to the next line whole. */
export function StatRow({
  stats,
  columnCount,
  isOnPrimary = false,
}: StatRowProps): ReactElement {
  const defaultColumnCount = useIsLargeText()
    ? LARGE_TEXT_COLUMN_COUNT
    : stats.length;
  const minWidth = `${100 / (columnCount ?? defaultColumnCount) - 1}%` as const;
  return (
    <View style={styles.row}>
      {stats.map(({label, value, color}, index) => (
        <View
          accessible
          key={label}
          style={[
            styles.stat,
            {minWidth},
            index === stats.length - 1 && styles.lastStat,
          ]}>
          <Text
            variant={isOnPrimary ? 'small' : 'caption'}
            color={isOnPrimary ? 'onPrimary' : 'textSecondary'}>
            {label}
          </Text>
          <Text
            variant={isOnPrimary ? 'section' : 'label'}
            color={isOnPrimary ? 'onPrimary' : color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm},
  stat: {maxWidth: '100%', paddingRight: spacing.sm},
  lastStat: {paddingRight: 0},
});
