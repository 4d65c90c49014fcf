import {i18n} from '../../src/i18n';
import {
  formatDate,
  formatDateRange,
  formatDay,
  formatMonth,
  formatTimestamp,
  getCalendarDate,
  getFinancialYearRange,
  getMonthRange,
} from '../../src/utils';

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-11T06:00:00Z')});
});

afterEach(async () => {
  jest.useRealTimers();
  await i18n.changeLanguage('en');
});

test.each([
  ['2026-03-31T18:29:59Z', '2026-03-31'],
  ['2026-03-31T18:30:00Z', '2026-04-01'],
  ['2026-03-31T15:00:00-04:00', '2026-04-01'],
])('the date in India at %s is %s', (timestamp, expected) => {
  expect(getCalendarDate(timestamp)).toBe(expected);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2027-01-09', 'Sat, 9 Jan'],
  ['2026-06-01', 'Mon, 1 Jun 2026'],
])('formatDay shows %s as %s', (date, expected) => {
  expect(formatDay(date)).toBe(expected);
});

test('a timestamp is shown in Indian time', () => {
  expect(formatTimestamp('2027-01-10T19:00:00Z')).toBe('Today, 12:30 am');
});

test('month names follow the language', async () => {
  await i18n.changeLanguage('hi');

  expect(formatMonth('2027-01-09')).toBe('जनवरी 2027');
});

test('a Hindi date has the full month name', async () => {
  await i18n.changeLanguage('hi');

  expect(formatDate('2020-01-09')).toBe('9 जनवरी 2020');
});

test('a month range includes a leap day', () => {
  expect(getMonthRange('2024-02-10')).toEqual({
    from: '2024-02-01',
    to: '2024-02-29',
  });
});

test.each([
  ['2027-03-31', '2026-04-01', '2027-03-31'],
  ['2027-04-01', '2027-04-01', '2028-03-31'],
])('the financial year of %s runs from %s to %s', (date, from, to) => {
  expect(getFinancialYearRange(date)).toEqual({from, to});
});

test.each([
  ['2027-01-01', '2027-01-31', 'January 2027'],
  ['2027-01-09', '2027-01-09', '9 Jan'],
  ['2027-01-01', '2027-01-09', '1 Jan – 9 Jan'],
  ['2026-04-01', '2027-01-09', '1 Apr 2026 – 9 Jan 2027'],
])('the range from %s to %s is shown as %s', (from, to, expected) => {
  expect(formatDateRange({from, to})).toBe(expected);
});
