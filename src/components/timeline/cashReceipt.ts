import {useTranslation} from 'react-i18next';

import {
  useConfirmCashAssignmentMutation,
  type CashAssignmentResponse,
} from '../../api';
import {useRunAction} from '../../hooks';
import {parseApiAmount} from '../../utils';

/** Whether the employee has yet to confirm that they received `cash`. */
export function isUnconfirmed(cash: CashAssignmentResponse): boolean {
  return (
    cash.kind === 'assignment' &&
    cash.confirmed_at === null &&
    parseApiAmount(cash.amount) > 0
  );
}

/** Returns the function that confirms the amount on screen and shows the outcome. */
export function useConfirmReceipt({
  id,
  amount,
}: CashAssignmentResponse): () => Promise<boolean> {
  const {t} = useTranslation('cash');
  const runAction = useRunAction();
  const [confirmCashAssignment] = useConfirmCashAssignmentMutation();

  return () => {
    const request = confirmCashAssignment({
      cashAssignmentId: id,
      cashConfirmation: {expected_amount: amount},
    });
    return runAction(request.unwrap(), t('detail.confirmed'));
  };
}
