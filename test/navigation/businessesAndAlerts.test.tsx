import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {NotificationType} from '../../src/api';
import {
  ADMIN_NAME,
  buildAccount,
  buildAdminMembership,
  buildEmployeeMembership,
  buildNotification,
  buildOrganization,
  createId,
  ORGANIZATION_ID,
} from '../factories';
import {createDeferredReply, createFakePlatform} from '../fakes';
import {
  fillField,
  pressDialogButton,
  waitForRoute,
} from '../support/interactions';
import {getCurrentRoute, renderApp, renderScreen} from '../support/renderApp';

const OTHER_BUSINESS = buildOrganization({
  id: createId(),
  name: 'Patil Events',
});
const TWO_BUSINESS_ACCOUNT = buildAccount({
  memberships: [
    buildAdminMembership(),
    buildEmployeeMembership({organization: OTHER_BUSINESS}),
  ],
});

/** Keeps the screens that an alert opens in their loading state. */
const RECORD_ROUTES = Object.fromEntries(
  ['GET /expenses/{id}', 'GET /cash-assignments/{id}', 'GET /members/{id}'].map(
    route => [route, createDeferredReply().reply],
  ),
);

function buildAlert(
  notificationType: NotificationType,
  organizationId = ORGANIZATION_ID,
) {
  return {
    organizationId,
    notificationType,
    notificationId: createId(),
    refId: createId(),
  };
}

describe('switching business', () => {
  async function switchToOtherBusiness() {
    const app = await renderApp({account: TWO_BUSINESS_ACCOUNT});
    await waitFor(() => expect(app.platform.sockets).toHaveLength(1));
    fireEvent.press(screen.getByLabelText(/switch business/));
    fireEvent.press(await screen.findByText('Patil Events'));
    await screen.findByLabelText('Patil Events, switch business');
    return app;
  }

  test("loads that business's home, and asks for nothing of the old role", async () => {
    const {api} = await switchToOtherBusiness();

    const getOrganizationIds = (route: string) =>
      api.getRequests(route).map(({headers}) => headers['x-organization-id']);
    await waitFor(() =>
      expect(getOrganizationIds('GET /dashboard/employee')).toEqual([
        OTHER_BUSINESS.id,
      ]),
    );
    expect(getOrganizationIds('GET /dashboard')).toEqual([ORGANIZATION_ID]);
  });

  test('replaces the socket', async () => {
    const {platform} = await switchToOtherBusiness();
    await waitFor(() => expect(platform.sockets).toHaveLength(2));

    platform.sockets[1].emitOpen();

    expect(platform.sockets[0].readyState).toBe(3);
    expect(platform.sockets[1].sentMessages).toMatchObject([
      {organization_id: OTHER_BUSINESS.id},
    ]);
  });

  test('keeps the membership up to date', async () => {
    const app = await switchToOtherBusiness();
    await waitFor(() => expect(app.platform.sockets).toHaveLength(2));
    const membership = buildEmployeeMembership({
      organization: OTHER_BUSINESS,
      active: false,
    });
    app.api.on('GET /me', buildAccount({memberships: [membership]}));

    await app.receiveNotification(buildNotification());

    await waitForRoute('AccessEnded');
  });

  test('is remembered after a restart', async () => {
    const app = await switchToOtherBusiness();

    await app.restartApp();

    expect(
      screen.getByLabelText('Patil Events, switch business'),
    ).toBeOnTheScreen();
  });
});

describe('a tapped system alert', () => {
  test.each([
    ['expense_submitted', 'admin', 'ExpenseReview', 'expenseId'],
    ['low_balance', 'admin', 'EmployeeDetail', 'memberId'],
    ['expense_rejected', 'employee', 'ExpenseDetail', 'expenseId'],
    ['cash_assigned', 'employee', 'CashDetail', 'cashAssignmentId'],
  ] as const)(
    'of type %s takes an %s to %s',
    async (type, role, routeName, parameterName) => {
      const {platform} = await renderApp({role, routes: RECORD_ROUTES});
      const alert = buildAlert(type);

      act(() => platform.systemAlerts.emitTap(alert));

      await waitForRoute(routeName, {[parameterName]: alert.refId});
    },
  );

  test('is marked read', async () => {
    const {api, platform} = await renderApp({routes: RECORD_ROUTES});
    const alert = buildAlert('expense_submitted');

    act(() => platform.systemAlerts.emitTap(alert));

    await waitFor(() =>
      expect(api.getRequests('POST /notifications/read')).toMatchObject([
        {body: {ids: [alert.notificationId]}},
      ]),
    );
  });

  test('opens its record in another business', async () => {
    const {platform} = await renderApp({
      account: TWO_BUSINESS_ACCOUNT,
      routes: RECORD_ROUTES,
    });
    const alert = buildAlert('expense_approved', OTHER_BUSINESS.id);

    act(() => platform.systemAlerts.emitTap(alert));

    await waitForRoute('ExpenseDetail', {expenseId: alert.refId});
  });

  describe('of another business, over a half-filled form,', () => {
    async function tapAlertOverForm() {
      const {platform} = await renderScreen('Profile', undefined, {
        account: TWO_BUSINESS_ACCOUNT,
        routes: RECORD_ROUTES,
      });
      await fillField('Your name', 'Anil K');
      const alert = buildAlert('expense_approved', OTHER_BUSINESS.id);
      act(() => platform.systemAlerts.emitTap(alert));
      return alert;
    }

    test('keeps the form when the user keeps editing', async () => {
      await tapAlertOverForm();

      await pressDialogButton('Keep editing');

      expect(screen.getByDisplayValue('Anil K')).toBeOnTheScreen();
    });

    test('does not switch later once it was declined', async () => {
      await tapAlertOverForm();
      await pressDialogButton('Keep editing');

      await fillField('Your name', ADMIN_NAME);

      expect(getCurrentRoute()?.name).toBe('Profile');
    });

    test('opens its record when the user discards the form', async () => {
      const alert = await tapAlertOverForm();

      await pressDialogButton('Discard');

      await waitForRoute('ExpenseDetail', {expenseId: alert.refId});
    });
  });

  test('opens its record from a cold start', async () => {
    const platform = createFakePlatform();
    const alert = buildAlert('expense_approved', OTHER_BUSINESS.id);
    platform.systemAlerts.subscribeToTaps = listener => {
      listener(alert);
      return () => {};
    };

    await renderApp({
      platform,
      account: TWO_BUSINESS_ACCOUNT,
      routes: RECORD_ROUTES,
    });

    await waitForRoute('ExpenseDetail', {expenseId: alert.refId});
  });

  test('of an unknown business opens nothing', async () => {
    const {platform} = await renderApp();

    await act(async () =>
      platform.systemAlerts.emitTap(
        buildAlert('expense_submitted', createId()),
      ),
    );

    expect(getCurrentRoute()?.name).toBe('Home');
  });
});
