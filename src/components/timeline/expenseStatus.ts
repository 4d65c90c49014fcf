import type {ExpenseStatus} from '../../api';

/** Whether the employee can still edit or withdraw the expense. */
export function isExpenseEditable(status: ExpenseStatus): boolean {
  return status === 'pending' || status === 'rejected';
}

export function isCountedAsSpent(status: ExpenseStatus): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}
