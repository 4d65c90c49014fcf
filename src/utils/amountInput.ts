import {MAX_AMOUNT, parseApiAmount, type Paise} from './money';
import {normalizeNumericText} from './text';

type AmountError =
  | 'empty'
  | 'notNumeric'
  | 'negative'
  | 'ambiguousGrouping'
  | 'tooManyDecimals'
  | 'tooLarge';

type AmountParseResult =
  {paise: Paise; error?: undefined} | {paise?: undefined; error: AmountError};

const CURRENCY_PREFIX = /^(?:₹|(?:rs|inr|रु|रू)\.?) ?/i;
const RUPEE_SUFFIX = / ?\/ ?-$/;
const NUMBER_PATTERN = /^([\d,]*)(?:\.(\d*))?$/;
const UNGROUPED_DIGITS = /^\d*$/;
const INDIAN_GROUPING = /^[1-9]\d?(?:,\d{2})*,\d{3}$/;
const WESTERN_GROUPING = /^[1-9]\d{0,2}(?:,\d{3})+$/;

/** Removes currency marks. A space between digits becomes a comma, so "45 50" is refused like "45,50". */
function normalizeAmountText(text: string): string {
  return normalizeNumericText(text)
    .replace(/\s+/g, ' ')
    .replace(CURRENCY_PREFIX, '')
    .replace(RUPEE_SUFFIX, '')
    .replace(/ ?([,.]) ?/g, '$1')
    .replace(/ /g, ',');
}

/** Parses a typed or pasted amount from 0 to `MAX_AMOUNT`, or returns the reason for refusing it. */
export function parseAmountInput(text: string): AmountParseResult {
  const normalized = normalizeAmountText(text);
  if (normalized === '') {
    return {error: 'empty'};
  }
  if (/^[-−]/.test(normalized)) {
    return {error: 'negative'};
  }
  const match = NUMBER_PATTERN.exec(normalized);
  if (!match || !/\d/.test(normalized)) {
    return {error: 'notNumeric'};
  }
  const [, rupees = '', fraction = ''] = match;
  const groupings = [UNGROUPED_DIGITS, INDIAN_GROUPING, WESTERN_GROUPING];
  if (!groupings.some(pattern => pattern.test(rupees))) {
    return {error: 'ambiguousGrouping'};
  }
  if (fraction.length > 2) {
    return {error: 'tooManyDecimals'};
  }
  const paise = parseApiAmount(
    `0${rupees.replace(/,/g, '')}.${fraction.padEnd(2, '0')}`,
  );
  return paise > MAX_AMOUNT ? {error: 'tooLarge'} : {paise};
}
