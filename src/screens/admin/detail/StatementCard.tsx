import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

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

function createStat(label: string, amount: string): Stat {
  const color = parseApiAmount(amount) < 0 ? 'danger' : 'text';
  return {label, value: formatMoney(amount), color};
}

/** This month's figures. Without them it is still the way to the Statement screen. */
export function StatementCard({memberId}: {memberId: string}): ReactElement {
  const {t} = useTranslation('members');
  const navigation = useNavigation();
  const range = getMonthRange();
  const line = useGetStatementQuery({...range, member: memberId}).currentData
    ?.items[0];
  const stats = line && [
    createStat(t('detail.opening'), line.opening_balance),
    createStat(t('detail.given'), line.assigned_total),
    ...(parseApiAmount(line.returned_total) === 0
      ? []
      : [createStat(t('detail.returned'), line.returned_total)]),
    createStat(t('detail.spent'), line.expense_total),
    createStat(t('detail.closing'), line.closing_balance),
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
        {stats && <StatRow stats={stats} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
});
