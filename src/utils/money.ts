/** An amount as an integer count of paise. All arithmetic uses this type. */
export type Paise = number;

export const PAISE_PER_RUPEE = 100;
export const MAX_AMOUNT: Paise = 10_00_000 * PAISE_PER_RUPEE;

const MINUS_SIGN = '−';
const API_AMOUNT_PATTERN = /^(-?)(\d+)(?:\.(\d{1,2}))?$/;

const COMPACT_UNITS = [
  {suffix: 'Cr', rupees: 1_00_00_000},
  {suffix: 'L', rupees: 1_00_000},
  {suffix: 'k', rupees: 1_000},
];

interface FormatOptions {
  /** Prefixes a positive amount with "+". */
  showPlus?: boolean;
}

/** Converts the API's decimal string to paise: "-450.50" gives -45050. */
export function parseApiAmount(amount: string): Paise {
  const match = API_AMOUNT_PATTERN.exec(amount);
  if (!match) {
    throw new RangeError(
      'amount must be a decimal string with at most two decimals',
    );
  }
  const [, sign, rupees, fraction = ''] = match;
  const magnitude = Number(rupees + fraction.padEnd(2, '0'));
  return sign && magnitude > 0 ? -magnitude : magnitude;
}

/** Accepts either representation of an amount and returns paise. */
export function convertToPaise(amount: Paise | string): Paise {
  return typeof amount === 'string' ? parseApiAmount(amount) : amount;
}

export function sumAmounts(amounts: (Paise | string)[]): Paise {
  return amounts.map(convertToPaise).reduce((sum, paise) => sum + paise, 0);
}

function splitDigits(paise: Paise): {rupees: string; fraction: string} {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return {rupees: digits.slice(0, -2), fraction: digits.slice(-2)};
}

function getSign(paise: Paise, {showPlus}: FormatOptions): string {
  if (paise < 0) {
    return MINUS_SIGN;
  }
  return showPlus && paise > 0 ? '+' : '';
}

/** Converts paise to the API's decimal string: 125050 gives "1250.50". */
export function formatApiAmount(paise: Paise): string {
  const {rupees, fraction} = splitDigits(paise);
  return `${paise < 0 ? '-' : ''}${rupees}.${fraction}`;
}

/** Formats the magnitude without a currency symbol, to prefill a field: "1,25,000.50". */
export function formatAmountInput(amount: Paise | string): string {
  const {rupees, fraction} = splitDigits(convertToPaise(amount));
  const grouped = rupees.replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  return fraction === '00' ? grouped : `${grouped}.${fraction}`;
}

/** Formats paise or an API string for display: "₹1,25,000", "−₹450.50". */
export function formatMoney(
  amount: Paise | string,
  options: FormatOptions = {},
): string {
  const paise = convertToPaise(amount);
  return `${getSign(paise, options)}₹${formatAmountInput(paise)}`;
}

/** Formats a rounded amount for a narrow cell: "640", "2.4k", "13k", "1.3L". */
export function formatCompactMoney(
  amount: Paise | string,
  options: FormatOptions = {},
): string {
  const paise = convertToPaise(amount);
  const sign = getSign(paise, options);
  if (Math.abs(paise) < PAISE_PER_RUPEE) {
    return sign + formatAmountInput(paise);
  }
  const rupees = Math.round(Math.abs(paise) / PAISE_PER_RUPEE);
  // The 0.995 factor selects "1L" for a value that would otherwise round to "100k".
  const unit = COMPACT_UNITS.find(
    candidate => rupees >= Math.max(1_000, candidate.rupees * 0.995),
  );
  if (!unit) {
    return `${sign}${rupees}`;
  }
  const tenths = Math.round((rupees * 10) / unit.rupees);
  const value = tenths < 100 ? tenths / 10 : Math.round(rupees / unit.rupees);
  return `${sign}${value}${unit.suffix}`;
}
