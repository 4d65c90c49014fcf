import type {Category, MemberTotal, ReportResponse} from '../../api';
import {
  formatMemberName,
  parseApiAmount,
  sumAmounts,
  type Paise,
} from '../../utils';

export interface CategoryAmount {
  category: Category;
  amount: Paise;
}

export interface GroupAmount {
  id: string;
  name: string;
  amount: Paise;
}

export interface ReportBreakdown {
  /** False when nothing was spent. The amounts then sum rejected and withdrawn expenses. */
  isSpent: boolean;
  total: Paise;
  categories: CategoryAmount[];
  members: GroupAmount[];
  sites: GroupAmount[];
  totalWithoutSite: Paise;
}

function sortNonZero<Group extends {amount: Paise}>(groups: Group[]): Group[] {
  return groups
    .filter(({amount}) => amount > 0)
    .sort((a, b) => b.amount - a.amount);
}

/** Picks one measure for the whole screen, so that every group list adds up to `total`. */
export function getReportBreakdown(report: ReportResponse): ReportBreakdown {
  const isSpent = parseApiAmount(report.expense_total) > 0;

  function getAmount(
    group: Pick<MemberTotal, 'total' | 'excluded_total'>,
  ): Paise {
    return parseApiAmount(isSpent ? group.total : group.excluded_total);
  }

  const total = sumAmounts(report.by_category.map(getAmount));
  return {
    isSpent,
    total,
    categories: sortNonZero(
      report.by_category.map(group => ({
        category: group.category,
        amount: getAmount(group),
      })),
    ),
    members: sortNonZero(
      report.by_member.map(group => ({
        id: group.member_id,
        name: formatMemberName(group.member_name),
        amount: getAmount(group),
      })),
    ),
    sites: sortNonZero(
      report.by_site.map(group => ({
        id: group.site_id,
        name: group.site_name,
        amount: getAmount(group),
      })),
    ),
    totalWithoutSite: total - sumAmounts(report.by_site.map(getAmount)),
  };
}
