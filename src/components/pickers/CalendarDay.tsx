import {createContext, useContext, type ReactElement} from 'react';
import type {DateData} from 'react-native-calendars';

import {makeStyles, radius, sizes, spacing, type ColorName} from '../../theme';
import {formatFullDate, getToday, type CalendarDate} from '../../utils';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export interface DayDetails {
  /** Up to two short lines under the day number. */
  lines: {text: string; color: ColorName}[];
  /** The same information in words, for screen readers. */
  label: string;
}

export interface CalendarDayOptions {
  selectedDate?: CalendarDate;
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  getDayDetails?: (date: CalendarDate) => DayDetails | undefined;
}

/** The library memoizes its day cells and forwards no custom props, so they arrive by context. */
export const CalendarDayContext = createContext<CalendarDayOptions | null>(
  null,
);

export function CalendarDay({date}: {date?: DateData}): ReactElement | null {
  const styles = useStyles();
  const options = useContext(CalendarDayContext);
  if (!date || !options) {
    return null;
  }
  const {selectedDate, minDate, maxDate, onSelect, getDayDetails} = options;
  const {dateString, day} = date;
  const details = getDayDetails?.(dateString);
  const isSelected = dateString === selectedDate;
  const isToday = dateString === getToday();
  return (
    <Touchable
      aria-label={[formatFullDate(dateString), details?.label]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      disabled={dateString < minDate || dateString > maxDate}
      onPress={() => onSelect(dateString)}
      style={[
        styles.day,
        getDayDetails && styles.detailedDay,
        getDayDetails && dateString > maxDate && styles.futureDay,
        isSelected && styles.selected,
      ]}>
      <Text
        weight={isSelected || isToday ? 'Bold' : 'Regular'}
        color={isToday ? 'link' : 'text'}
        maxFontSizeMultiplier={1.4}>
        {day}
      </Text>
      {details?.lines.map(({text, color}) => (
        <Text
          key={text}
          color={color}
          weight={isSelected ? 'SemiBold' : 'Regular'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.line}>
          {text}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  day: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  detailedDay: {
    minHeight: 54,
    justifyContent: 'flex-start',
    paddingTop: spacing.xs,
  },
  // Weeks without figures leave room for the records below the grid.
  futureDay: {minHeight: 32},
  selected: {backgroundColor: colors.primaryTint},
  line: {fontSize: 10, lineHeight: 14},
}));
