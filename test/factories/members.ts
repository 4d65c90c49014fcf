import type {
  AdminDashboardResponse,
  EmployeeDashboardResponse,
  MemberDetailResponse,
  MemberResponse,
  SiteResponse,
} from '../../src/api/generated';
import {getMonthRange} from '../../src/utils/dates';
import {
  createId,
  defineFactory,
  EMPLOYEE_ID,
  EMPLOYEE_NAME,
  getTimestamp,
} from './common';

export const buildMember = defineFactory<MemberResponse>(() => ({
  id: EMPLOYEE_ID,
  name: EMPLOYEE_NAME,
  email: 'ramesh@example.com',
  phone: null,
  role: 'employee',
  active: true,
  has_joined: true,
  is_erased: false,
  threshold: null,
  effective_threshold: '500.00',
  balance: '3000.00',
  is_low_balance: false,
  pending_count: 0,
  open_cash_request: null,
  created_at: getTimestamp(-7),
}));

export const buildMemberDetail = defineFactory<MemberDetailResponse>(() => ({
  ...buildMember(),
  has_records: true,
  deletion_due_at: null,
}));

export const buildAdminDashboard = defineFactory<AdminDashboardResponse>(
  () => ({
    total_cash_out: '0.00',
    held_total: '0.00',
    owed_total: '0.00',
    employee_count: 0,
    pending_count: 0,
    pending_total: '0.00',
    oldest_pending_date: null,
    unread_count: 0,
  }),
);

export const buildEmployeeDashboard = defineFactory<EmployeeDashboardResponse>(
  () => ({
    balance: '3000.00',
    recent_expense_ids: [],
    effective_threshold: '500.00',
    is_low_balance: false,
    month_start: getMonthRange().from,
    month_assigned_total: '3000.00',
    month_expense_total: '0.00',
    open_cash_request: null,
    unread_count: 0,
    sites: [],
  }),
);

export const buildSite = defineFactory<SiteResponse>(() => ({
  id: createId(),
  name: 'Green Park flat',
  active: true,
}));
