import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Text} from 'react-native';

import App from '../../App';
import type {NotificationType} from '../../src/api';
import {ErrorBoundary} from '../../src/navigation/ErrorBoundary';
import {saveSession} from '../../src/services/sessionStorage';
import {AppThemeProvider} from '../../src/theme';
import {
  buildAccount,
  buildAdminDashboard,
  buildAdminMembership,
  buildEmployeeMembership,
  buildNotification,
  buildOrganization,
  createId,
  ORGANIZATION_ID,
} from '../factories';
import {
  createDeferredReply,
  createErrorReply,
  createFakePlatform,
  SERVER_URL,
  TIMEOUT,
} from '../fakes';
import {addDefaultRoutes} from '../support/defaultRoutes';
import {
  getCurrentRoute,
  goBack,
  navigateTo,
  renderApp,
} from '../support/renderApp';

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

function waitForRoute(name: string, params?: object) {
  return waitFor(() =>
    expect(getCurrentRoute()).toMatchObject({name, ...(params && {params})}),
  );
}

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

describe('the first screen', () => {
  const inactiveAccount = buildAccount({
    memberships: [buildEmployeeMembership({active: false})],
  });

  test.each([
    ['SignIn', 'without a session', {isSignedIn: false}],
    [
      'CreateBusiness',
      'without a membership',
      {account: buildAccount({memberships: []})},
    ],
    ['AccessEnded', 'for a deactivated member', {account: inactiveAccount}],
    ['Home', 'for an active member', {}],
    [
      'Subscribe',
      "for an expired plan's admin",
      {organization: {plan_status: 'expired'}},
    ],
    [
      'Home',
      "for an expired plan's employee",
      {role: 'employee', organization: {plan_status: 'expired'}},
    ],
  ] as const)('is %s %s', async (routeName, _condition, options) => {
    await renderApp({...options, routes: RECORD_ROUTES});

    await waitForRoute(routeName);
  });

  test("an expired plan's admin can go on to Home", async () => {
    await renderApp({
      organization: {plan_status: 'expired'},
      routes: RECORD_ROUTES,
    });
    await waitForRoute('Subscribe');

    await goBack();

    await waitForRoute('Home');
  });

  test('offers Retry when the account cannot be loaded', async () => {
    const platform = createFakePlatform();
    addDefaultRoutes(platform.api, buildAccount());
    platform.api.once('GET /me', TIMEOUT);
    await saveSession(platform.secureStorage, {
      token: 'token',
      serverUrl: SERVER_URL,
      userId: null,
      organizationId: null,
    });
    render(<App platform={platform} />);

    fireEvent.press(await screen.findByRole('button', {name: 'Retry'}));

    await waitForRoute('Home');
  });

  test('is the last synced Home after a launch without a connection', async () => {
    const app = await renderApp({
      routes: {'GET /dashboard': buildAdminDashboard({pending_count: 4})},
    });
    await screen.findByLabelText('Review, 4 pending');
    await app.setConnected(false);

    await app.restartApp();

    expect(await screen.findByLabelText('Review, 4 pending')).toBeOnTheScreen();
  });

  test('needs at most three requests', async () => {
    const pendingReply = createDeferredReply().reply;
    const {api} = await renderApp({
      routes: {'GET /dashboard': pendingReply, 'GET /members': pendingReply},
    });

    await waitFor(() =>
      expect(api.getRequests('GET /dashboard')).toHaveLength(1),
    );

    expect(api.requests.length).toBeLessThanOrEqual(3);
  });
});

describe('the tabs', () => {
  test('of an employee leave out Review and Reports', async () => {
    await renderApp({role: 'employee'});

    expect(screen.getByLabelText('Calendar')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Review|Reports)/)).toBeNull();
  });

  test('update their badges when a notification arrives', async () => {
    const app = await renderApp();
    await waitFor(() => expect(app.platform.sockets).toHaveLength(1));
    app.api.on(
      'GET /dashboard',
      buildAdminDashboard({pending_count: 7, unread_count: 2}),
    );

    await app.receiveNotification(buildNotification());

    expect(await screen.findByLabelText('Review, 7 pending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  });
});

test('a 401 closes every open screen', async () => {
  const app = await renderApp();
  await navigateTo('Notifications');
  app.api.on('GET /me', createErrorReply(401, 'invalid_session'));

  await app.receiveNotification(buildNotification());

  await waitForRoute('SignIn');
});

test('the device registers with the same token after a restart, also with notifications denied', async () => {
  const platform = createFakePlatform();
  platform.permissions.requestNotifications.mockResolvedValue(false);
  const {api, restartApp} = await renderApp({platform});
  await waitFor(() => expect(api.getRequests('POST /devices')).toHaveLength(1));

  await restartApp();

  await waitFor(() => expect(api.getRequests('POST /devices')).toHaveLength(2));
  const [first, second] = api.getRequests('POST /devices');
  expect(second.body).toEqual(first.body);
});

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

test('a rendering error is reported, and the user can recover', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const {crashReporter} = createFakePlatform();
  let error: Error | null = new Error('Render failed');
  function Content() {
    if (error) {
      throw error;
    }
    return <Text>Recovered</Text>;
  }
  render(
    <AppThemeProvider appearance="light">
      <ErrorBoundary crashReporter={crashReporter}>
        <Content />
      </ErrorBoundary>
    </AppThemeProvider>,
  );
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  error = null;

  fireEvent.press(screen.getByRole('button', {name: 'Open Rokad again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
