import type {
  CategoryTotal,
  DailyTotal,
  MemberTotal,
  ReportResponse,
  SiteTotal,
  StatementLine,
  StatusTotal,
} from '../../src/api/generated';
import {getToday} from '../../src/utils/dates';
import {createId, defineFactory, EMPLOYEE_ID, EMPLOYEE_NAME} from './common';

const TOTALS = {total: '1200.00', excluded_total: '0.00', count: 1};

export const buildReport = defineFactory<ReportResponse>(() => ({
  expense_total: '0.00',
  expense_count: 0,
  by_category: [],
  by_member: [],
  by_site: [],
  by_status: [],
}));

export const buildCategoryTotal = defineFactory<CategoryTotal>(() => ({
  ...TOTALS,
  category: 'materials',
}));

export const buildMemberTotal = defineFactory<MemberTotal>(() => ({
  ...TOTALS,
  member_id: EMPLOYEE_ID,
  member_name: EMPLOYEE_NAME,
}));

export const buildSiteTotal = defineFactory<SiteTotal>(() => ({
  ...TOTALS,
  site_id: createId(),
  site_name: 'Green Park flat',
}));

export const buildStatusTotal = defineFactory<StatusTotal>(() => ({
  status: 'pending',
  total: '1200.00',
  count: 1,
}));

export const buildStatementLine = defineFactory<StatementLine>(() => ({
  member_id: EMPLOYEE_ID,
  member_name: EMPLOYEE_NAME,
  opening_balance: '0.00',
  assigned_total: '3000.00',
  returned_total: '0.00',
  expense_total: '1200.00',
  closing_balance: '1800.00',
}));

export const buildDailyTotal = defineFactory<DailyTotal>(() => ({
  date: getToday(),
  assigned_total: '3000.00',
  returned_total: '0.00',
  expense_total: '1200.00',
}));
