import {useTranslation} from 'react-i18next';

import {
  getErrorMessage,
  useWithdrawExpenseMutation,
  type ExpenseListItem,
} from '../../api';
import {formatMoney} from '../../utils';
import {useConfirm, useToast} from '..';

type WithdrawableExpense = Pick<ExpenseListItem, 'id' | 'amount' | 'version'>;

/** Asks for confirmation, withdraws the version that the user saw, and shows the outcome. */
export function useWithdrawExpense(): (
  expense: WithdrawableExpense,
) => Promise<void> {
  const {t} = useTranslation('expense');
  const confirm = useConfirm();
  const showToast = useToast();
  const [withdrawExpense] = useWithdrawExpenseMutation();

  return async ({id, amount, version}) => {
    const isConfirmed = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.message', {amount: formatMoney(amount)}),
      confirmLabel: t('actions.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await withdrawExpense({
        expenseId: id,
        expenseVersion: {version},
      }).unwrap();
      showToast(t('withdraw.success'), 'success');
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
