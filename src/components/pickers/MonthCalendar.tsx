import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';

import {useLanguage} from '../../i18n';
import {
  addDays,
  formatDateWithTemplate,
  getMonthRange,
  getToday,
  MIN_DATE,
  type CalendarDate,
} from '../../utils';
import {Text} from '../basics/Text';
import {
  CalendarDay,
  CalendarDayContext,
  type CalendarDayOptions,
} from './CalendarDay';
import {MonthPicker} from './MonthPicker';
import {PeriodStepper} from './PeriodStepper';

const FIRST_SUNDAY = '2000-01-02';
const WEEK_DATES = Array.from({length: 7}, (_, index) =>
  addDays(FIRST_SUNDAY, index),
);
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

interface MonthCalendarProps extends Omit<
  CalendarDayOptions,
  'minDate' | 'maxDate'
> {
  /** Any day of the visible month. */
  month: CalendarDate;
  /** Receives the first day of the new month. */
  onMonthChange: (month: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

function WeekdayHeader(): ReactElement {
  useLanguage();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEK_DATES.map(date => (
        <Text
          key={date}
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.4}
          style={styles.weekday}>
          {formatDateWithTemplate(date, 'dd')}
        </Text>
      ))}
    </View>
  );
}

/** A month grid. Its title opens a month picker, so that a distant date takes few taps. */
export function MonthCalendar({
  month,
  onMonthChange,
  minDate = MIN_DATE,
  maxDate = getToday(),
  ...dayOptions
}: MonthCalendarProps): ReactElement {
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const firstDay = getMonthRange(month).from;
  const bounds = {minDate, maxDate};

  if (isPickingMonth) {
    return (
      <MonthPicker
        {...bounds}
        value={firstDay}
        onSelect={selectedMonth => {
          setIsPickingMonth(false);
          onMonthChange(selectedMonth);
        }}
      />
    );
  }
  return (
    <View>
      <PeriodStepper
        {...bounds}
        unit="month"
        date={firstDay}
        onChange={onMonthChange}
        onTitlePress={() => setIsPickingMonth(true)}
      />
      <CalendarDayContext value={{...dayOptions, ...bounds}}>
        {/* Remounting per month avoids the library's English-only screen reader announcement. */}
        <Calendar
          key={firstDay}
          current={firstDay}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </CalendarDayContext>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  weekdays: {flexDirection: 'row', paddingBottom: 6},
  weekday: {flex: 1},
});
