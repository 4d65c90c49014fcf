import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DailyTotal} from '../../api';
import {Card, MonthCalendar, Text} from '../../components';
import {spacing} from '../../theme';
import {
  formatMoney,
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
        + {t('given', {amount: formatMoney(given)})}
      </Text>
      <Text variant="caption" weight="SemiBold" color="danger">
        − {t('spent', {amount: formatMoney(spent)})}
      </Text>
    </>
  );
}

interface MonthCardProps {
  date: CalendarDate;
  onDateChange: (date: CalendarDate) => void;
  /** Undefined until the month of `date` has loaded. */
  totals: DailyTotal[] | undefined;
}

export function MonthCard({
  date,
  onDateChange,
  totals,
}: MonthCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={date}
        onMonthChange={firstDay =>
          onDateChange(
            firstDay === getMonthRange().from ? getToday() : firstDay,
          )
        }
        selectedDate={date}
        onSelect={onDateChange}
        getDayDetails={day => {
          const total = totals?.find(candidate => candidate.date === day);
          return total && getDayDetails(total);
        }}
      />
      <View style={styles.totals}>
        {!!totals?.length && <MonthTotals totals={totals} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.sm, paddingTop: 0, gap: spacing.xs},
  totals: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
