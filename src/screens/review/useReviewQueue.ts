import {
  useExpensesInfiniteQuery,
  useGetAdminDashboardQuery,
  type ExpenseListItem,
  type ListExpensesApiArg,
} from '../../api';
import type {PagedLoadState} from '../../components';
import {usePagedLoadState} from '../../hooks';

const QUEUE_FILTERS: ListExpensesApiArg = {
  status: ['pending'],
  sort: 'oldest_submission',
};

interface ReviewQueue {
  query: PagedLoadState<ExpenseListItem>;
  expenses: readonly ExpenseListItem[];
  /** Includes the pages that are not loaded. */
  pendingCount: number;
}

export function useReviewQueue(): ReviewQueue {
  const query = usePagedLoadState(useExpensesInfiniteQuery(QUEUE_FILTERS));
  const dashboard = useGetAdminDashboardQuery().data;
  const expenses = query.data ?? [];
  const pendingCount = query.hasNextPage
    ? Math.max(dashboard?.pending_count ?? 0, expenses.length)
    : expenses.length;
  return {query, expenses, pendingCount};
}

/** Returns the expense after `expenseId`, or the oldest other one at the end of the queue. */
export function getNextExpenseId(
  expenses: readonly ExpenseListItem[],
  expenseId: string,
): string | undefined {
  const index = expenses.findIndex(({id}) => id === expenseId);
  return (expenses[index + 1] ?? expenses.find(({id}) => id !== expenseId))?.id;
}
