import {useMemo, type ReactElement, type ReactNode} from 'react';

import type {SiteResponse, TimelineEntry} from '../../api';
import type {Draft} from '../../hooks';
import {useLanguage} from '../../i18n';
import {formatDay, type CalendarDate} from '../../utils';
import {PagedList, type Action, type PagedLoadState} from '..';
import {CashRow} from './CashRow';
import {DraftRow} from './DraftRow';
import {ExpenseRow} from './ExpenseRow';

type TimelineItem = TimelineEntry | Draft;

interface TimelineRowProps {
  entry: TimelineEntry;
  showMemberName?: boolean;
}

export function TimelineRow({
  entry,
  showMemberName,
}: TimelineRowProps): ReactElement {
  return entry.type === 'expense' ? (
    <ExpenseRow expense={entry} showMemberName={showMemberName} />
  ) : (
    <CashRow cash={entry} showMemberName={showMemberName} />
  );
}

/** Orders by date, newest first. The sort is stable, so drafts lead their day. */
function mergeDrafts(
  entries: readonly TimelineEntry[] | undefined,
  drafts: Draft[] | undefined,
): readonly TimelineItem[] | undefined {
  if (!drafts?.length) {
    return entries;
  }
  return [...drafts, ...(entries ?? [])].sort(
    (a, b) => Number(a.date < b.date) - Number(a.date > b.date),
  );
}

interface TimelineListProps {
  query: PagedLoadState<TimelineEntry>;
  header?: ReactNode;
  empty: ReactNode;
  fab?: Action;
  /** The employee's own unsent expenses. */
  drafts?: Draft[];
  /** Supplies the site names of `drafts`. */
  sites?: SiteResponse[];
}

/** A whole screen of one member's cash and expenses, grouped by day. */
export function TimelineList({
  query,
  drafts,
  sites,
  ...listProps
}: TimelineListProps): ReactElement {
  // The day headings follow the language.
  useLanguage();
  const items = useMemo(
    () => mergeDrafts(query.data, drafts),
    [query.data, drafts],
  );
  const titleByDate = new Map<CalendarDate, string>();

  function getDayTitle({date}: TimelineItem): string {
    const title = titleByDate.get(date) ?? formatDay(date);
    titleByDate.set(date, title);
    return title;
  }

  function renderItem(item: TimelineItem): ReactElement {
    if ('type' in item) {
      return <TimelineRow entry={item} />;
    }
    const site = sites?.find(({id}) => id === item.siteId);
    return <DraftRow draft={item} siteName={site?.name} />;
  }

  return (
    <PagedList
      {...listProps}
      query={{...query, data: items}}
      getKey={item => item.id}
      getSectionTitle={getDayTitle}
      renderItem={renderItem}
    />
  );
}
