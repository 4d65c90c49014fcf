import {object, type InferType} from 'yup';

import type {CashAssignmentDetailResponse} from '../../api';
import {i18n} from '../../i18n';
import {
  createAmountRule,
  createDateRule,
  createTextRule,
  PAISE_PER_RUPEE,
  parseAmountInput,
  parseApiAmount,
  type Paise,
} from '../../utils';

const MIN_CASH_AMOUNT: Paise = PAISE_PER_RUPEE;

/** Assigning this much or more needs a confirmation. */
export const LARGE_AMOUNT: Paise = 25_000 * PAISE_PER_RUPEE;

export const REQUEST_SCHEMA = object({
  amount: createAmountRule({min: MIN_CASH_AMOUNT}),
  note: createTextRule(),
});

export const TRANSFER_SCHEMA = REQUEST_SCHEMA.shape({date: createDateRule()});

export const CORRECTION_SCHEMA = object({
  amount: createAmountRule({min: 0}).test(
    'zero-or-minimum',
    () => i18n.t('cash:correct.tooSmall'),
    text => {
      const {paise} = parseAmountInput(text);
      return !paise || paise >= MIN_CASH_AMOUNT;
    },
  ),
  reason: createTextRule({
    getRequiredMessage: () => i18n.t('cash:correct.reasonRequired'),
  }),
});

export type CorrectionValues = InferType<typeof CORRECTION_SCHEMA>;

/** The member's balance once the total of `cash` has been corrected to `amount`. */
export function getCorrectedBalance(
  cash: CashAssignmentDetailResponse,
  amount: Paise,
): Paise {
  const difference = amount - parseApiAmount(cash.amount);
  const balance = parseApiAmount(cash.member_balance);
  return cash.kind === 'assignment'
    ? balance + difference
    : balance - difference;
}
