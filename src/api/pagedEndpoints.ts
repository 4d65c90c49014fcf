import {
  generatedApi,
  type CashEntry,
  type ExpenseEntry,
  type ExpenseEventResponse,
  type ExpenseListItem,
  type ListDayTimelineApiArg,
  type ListExpenseHistoryApiArg,
  type ListExpensesApiArg,
  type ListMembersApiArg,
  type ListMemberTimelineApiArg,
  type MemberResponse,
  type NotificationResponse,
  type SiteResponse,
} from './generated';

export type TimelineEntry = ExpenseEntry | CashEntry;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

type Cursor = string | null;

/** The generated endpoints fetch one page; these follow `next_cursor`. */
export const api = generatedApi.injectEndpoints({
  endpoints: build => {
    function definePagedQuery<Item, Filters = void>(
      getRequest: (filters: Filters) => {url: string; params?: object},
    ) {
      return build.infiniteQuery<Page<Item>, Filters, Cursor>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.next_cursor,
        },
        query: ({queryArg, pageParam}) => {
          const {url, params} = getRequest(queryArg);
          return {url, params: {...params, cursor: pageParam}};
        },
        providesTags: ['ServerData'],
      });
    }

    return {
      expenses: definePagedQuery<ExpenseListItem, ListExpensesApiArg>(
        params => ({url: '/expenses', params}),
      ),
      expenseHistory: definePagedQuery<
        ExpenseEventResponse,
        ListExpenseHistoryApiArg
      >(({expenseId, ...params}) => ({
        url: `/expenses/${expenseId}/history`,
        params,
      })),
      members: definePagedQuery<MemberResponse, ListMembersApiArg>(params => ({
        url: '/members',
        params,
      })),
      memberTimeline: definePagedQuery<TimelineEntry, ListMemberTimelineApiArg>(
        ({memberId, ...params}) => ({
          url: `/members/${memberId}/timeline`,
          params,
        }),
      ),
      dayTimeline: definePagedQuery<TimelineEntry, ListDayTimelineApiArg>(
        params => ({url: '/timeline', params}),
      ),
      notifications: definePagedQuery<NotificationResponse>(() => ({
        url: '/notifications',
      })),
      sites: definePagedQuery<SiteResponse>(() => ({url: '/sites'})),
    };
  },
});

export const {
  useExpensesInfiniteQuery,
  useExpenseHistoryInfiniteQuery,
  useMembersInfiniteQuery,
  useMemberTimelineInfiniteQuery,
  useDayTimelineInfiniteQuery,
  useNotificationsInfiniteQuery,
  useSitesInfiniteQuery,
} = api;
