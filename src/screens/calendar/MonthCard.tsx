import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DailyTotal} from '../../api';
import {
  Card,
  Divider,
  MonthCalendar,
  Text,
  TextLink,
  useIsLargeText,
} from '../../components';
import {spacing} from '../../theme';
import {
  formatMoney,
  formatMonth,
  getMonthRange,
  getToday,
  sumAmounts,
  type CalendarDate,
} from '../../utils';
import {getDayDetails} from './dayDetails';

/** The month's totals, which also explain the signs and colours in the grid. */
function MonthTotals({totals}: {totals: DailyTotal[]}): ReactElement {
  const {t} = useTranslation('calendar');
  const given = sumAmounts(totals.map(total => total.assigned_total));
  const spent = sumAmounts(totals.map(total => total.expense_total));
  return (
    <>
      <Text variant="caption" weight="SemiBold" color="success">
        {t('given', {amount: formatMoney(given, {showPlus: true})})}
      </Text>
      <Text variant="caption" weight="SemiBold" color="danger">
        {t('spent', {amount: formatMoney(-spent)})}
      </Text>
    </>
  );
}

interface MonthCardProps {
  date: CalendarDate;
  /** Receives today in the current month, and the first day in any other. */
  onMonthChange: (date: CalendarDate) => void;
  onSelect: (date: CalendarDate) => void;
  /** Undefined until the month of `date` has loaded. */
  totals: DailyTotal[] | undefined;
}

export function MonthCard({
  date,
  onMonthChange,
  onSelect,
  totals,
}: MonthCardProps): ReactElement {
  const {t} = useTranslation('reports');
  const {navigate} = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={date}
        onMonthChange={firstDay =>
          onMonthChange(
            firstDay === getMonthRange().from ? getToday() : firstDay,
          )
        }
        selectedDate={date}
        onSelect={onSelect}
        getDayDetails={day => {
          const total = totals?.find(candidate => candidate.date === day);
          return total && getDayDetails(total);
        }}
      />
      <Divider style={styles.divider} />
      <View style={[styles.footer, isLargeText && styles.stackedFooter]}>
        <View style={[styles.totals, isLargeText && styles.stackedTotals]}>
          {!!totals?.length && <MonthTotals totals={totals} />}
        </View>
        <TextLink
          label={t('statement.link')}
          accessibilityLabel={`${t('statement.link')}, ${formatMonth(date)}`}
          onPress={() => navigate('Statement', getMonthRange(date))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.sm, paddingVertical: 0, gap: 0},
  divider: {marginTop: spacing.xs, marginHorizontal: spacing.sm},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  stackedFooter: {flexWrap: 'wrap', rowGap: 0, paddingTop: spacing.sm},
  stackedTotals: {minWidth: '100%'},
  totals: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
  },
});
