import {useCallback, useMemo} from 'react';

import {
  useMembersInfiniteQuery,
  useMemberTimelineInfiniteQuery,
  type MemberResponse,
  type Page,
  type TimelineEntry,
} from '../api';
import {EMPLOYEE_FILTERS} from '../store/homeSnapshot';
import {useMembership} from './useSession';

interface PagedQuery<Item> {
  currentData?: {pages: Page<Item>[]};
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

export interface PagedList<Item> {
  /** Undefined until the first page arrives. It is kept when a later request fails. */
  items: Item[] | undefined;
  error: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  refetch(): unknown;
}

/** Flattens the result of a `use…InfiniteQuery` hook. An unchanged item keeps its identity. */
export function usePagedList<Item extends {id: string}>(
  query: PagedQuery<Item>,
): PagedList<Item> {
  const {
    currentData,
    error,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = query;
  const items = useMemo(() => {
    // An item whose sort key changed between two requests can be on both pages.
    const entries = currentData?.pages.flatMap(page =>
      page.items.map(item => [item.id, item] as const),
    );
    return entries && [...new Map(entries).values()];
  }, [currentData]);
  const loadNextPage = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, fetchNextPage]);
  return {
    items,
    error,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    loadNextPage,
    refetch,
  };
}

/** Admin Home's list, which is also available offline. */
export function useEmployeeList(): PagedList<MemberResponse> {
  return usePagedList(useMembersInfiniteQuery(EMPLOYEE_FILTERS));
}

/** Employee Home's list, which is also available offline. */
export function useOwnTimeline(): PagedList<TimelineEntry> {
  const memberId = useMembership().id;
  return usePagedList(useMemberTimelineInfiniteQuery({memberId}));
}
