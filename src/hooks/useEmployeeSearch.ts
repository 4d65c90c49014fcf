import {useMembersInfiniteQuery, type MemberResponse} from '../api';
import type {PagedLoadState} from '../components';
import {useEmployeeList, usePagedLoadState} from './useLoadState';

/** Lists the employees whose name contains every word of `searchText`. */
export function useEmployeeSearch(
  searchText: string,
): PagedLoadState<MemberResponse> {
  const search = searchText.trim();
  const employees = useEmployeeList();
  const matches = usePagedLoadState(
    useMembersInfiniteQuery({role: 'employee', search}, {skip: search === ''}),
  );
  if (search === '') {
    return employees;
  }
  // The loaded rows answer at once, and offline; the server adds matches from later pages.
  const words = search.toLowerCase().split(/\s+/);
  const loadedMatches = employees.data?.filter(({name}) =>
    words.every(word => name.toLowerCase().includes(word)),
  );
  return {...matches, data: matches.data ?? loadedMatches};
}
