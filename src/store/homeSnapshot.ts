import {isAnyOf, type UnknownAction} from '@reduxjs/toolkit';
import type {InfiniteData} from '@reduxjs/toolkit/query';

import {api, type Page} from '../api';
import {
  loadHomeSnapshot,
  saveHomeSnapshot,
} from '../services/homeSnapshotStorage';
import {refreshServerData, waitForRunningQueries} from './queryThunks';
import type {AppThunk} from './rootReducer';
import {selectMembership} from './selectors';
import {accountRestored, findMembership} from './sessionSlice';

const {
  getAccount,
  getAdminDashboard,
  getEmployeeDashboard,
  members,
  memberTimeline,
} = api.endpoints;

/** The filters of Admin Home's list. */
export const EMPLOYEE_FILTERS = {role: 'employee'} as const;

export function isHomeDataFulfilled(action: UnknownAction): boolean {
  const isFulfilled = isAnyOf(
    getAccount.matchFulfilled,
    getAdminDashboard.matchFulfilled,
    getEmployeeDashboard.matchFulfilled,
    members.matchFulfilled,
    memberTimeline.matchFulfilled,
  );
  // A half-restored cache must not replace the snapshot that it comes from.
  return isFulfilled(action) && action.meta.arg.startReason !== 'upsert';
}

export function storeHomeSnapshot(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {platform}) => {
    const state = getState();
    const {account, organizationId} = state.session;
    const membership = selectMembership(state);
    if (account === null) {
      return;
    }
    const homeData = membership?.active && {
      adminDashboard: getAdminDashboard.select()(state).data,
      employees: members.select(EMPLOYEE_FILTERS)(state).data?.pages[0],
      employeeDashboard: getEmployeeDashboard.select()(state).data,
      timeline: memberTimeline.select({memberId: membership.id})(state).data
        ?.pages[0],
    };
    await saveHomeSnapshot(platform.keyValueStorage, {
      organizationId,
      account,
      ...homeData,
    });
  };
}

function toFirstPage<Item>(
  page: Page<Item>,
): InfiniteData<Page<Item>, string | null> {
  return {pages: [page], pageParams: [null]};
}

/** Fills the query cache from storage. Each query is still fetched when its screen mounts. */
export function restoreHomeSnapshot(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const snapshot = await loadHomeSnapshot(platform.keyValueStorage);
    const {userId, organizationId} = getState().session;
    if (snapshot?.account.id !== userId) {
      return;
    }
    const {account, adminDashboard, employees, employeeDashboard, timeline} =
      snapshot;
    const membership = findMembership(account, organizationId);
    dispatch(accountRestored(account));
    if (!membership || snapshot.organizationId !== organizationId) {
      return;
    }
    const {upsertQueryData} = api.util;
    await Promise.all([
      adminDashboard &&
        dispatch(
          upsertQueryData('getAdminDashboard', undefined, adminDashboard),
        ),
      employees &&
        dispatch(
          upsertQueryData('members', EMPLOYEE_FILTERS, toFirstPage(employees)),
        ),
      employeeDashboard &&
        dispatch(
          upsertQueryData('getEmployeeDashboard', undefined, employeeDashboard),
        ),
      timeline &&
        dispatch(
          upsertQueryData(
            'memberTimeline',
            {memberId: membership.id},
            toFirstPage(timeline),
          ),
        ),
    ]);
  };
}

/** Fetches and stores Employee Home's data, and resolves to whether that succeeded. */
export function refetchEmployeeHome(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    await dispatch(waitForRunningQueries());
    const membership = selectMembership(getState());
    if (membership?.role !== 'employee' || !membership.active) {
      return true;
    }
    dispatch(refreshServerData());
    const options = {subscribe: false, forceRefetch: true};
    const results = await Promise.all([
      dispatch(getEmployeeDashboard.initiate(undefined, options)),
      dispatch(memberTimeline.initiate({memberId: membership.id}, options)),
    ]);
    if (results.some(({error}) => error !== undefined)) {
      return false;
    }
    await dispatch(storeHomeSnapshot());
    return true;
  };
}
