import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A date without a time or zone, as "YYYY-MM-DD". Such strings sort chronologically. */
export type CalendarDate = string;

/** Includes both ends. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const MIN_DATE: CalendarDate = '2000-01-01';

const DATE_FORMAT = 'YYYY-MM-DD';
const INDIA_OFFSET_MINUTES = 330;
const FINANCIAL_YEAR_START_MONTH_INDEX = 3;

/** Parses in UTC mode, so that the phone's zone never shifts the date. */
export function parseCalendarDate(date: CalendarDate): Dayjs {
  return dayjs.utc(date);
}

/** Returns a UTC-mode value whose fields are the wall-clock time in India, which has no DST. */
export function convertToIndiaTime(timestamp: string | number): Dayjs {
  return dayjs.utc(timestamp).add(INDIA_OFFSET_MINUTES, 'minute');
}

/** Returns the date in India at `timestamp` (ISO 8601 or epoch milliseconds). */
export function getCalendarDate(timestamp: string | number): CalendarDate {
  return convertToIndiaTime(timestamp).format(DATE_FORMAT);
}

export function getToday(): CalendarDate {
  return getCalendarDate(Date.now());
}

export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    parseCalendarDate(text).format(DATE_FORMAT) === text
  );
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return parseCalendarDate(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** Returns the first and last day of the month that contains `date`. */
export function getMonthRange(date: CalendarDate = getToday()): DateRange {
  const day = parseCalendarDate(date);
  return {
    from: day.startOf('month').format(DATE_FORMAT),
    to: day.endOf('month').format(DATE_FORMAT),
  };
}

/** Returns 1 April to 31 March of the financial year that contains `date`. */
export function getFinancialYearRange(
  date: CalendarDate = getToday(),
): DateRange {
  const startYear = parseCalendarDate(date)
    .subtract(FINANCIAL_YEAR_START_MONTH_INDEX, 'month')
    .year();
  return {from: `${startYear}-04-01`, to: `${startYear + 1}-03-31`};
}
