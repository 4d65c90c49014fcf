import type {ReactElement} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {AmountField} from '../../../components';
import {formatMoney, parseAmountInput, type Paise} from '../../../utils';
import type {ExpenseValues} from './formValues';

interface ExpenseAmountFieldProps {
  control: Control<ExpenseValues>;
  /** The balance without this expense. Undefined while it is unknown. */
  availableBalance: Paise | undefined;
}

/** Shows what the typed amount leaves with the employee. */
export function ExpenseAmountField({
  control,
  availableBalance,
}: ExpenseAmountFieldProps): ReactElement {
  const {t} = useTranslation(['expense', 'common']);
  const text = useWatch({control, name: 'amount'});
  const amount = parseAmountInput(text).paise ?? 0;
  const balance =
    availableBalance === undefined ? undefined : availableBalance - amount;

  function getHint(): string | undefined {
    if (balance === undefined) {
      return undefined;
    }
    const values = {amount: formatMoney(Math.abs(balance))};
    if (amount === 0) {
      return t(balance < 0 ? 'home.owed' : 'form.available', values);
    }
    return t(balance < 0 ? 'form.willOwe' : 'form.leaves', values);
  }

  return (
    <AmountField
      control={control}
      name="amount"
      label={t('common:fields.amount')}
      hint={getHint()}
      hintColor={(balance ?? 0) < 0 ? 'danger' : 'textSecondary'}
      autoFocus={text === ''}
    />
  );
}
