import type {ExpenseStatus, GetReportApiArg} from '../../api';
import {getMonthRange, type DateRange} from '../../utils';

export const REPORT_STATUSES: ExpenseStatus[] = [
  'approved',
  'pending',
  'rejected',
  'withdrawn',
];

export interface NamedRecord {
  id: string;
  name: string;
}

export interface ReportFilters {
  range: DateRange;
  /** Null selects every employee. */
  member: NamedRecord | null;
  /** Null selects every site, and the expenses without one. */
  site: NamedRecord | null;
  statuses: ExpenseStatus[];
}

export function createReportFilters(
  range: DateRange = getMonthRange(),
): ReportFilters {
  return {range, member: null, site: null, statuses: REPORT_STATUSES};
}

export function hasAllStatuses(statuses: ExpenseStatus[]): boolean {
  return statuses.length === REPORT_STATUSES.length;
}

/** Whether a filter other than the range is set. */
export function isFiltered({member, site, statuses}: ReportFilters): boolean {
  return member !== null || site !== null || !hasAllStatuses(statuses);
}

export function buildReportQuery({
  range,
  member,
  site,
  statuses,
}: ReportFilters): GetReportApiArg {
  return {
    ...range,
    member: member?.id,
    site: site?.id,
    status: hasAllStatuses(statuses) ? undefined : statuses,
  };
}
