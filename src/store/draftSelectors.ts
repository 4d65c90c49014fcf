import {createSelector} from '@reduxjs/toolkit';

import {api} from '../api';
import {parseApiAmount, type Paise} from '../utils';
import type {RootState} from './rootReducer';
import {selectMembership} from './selectors';

/** The drafts of the selected business, newest first. */
const selectBusinessDrafts = createSelector(
  (state: RootState) => state.drafts.items,
  (state: RootState) => state.session.organizationId,
  (drafts, organizationId) =>
    drafts.filter(draft => draft.organizationId === organizationId).reverse(),
);

const selectDashboard = api.endpoints.getEmployeeDashboard.select();

/** The drafts whose expense is not yet in the employee's own timeline. */
export const selectUnlistedDrafts = createSelector(
  selectBusinessDrafts,
  (state: RootState) => {
    const memberId = selectMembership(state)?.id ?? '';
    return api.endpoints.memberTimeline.select({memberId})(state).data;
  },
  (drafts, timeline) =>
    drafts.filter(
      draft =>
        !timeline?.pages.some(({items}) =>
          items.some(({id}) => id === draft.id),
        ),
    ),
);

/**
 * The server's balance minus the drafts that it does not include yet. The
 * server reads `recent_expense_ids` together with `balance`, so a draft counts
 * once even when the response to its submit was lost.
 */
export function selectBalanceAfterSync(
  state: RootState,
  excludedDraftId?: string,
): Paise | undefined {
  const dashboard = selectDashboard(state).data;
  if (!dashboard) {
    return undefined;
  }
  return selectBusinessDrafts(state)
    .filter(
      ({id}) =>
        id !== excludedDraftId && !dashboard.recent_expense_ids.includes(id),
    )
    .reduce(
      (balance, {amount}) => balance - parseApiAmount(amount),
      parseApiAmount(dashboard.balance),
    );
}
