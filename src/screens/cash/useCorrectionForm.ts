import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useCorrectCashAssignmentMutation,
  type CashAssignmentDetailResponse,
} from '../../api';
import {useConfirm} from '../../components';
import {useFormSubmit, useRecordId, type FormSubmit} from '../../hooks';
import {
  formatAmountInput,
  formatMoney,
  parseApiAmount,
  type Paise,
} from '../../utils';
import {
  CORRECTION_SCHEMA,
  getCorrectedBalance,
  LARGE_AMOUNT,
  type CorrectionValues,
} from './cashRules';

interface CorrectionForm extends FormSubmit {
  control: Control<CorrectionValues>;
  /** Another correction arrived while the form was open. */
  hasChanged: boolean;
  /** The server stored this correction, although the request failed on the phone. */
  isAlreadySaved: boolean;
}

export function useCorrectionForm(
  cash: CashAssignmentDetailResponse,
): CorrectionForm {
  const {t} = useTranslation('cash');
  const confirm = useConfirm();
  const id = useRecordId();
  const [correctCash] = useCorrectCashAssignmentMutation();
  const [initialAmount] = useState(cash.amount);
  const form = useForm({
    resolver: yupResolver(CORRECTION_SCHEMA),
    defaultValues: {amount: formatAmountInput(cash.amount), reason: ''},
  });

  function getWarning(amount: Paise): string | undefined {
    const balance = getCorrectedBalance(cash, amount);
    const change = balance - parseApiAmount(cash.member_balance);
    if (balance < 0 && change < 0) {
      return t('correct.negativeBalance', {
        name: cash.member_name,
        amount: formatMoney(-balance),
      });
    }
    const isIncrease = amount > parseApiAmount(cash.amount);
    return isIncrease && amount >= LARGE_AMOUNT
      ? t('assign.largeAmount')
      : undefined;
  }

  async function saveCorrection(
    values: CorrectionValues,
  ): Promise<string | null> {
    const amount = parseApiAmount(values.amount);
    const warning = getWarning(amount);
    const isConfirmed =
      warning === undefined ||
      (await confirm({
        title: t('correct.confirmTitle', {amount: formatMoney(amount)}),
        message: warning,
        confirmLabel: t('correct.submit'),
      }));
    if (!isConfirmed) {
      return null;
    }
    // A total that changed under the form is replaced only after a refusal has pointed it out.
    const expectedAmount =
      submission.errorCode === 'amount_conflict' ? cash.amount : initialAmount;
    await correctCash({
      cashAssignmentId: cash.id,
      cashCorrectionCreate: {id, expected_amount: expectedAmount, ...values},
    }).unwrap();
    return t(amount === 0 ? 'correct.cancelled' : 'correct.saved');
  }

  const submission: FormSubmit = useFormSubmit({
    form,
    errorFields: {amount: 'amount', reason: 'reason'},
    save: saveCorrection,
  });
  const isStored = cash.corrections.some(correction => correction.id === id);
  return {
    ...submission,
    control: form.control,
    hasChanged: !isStored && cash.amount !== initialAmount,
    isAlreadySaved: isStored && submission.errorCode !== undefined,
  };
}
