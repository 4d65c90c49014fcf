import {useCallback, useState} from 'react';

import type {ExpenseListItem} from '../../api';
import {useBackKey} from '../../hooks';

export const MAX_SELECTION_SIZE = 100;

export interface Selection {
  isActive: boolean;
  /** Each expense as it was when selected, so that a later edit is not approved unseen. */
  expenses: ExpenseListItem[];
  start(): void;
  stop(): void;
  toggle(expense: ExpenseListItem): void;
  selectAll(): void;
  clear(): void;
}

function isSelectable(expense: ExpenseListItem): boolean {
  return !expense.is_possible_duplicate;
}

/** The queue's Select mode. An expense that leaves `queue` or gets flagged leaves the selection. */
export function useSelection(queue: readonly ExpenseListItem[]): Selection {
  const [snapshots, setSnapshots] = useState<ExpenseListItem[] | null>(null);
  const selectable = queue.filter(isSelectable);
  const selectableIds = new Set(selectable.map(({id}) => id));
  const expenses = (snapshots ?? []).filter(({id}) => selectableIds.has(id));
  const isActive = snapshots !== null;
  const stop = useCallback(() => setSnapshots(null), []);

  if (isActive && queue.length === 0) {
    stop();
  }

  useBackKey(isActive ? stop : undefined);

  function toggle(expense: ExpenseListItem): void {
    const others = expenses.filter(({id}) => id !== expense.id);
    const shouldAdd =
      others.length === expenses.length && others.length < MAX_SELECTION_SIZE;
    setSnapshots(shouldAdd ? [...others, expense] : others);
  }

  return {
    isActive,
    expenses,
    start: () => setSnapshots([]),
    stop,
    toggle,
    selectAll: () => setSnapshots(selectable.slice(0, MAX_SELECTION_SIZE)),
    clear: () => setSnapshots([]),
  };
}
