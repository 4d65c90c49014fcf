import dayjs from 'dayjs';
import hindiLocale from 'dayjs/locale/hi';
import updateLocale from 'dayjs/plugin/updateLocale';

import {getLanguage, i18n} from '../i18n';
import {
  addDays,
  convertToIndiaTime,
  getCalendarDate,
  getMonthRange,
  getToday,
  parseCalendarDate,
  type CalendarDate,
  type DateRange,
} from './dates';

// The Day.js locale misspells Thursday.
const HINDI_WEEKDAYS = ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'];

dayjs.extend(updateLocale);
// Hindi readers rarely see abbreviated months or one-letter weekdays, and the names are short.
dayjs.updateLocale('hi', {
  monthsShort: hindiLocale.months,
  weekdaysShort: HINDI_WEEKDAYS,
  weekdaysMin: HINDI_WEEKDAYS,
});

/** Formats `date` with a Day.js template in the current language. */
export function formatDateWithTemplate(
  date: CalendarDate,
  template: string,
): string {
  return parseCalendarDate(date).locale(getLanguage()).format(template);
}

function getRelativeDayName(date: CalendarDate): string | undefined {
  const today = getToday();
  if (date === today) {
    return i18n.t('dates.today');
  }
  return date === addDays(today, -1) ? i18n.t('dates.yesterday') : undefined;
}

/** "9 Jan 2027". */
export function formatFullDate(date: CalendarDate): string {
  return formatDateWithTemplate(date, 'D MMM YYYY');
}

/** "9 Jan", with the year when it is not the current one. */
export function formatDate(date: CalendarDate): string {
  return parseCalendarDate(date).isSame(parseCalendarDate(getToday()), 'year')
    ? formatDateWithTemplate(date, 'D MMM')
    : formatFullDate(date);
}

/** "Today", "Yesterday" or "9 Jan". */
export function formatRelativeDate(date: CalendarDate): string {
  return getRelativeDayName(date) ?? formatDate(date);
}

/** "Today", "Yesterday" or "Sat, 9 Jan". */
export function formatDay(date: CalendarDate): string {
  return (
    getRelativeDayName(date) ??
    `${formatDateWithTemplate(date, 'ddd')}, ${formatDate(date)}`
  );
}

/** "January 2027". */
export function formatMonth(date: CalendarDate): string {
  return formatDateWithTemplate(date, 'MMMM YYYY');
}

/** "January 2027" for a whole month, "9 Jan" for one day, otherwise "1 Jan – 9 Jan". */
export function formatDateRange({from, to}: DateRange): string {
  const month = getMonthRange(from);
  if (from === month.from && to === month.to) {
    return formatMonth(from);
  }
  if (from === to) {
    return formatDate(from);
  }
  const format = parseCalendarDate(from).isSame(parseCalendarDate(to), 'year')
    ? formatDate
    : formatFullDate;
  return `${format(from)} – ${format(to)}`;
}

/** "4:05 pm", in India. */
export function formatTime(timestamp: string): string {
  return convertToIndiaTime(timestamp).format('h:mm a');
}

/** "Today, 4:05 pm" or "9 Jan, 4:05 pm", in India. */
export function formatTimestamp(timestamp: string): string {
  return `${formatRelativeDate(getCalendarDate(timestamp))}, ${formatTime(timestamp)}`;
}
