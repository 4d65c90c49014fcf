import fc from 'fast-check';

import {
  formatApiAmount,
  formatCompactMoney,
  formatMoney,
  MAX_AMOUNT,
  parseAmountInput,
  parseApiAmount,
} from '../../src/utils';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 500};

describe('parseAmountInput', () => {
  test.each([
    ['25,000', 25_000_00],
    ['1,25,000.50', 1_25_000_50],
    ['125,000.5', 1_25_000_50],
    ['Rs 500/-', 500_00],
    ['rs.50', 50_00],
    [' ₹ 1 200 ', 1_200_00],
    ['\u202a1\u00a0200\u202c', 1_200_00],
    ['१२५०.५०', 1_250_50],
    ['৫০০', 500_00],
    ['௧௦', 10_00],
    ['.5', 50],
    ['500.', 500_00],
    ['0', 0],
    ['10,00,000', MAX_AMOUNT],
  ])('reads %j as %d paise', (text, paise) => {
    expect(parseAmountInput(text)).toEqual({paise});
  });

  test.each([
    ['', 'empty'],
    ['₹', 'empty'],
    ['45,50', 'ambiguousGrouping'],
    ['45 50', 'ambiguousGrouping'],
    ['0,500', 'ambiguousGrouping'],
    ['1e3', 'notNumeric'],
    ['1.2.3', 'notNumeric'],
    ['.', 'notNumeric'],
    ['1.200', 'tooManyDecimals'],
    ['-5', 'negative'],
    ['10,00,000.01', 'tooLarge'],
    ['9'.repeat(30), 'tooLarge'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseAmountInput(text)).toEqual({error});
  });

  test('reads every displayed amount back to the same paise', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: MAX_AMOUNT}), paise => {
        expect(parseAmountInput(formatMoney(paise))).toEqual({paise});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('API amounts', () => {
  test('convert to a string and back without loss', () => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), paise => {
        expect(parseApiAmount(formatApiAmount(paise))).toBe(paise);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('throw when malformed', () => {
    expect(() => parseApiAmount('1e3')).toThrow(RangeError);
  });
});

describe('formatMoney', () => {
  test.each([
    ['125000.00', '₹1,25,000'],
    ['123456789.05', '₹12,34,56,789.05'],
    ['-450.50', '−₹450.50'],
    ['0.01', '₹0.01'],
    ['-0.00', '₹0'],
    [-0, '₹0'],
  ])('shows %j as %s', (amount, expected) => {
    expect(formatMoney(amount)).toBe(expected);
  });

  test('adds a plus sign on request', () => {
    expect(formatMoney('3000.00', {showPlus: true})).toBe('+₹3,000');
  });
});

test.each([
  ['0.40', '0.40'],
  ['640.00', '640'],
  ['999.60', '1k'],
  ['-2400.00', '−2.4k'],
  ['12580.00', '13k'],
  ['99900.00', '1L'],
  ['125000.00', '1.3L'],
  ['25000000.00', '2.5Cr'],
])('formatCompactMoney shows %s as %s', (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});
