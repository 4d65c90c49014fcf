import {useState} from 'react';

import {
  useApproveExpenseMutation,
  useRejectExpenseMutation,
  useReopenExpenseMutation,
  type ExpenseDetailResponse,
  type ExpenseWriteResponse,
} from '../../api';
import {getFailureMessage} from './getFailureMessage';

export interface ExpenseReview {
  /** The newest known version. */
  expense: ExpenseDetailResponse;
  /** The version that the admin opened, or their own last change to it. */
  baseline: ExpenseDetailResponse;
  /** True from someone else's change until the admin acknowledges it. */
  hasUnseenChange: boolean;
  isSaving: boolean;
  errorMessage?: string;
  acknowledgeChange(): void;
  /** Each action resolves to whether the server accepted it. */
  approve(): Promise<boolean>;
  reject(reason: string): Promise<boolean>;
  reopen(): Promise<boolean>;
}

interface Failure {
  error: unknown;
  version: number;
}

/** Sends the version that the admin last acknowledged, never one that arrived by a refresh. */
export function useExpenseReview(
  fetched: ExpenseDetailResponse,
): ExpenseReview {
  const [approveExpense] = useApproveExpenseMutation();
  const [rejectExpense] = useRejectExpenseMutation();
  const [reopenExpense] = useReopenExpenseMutation();
  const [baseline, setBaseline] = useState(fetched);
  const [version, setVersion] = useState(fetched.version);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const expense = fetched.version < baseline.version ? baseline : fetched;
  const expenseId = expense.id;

  async function save(
    request: Promise<ExpenseWriteResponse>,
  ): Promise<boolean> {
    setIsSaving(true);
    setFailure(undefined);
    try {
      const saved = await request;
      setBaseline({...expense, ...saved});
      setVersion(saved.version);
      return true;
    } catch (error) {
      setFailure({error, version: expense.version});
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  // Once a newer version is on screen, the change notice explains the failure.
  const isFailureCurrent = failure?.version === expense.version;

  return {
    expense,
    baseline,
    hasUnseenChange: expense.version > version,
    isSaving,
    errorMessage: isFailureCurrent
      ? getFailureMessage(failure.error)
      : undefined,
    acknowledgeChange: () => setVersion(expense.version),
    approve: () =>
      save(approveExpense({expenseId, expenseVersion: {version}}).unwrap()),
    reject: reason =>
      save(
        rejectExpense({
          expenseId,
          expenseRejection: {version, reason},
        }).unwrap(),
      ),
    reopen: () =>
      save(
        reopenExpense({
          expenseId,
          expenseVersion: {version: expense.version},
        }).unwrap(),
      ),
  };
}
