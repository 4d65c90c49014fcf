import {useMemo} from 'react';

import {
  getErrorMessage,
  useMembersInfiniteQuery,
  useMemberTimelineInfiniteQuery,
  type MemberResponse,
  type Page,
  type TimelineEntry,
} from '../api';
import type {LoadState, PagedLoadState} from '../components';
import {EMPLOYEE_FILTERS} from '../store/homeSnapshot';
import {useRefresh} from './useRefresh';
import {useIsOnline, useMembership} from './useSession';

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
}

interface PagedQuery<Item> extends Query<{pages: Page<Item>[]}> {
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

/** Maps a query's result to what `QueryState` takes. `data` is kept when a later request fails. */
export function useLoadState<Data>({
  currentData,
  error,
}: Query<Data>): LoadState<Data> {
  return {
    data: currentData,
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
    isOffline: !useIsOnline(),
    refetch: useRefresh(),
  };
}

/** Maps an infinite query's result to what `PagedList` takes. An unchanged item keeps its identity. */
export function usePagedLoadState<Item extends {id: string}>(
  query: PagedQuery<Item>,
): PagedLoadState<Item> {
  const {currentData, error, isFetchingNextPage, hasNextPage, fetchNextPage} =
    query;
  const items = useMemo(() => {
    // An item whose sort key changed between two requests can be on both pages.
    const entries = currentData?.pages.flatMap(page =>
      page.items.map(item => [item.id, item] as const),
    );
    return entries && [...new Map(entries).values()];
  }, [currentData]);
  return {
    ...useLoadState({currentData: items, error}),
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
  };
}

/** Admin Home's list, which is also available offline. */
export function useEmployeeList(): PagedLoadState<MemberResponse> {
  return usePagedLoadState(useMembersInfiniteQuery(EMPLOYEE_FILTERS));
}

/** Employee Home's list, which is also available offline. */
export function useOwnTimeline(): PagedLoadState<TimelineEntry> {
  const memberId = useMembership().id;
  return usePagedLoadState(useMemberTimelineInfiniteQuery({memberId}));
}
