import type {AccountResponse} from '../../src/api/generated';
import {
  buildAdminDashboard,
  buildEmployeeDashboard,
  buildMemberDetail,
  buildPage,
  buildReport,
} from '../factories';
import type {FakeApi} from '../fakes';

const LIST_PATHS = [
  '/cash-assignments',
  '/deletion-requests',
  '/expenses',
  '/expenses/{id}/history',
  '/members',
  '/members/{id}/timeline',
  '/notifications',
  '/sites',
  '/timeline',
];

/** Answers what the app requests without user input, with empty lists. */
export function addDefaultRoutes(api: FakeApi, account: AccountResponse) {
  LIST_PATHS.forEach(path => api.addDefault(`GET ${path}`, buildPage()));
  api
    .addDefault('GET /me', account)
    .addDefault('PATCH /me', ({body}) => ({...account, ...body}))
    .addDefault('POST /auth/logout', null)
    .addDefault('POST /devices', null)
    .addDefault(
      'GET /organization',
      account.memberships[0]?.organization ?? null,
    )
    .addDefault('GET /dashboard', buildAdminDashboard())
    .addDefault('GET /dashboard/employee', buildEmployeeDashboard())
    .addDefault('GET /members/{id}', ({params}) =>
      buildMemberDetail({id: params.id}),
    )
    .addDefault('POST /notifications/read', {unread_count: 0})
    .addDefault('GET /operator-contact', {email: 'support@example.com'})
    .addDefault('GET /reports', buildReport())
    .addDefault('GET /reports/calendar', {items: []})
    .addDefault('GET /reports/statement', {items: []});
}
