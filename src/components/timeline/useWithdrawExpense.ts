import {useTranslation} from 'react-i18next';

import {useWithdrawExpenseMutation, type ExpenseListItem} from '../../api';
import {useRunAction} from '../../hooks';
import {formatMoney} from '../../utils';
import {useConfirm} from '..';

type WithdrawableExpense = Pick<ExpenseListItem, 'id' | 'amount' | 'version'>;

/** Asks for confirmation, withdraws the version that the user saw, and shows the outcome. */
export function useWithdrawExpense(): (
  expense: WithdrawableExpense,
) => Promise<void> {
  const {t} = useTranslation('expense');
  const confirm = useConfirm();
  const runAction = useRunAction();
  const [withdrawExpense] = useWithdrawExpenseMutation();

  return async ({id, amount, version}) => {
    const isConfirmed = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.message', {amount: formatMoney(amount)}),
      confirmLabel: t('actions.withdraw'),
      cancelLabel: t('withdraw.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const request = withdrawExpense({
        expenseId: id,
        expenseVersion: {version},
      });
      await runAction(request.unwrap(), t('withdraw.success'));
    }
  };
}
