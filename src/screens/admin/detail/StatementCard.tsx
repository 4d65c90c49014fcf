import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useGetStatementQuery} from '../../../api';
import {
  Card,
  Icon,
  StatRow,
  Text,
  Touchable,
  type Stat,
} from '../../../components';
import {spacing} from '../../../theme';
import {
  formatDateWithTemplate,
  formatMoney,
  getMonthRange,
  parseApiAmount,
} from '../../../utils';

const DIGIT_WIDTH = 7.8;
const MIN_COLUMN_WIDTH = 76;

/** Spreads `stats` evenly over the fewest rows in which every figure fits. */
function useColumnCount(stats: Stat[]): number {
  const {width, fontScale} = useWindowDimensions();
  const availableWidth = (width - 2 * (spacing.md + spacing.lg)) / fontScale;
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    ...stats.map(({value}) => value.length * DIGIT_WIDTH + spacing.md),
  );
  const maxColumnCount = Math.max(1, Math.floor(availableWidth / columnWidth));
  return Math.ceil(stats.length / Math.ceil(stats.length / maxColumnCount));
}

function StatementFigures({stats}: {stats: Stat[]}): ReactElement {
  return <StatRow stats={stats} columnCount={useColumnCount(stats)} />;
}

function createStat(label: string, amount: string): Stat {
  const color = parseApiAmount(amount) < 0 ? 'danger' : 'text';
  return {label, value: formatMoney(amount), color};
}

/** This month's figures. Without them it is still the way to the Statement screen. */
export function StatementCard({memberId}: {memberId: string}): ReactElement {
  const {t} = useTranslation(['members', 'reports']);
  const navigation = useNavigation();
  const range = getMonthRange();
  const line = useGetStatementQuery({...range, member: memberId}).currentData
    ?.items[0];
  const stats = line && [
    createStat(t('reports:statement.opening'), line.opening_balance),
    createStat(t('detail.given'), line.assigned_total),
    ...(parseApiAmount(line.returned_total) === 0
      ? []
      : [createStat(t('detail.returned'), line.returned_total)]),
    createStat(t('reports:statement.spent'), line.expense_total),
    createStat(t('reports:statement.current'), line.closing_balance),
  ];
  return (
    <Touchable
      onPress={() => navigation.navigate('Statement', {memberId, ...range})}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Text variant="label" style={styles.title}>
            {t('detail.statement', {
              month: formatDateWithTemplate(range.from, 'MMMM'),
            })}
          </Text>
          <Icon name="chevron-right" size={22} />
        </View>
        {stats && <StatementFigures stats={stats} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
