import {
  addMonths,
  getFinancialYearRange,
  getMonthRange,
  getToday,
  type DateRange,
} from '../../../utils';

export const RANGE_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisFinancialYear',
  'lastFinancialYear',
] as const;

type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset): DateRange {
  const today = getToday();
  return {
    thisMonth: getMonthRange(today),
    lastMonth: getMonthRange(addMonths(today, -1)),
    thisFinancialYear: getFinancialYearRange(today),
    lastFinancialYear: getFinancialYearRange(addMonths(today, -12)),
  }[preset];
}

function isSameRange(a: DateRange, b: DateRange): boolean {
  return a.from === b.from && a.to === b.to;
}

/** Names the option that produces `range`. */
export function classifyRange(
  range: DateRange,
): RangePreset | 'anyMonth' | 'custom' {
  const preset = RANGE_PRESETS.find(candidate =>
    isSameRange(getPresetRange(candidate), range),
  );
  const isWholeMonth = isSameRange(getMonthRange(range.from), range);
  return preset ?? (isWholeMonth ? 'anyMonth' : 'custom');
}
