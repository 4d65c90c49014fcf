import {useDayTimelineInfiniteQuery, type TimelineEntry} from '../../api';
import type {PagedLoadState} from '../../components';
import {useDrafts, usePagedLoadState, type Draft} from '../../hooks';
import type {CalendarDate} from '../../utils';

/** Lists the records of `date`, led by the drafts that the server does not list yet. */
export function useDayRecords(
  date: CalendarDate,
): PagedLoadState<TimelineEntry | Draft> {
  const timeline = usePagedLoadState(useDayTimelineInfiniteQuery({date}));
  const entries = timeline.data ?? [];
  const drafts = useDrafts().filter(
    draft => draft.date === date && !entries.some(({id}) => id === draft.id),
  );
  return drafts.length > 0
    ? {...timeline, data: [...drafts, ...entries]}
    : timeline;
}
