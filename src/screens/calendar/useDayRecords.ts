import {useDayTimelineInfiniteQuery, type TimelineEntry} from '../../api';
import type {PagedLoadState} from '../../components';
import {useDrafts, usePagedLoadState, type Draft} from '../../hooks';
import type {CalendarDate} from '../../utils';

/** Lists the records of `date`, led by the drafts that the server does not list yet. */
export function useDayRecords(
  date: CalendarDate,
): PagedLoadState<TimelineEntry | Draft> & {isLoaded: boolean} {
  const timeline = usePagedLoadState(useDayTimelineInfiniteQuery({date}));
  const entries = timeline.data ?? [];
  const drafts = useDrafts().filter(
    draft => draft.date === date && !entries.some(({id}) => id === draft.id),
  );
  const isLoaded = timeline.data !== undefined;
  const hasFailed = timeline.isOffline || timeline.errorMessage !== undefined;
  const isLoading = !isLoaded && !hasFailed && drafts.length === 0;
  return {
    ...timeline,
    isLoaded,
    // With `data`, the list reports a failure above the grid instead of below the fold.
    data: isLoading ? undefined : [...drafts, ...entries],
  };
}
