import {i18n} from '../../src/i18n';
import {
  addDays,
  createAmountRule,
  createDateRule,
  createEmailRule,
  createNameRule,
  createOptionalPhoneRule,
  createOptionalThresholdRule,
  createTextRule,
  getToday,
} from '../../src/utils';

const rules = {
  amount: createAmountRule(),
  threshold: createOptionalThresholdRule(),
  email: createEmailRule(),
  name: createNameRule({min: 2}),
  phone: createOptionalPhoneRule(),
  note: createTextRule(),
  date: createDateRule(),
};

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['amount', 'Rs 1,250.5/-', '1250.50'],
  ['threshold', ' ', ''],
  ['threshold', '0', '0.00'],
  ['email', ' Worker@Example.com ', 'worker@example.com'],
  ['name', ' Ramesh Yadav ', 'Ramesh Yadav'],
  ['phone', '+91 ९८७६५-43210', '+919876543210'],
  ['phone', '', ''],
] as const)('the %s rule converts %j to %j', (field, text, expected) => {
  expect(rules[field].validateSync(text)).toBe(expected);
});

test.each([
  ['amount', '', 'Enter an amount'],
  ['amount', '0', 'Enter at least ₹0.01'],
  ['amount', '10,00,000.01', 'Enter at most ₹10,00,000'],
  ['threshold', '45,50', 'Use a dot for paise'],
  ['email', 'worker@example', 'like name@example.com'],
  ['name', '  ', 'Enter a name'],
  ['name', 'A', 'Use at least 2 characters'],
  ['phone', '12345', 'Enter a phone number'],
  ['date', '2026-02-30', 'Choose a date'],
  ['date', '1999-12-31', 'from 1 Jan 2000'],
] as const)('the %s rule refuses %j with "%s"', (field, text, message) => {
  expect(() => rules[field].validateSync(text)).toThrow(message);
});

test('a future date is refused', () => {
  expect(() => rules.date.validateSync(addDays(getToday(), 2))).toThrow(
    'The date cannot be in the future',
  );
});

test('an emoji counts as one character of a note', () => {
  expect(rules.note.isValidSync('🙂'.repeat(200))).toBe(true);
});

test('a note over the limit is refused', () => {
  expect(() => rules.note.validateSync('a'.repeat(201))).toThrow(
    'Use at most 200 characters',
  );
});

test('a message uses the language at the time of validation', async () => {
  await i18n.changeLanguage('hi');

  expect(() => rules.amount.validateSync('')).toThrow('रकम लिखें');
});
