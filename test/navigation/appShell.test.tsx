import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Text} from 'react-native';

import App from '../../App';
import {ErrorBoundary} from '../../src/navigation/ErrorBoundary';
import {saveSession} from '../../src/services/sessionStorage';
import {AppThemeProvider} from '../../src/theme';
import {
  buildAccount,
  buildAdminDashboard,
  buildEmployeeMembership,
  buildNotification,
} from '../factories';
import {
  createDeferredReply,
  createErrorReply,
  createFakePlatform,
  SERVER_URL,
  TIMEOUT,
} from '../fakes';
import {addDefaultRoutes} from '../support/defaultRoutes';
import {waitForRoute} from '../support/interactions';
import {goBack, navigateTo, renderApp} from '../support/renderApp';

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
    await renderApp(options);

    await waitForRoute(routeName);
  });

  test("an expired plan's admin can go on to Home", async () => {
    await renderApp({
      organization: {plan_status: 'expired'},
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
