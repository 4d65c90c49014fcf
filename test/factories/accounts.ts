import type {
  AccountResponse,
  DeletionRequestResponse,
  MembershipResponse,
  NotificationResponse,
  OrganizationResponse,
} from '../../src/api/generated';
import {
  ADMIN_ID,
  ADMIN_NAME,
  createId,
  defineFactory,
  EMPLOYEE_ID,
  EMPLOYEE_NAME,
  getTimestamp,
  ORGANIZATION_ID,
  USER_ID,
} from './common';

export const buildOrganization = defineFactory<OrganizationResponse>(() => ({
  id: ORGANIZATION_ID,
  name: 'Sharma Electricals',
  currency: 'INR',
  default_threshold: '500.00',
  plan_status: 'trial',
  trial_ends_at: getTimestamp(14),
  trial_days_remaining: 14,
  subscription_expires_at: null,
  is_closing: false,
}));

export const buildAdminMembership = defineFactory<MembershipResponse>(() => ({
  id: ADMIN_ID,
  name: ADMIN_NAME,
  role: 'admin',
  active: true,
  email_alerts: true,
  is_last_admin: true,
  organization: buildOrganization(),
  deletion_request: null,
}));

export const buildEmployeeMembership = defineFactory<MembershipResponse>(
  () => ({
    ...buildAdminMembership(),
    id: EMPLOYEE_ID,
    name: EMPLOYEE_NAME,
    role: 'employee',
    is_last_admin: false,
  }),
);

export const buildAccount = defineFactory<AccountResponse>(() => ({
  id: USER_ID,
  email: 'owner@example.com',
  language: 'en',
  memberships: [buildAdminMembership()],
  deletion_request: null,
}));

export const buildDeletionRequest = defineFactory<DeletionRequestResponse>(
  () => ({
    id: createId(),
    member_id: EMPLOYEE_ID,
    status: 'open',
    closes_business: false,
    requested_at: getTimestamp(),
    due_at: getTimestamp(30),
  }),
);

export const buildNotification = defineFactory<NotificationResponse>(() => ({
  id: createId(),
  type: 'expense_submitted',
  ref_id: createId(),
  read: false,
  actor_name: EMPLOYEE_NAME,
  member_id: EMPLOYEE_ID,
  member_name: EMPLOYEE_NAME,
  amount: '1200.00',
  category: 'materials',
  reason: null,
  created_at: getTimestamp(),
}));
