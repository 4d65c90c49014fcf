import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes} from '../../theme';
import {
  addMonths,
  formatDateWithTemplate,
  formatMonth,
  parseCalendarDate,
  type CalendarDate,
} from '../../utils';
import {IconButton} from '../basics/IconButton';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

const UNITS = {
  month: {
    monthCount: 1,
    previousKey: 'dates.previousMonth',
    nextKey: 'dates.nextMonth',
  },
  year: {
    monthCount: 12,
    previousKey: 'dates.previousYear',
    nextKey: 'dates.nextYear',
  },
} as const;

interface PeriodStepperProps {
  unit: keyof typeof UNITS;
  /** Any day of the period. */
  date: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onTitlePress?: () => void;
}

export function PeriodStepper({
  unit,
  date,
  minDate,
  maxDate,
  onChange,
  onTitlePress,
}: PeriodStepperProps): ReactElement {
  const {t} = useTranslation();
  const {monthCount, previousKey, nextKey} = UNITS[unit];
  const day = parseCalendarDate(date);
  const title = (
    <Text
      aria-live="polite"
      variant="section"
      color="link"
      align="center"
      style={styles.title}>
      {unit === 'month'
        ? formatMonth(date)
        : formatDateWithTemplate(date, 'YYYY')}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        color="link"
        label={t(previousKey)}
        disabled={!day.isAfter(parseCalendarDate(minDate), unit)}
        onPress={() => onChange(addMonths(date, -monthCount))}
      />
      {onTitlePress ? (
        <Touchable
          accessibilityHint={t('dates.chooseMonth')}
          onPress={onTitlePress}
          style={styles.titleButton}>
          {title}
        </Touchable>
      ) : (
        title
      )}
      <IconButton
        icon="chevron-right"
        color="link"
        label={t(nextKey)}
        disabled={!day.isBefore(parseCalendarDate(maxDate), unit)}
        onPress={() => onChange(addMonths(date, monthCount))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {flexShrink: 1},
  titleButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
