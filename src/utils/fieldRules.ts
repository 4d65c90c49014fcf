import {string, type StringSchema} from 'yup';

import {i18n} from '../i18n';
import {parseAmountInput} from './amountInput';
import {formatFullDate} from './dateFormat';
import {getToday, isCalendarDate, MIN_DATE} from './dates';
import {formatApiAmount, formatMoney, MAX_AMOUNT, type Paise} from './money';
import {countCharacters, normalizeNumericText} from './text';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

const EMAIL_PATTERN = /^[^\s@,;]+@(?:[^\s@,;.]+\.)+[^\s@,;.]{2,}$/;
const PHONE_PATTERN = /^\+?\d{7,15}$/;

type FieldRule = StringSchema<string>;

/**
 * Builds a rule whose output is `normalize(input)`. `getError` runs at
 * validation time, so its message is in the current language.
 */
function createRule(
  normalize: (text: string) => string,
  getError: (text: string) => string | undefined,
): FieldRule {
  return string()
    .transform(normalize)
    .defined()
    .test('field', (text, context) => {
      const message = getError(text ?? '');
      return (
        message === undefined || context.createError({message: () => message})
      );
    });
}

function normalizeAmount(text: string): string {
  const {paise} = parseAmountInput(text);
  return paise === undefined ? text.trim() : formatApiAmount(paise);
}

function getAmountError(text: string, min: Paise): string | undefined {
  const {paise, error} = parseAmountInput(text);
  if (error) {
    return i18n.t(`validation.amount.${error}`, {max: formatMoney(MAX_AMOUNT)});
  }
  return paise < min
    ? i18n.t('validation.amount.tooSmall', {min: formatMoney(min)})
    : undefined;
}

/** Outputs the API's decimal string. `min` is in paise. */
export function createAmountRule({min = 1}: {min?: Paise} = {}): FieldRule {
  return createRule(normalizeAmount, text => getAmountError(text, min));
}

/** Outputs the API's decimal string, or "" for a blank field, which differs from "0.00". */
export function createOptionalThresholdRule(): FieldRule {
  return createRule(normalizeAmount, text =>
    text === '' ? undefined : getAmountError(text, 0),
  );
}

interface TextRuleOptions {
  min?: number;
  max?: number;
  /** Makes the field required, with this message. */
  getRequiredMessage?: () => string;
}

/** Outputs trimmed text. The defaults describe an optional note. */
export function createTextRule({
  min = 0,
  max = MAX_NOTE_LENGTH,
  getRequiredMessage,
}: TextRuleOptions = {}): FieldRule {
  return createRule(
    text => text.trim(),
    text => {
      const length = countCharacters(text);
      if (length === 0) {
        return getRequiredMessage?.();
      }
      if (length < min) {
        return i18n.t('validation.tooShort', {min});
      }
      return length > max ? i18n.t('validation.tooLong', {max}) : undefined;
    },
  );
}

export function createNameRule({min = 1}: {min?: number} = {}): FieldRule {
  return createTextRule({
    min,
    max: MAX_NAME_LENGTH,
    getRequiredMessage: () => i18n.t('validation.nameRequired'),
  });
}

/** Outputs the trimmed, lowercase address. */
export function createEmailRule(): FieldRule {
  return createRule(
    text => text.trim().toLowerCase(),
    text => {
      if (text === '') {
        return i18n.t('validation.emailRequired');
      }
      const isValid =
        text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
      return isValid ? undefined : i18n.t('validation.emailInvalid');
    },
  );
}

/** Outputs ASCII digits with an optional leading "+", or "" for a blank field. */
export function createOptionalPhoneRule(): FieldRule {
  return createRule(
    text => normalizeNumericText(text).replace(/[\s().-]/g, ''),
    text =>
      text === '' || PHONE_PATTERN.test(text)
        ? undefined
        : i18n.t('validation.phoneInvalid'),
  );
}

/** Accepts a calendar date from `MIN_DATE` to today in India. */
export function createDateRule(): FieldRule {
  return createRule(
    text => text.trim(),
    text => {
      if (!isCalendarDate(text)) {
        return i18n.t('validation.dateInvalid');
      }
      if (text < MIN_DATE) {
        return i18n.t('validation.dateTooEarly', {
          min: formatFullDate(MIN_DATE),
        });
      }
      return text > getToday() ? i18n.t('validation.dateInFuture') : undefined;
    },
  );
}
