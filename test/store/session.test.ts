import {api} from '../../src/api';
import {loadSession} from '../../src/services/sessionStorage';
import {appForegrounded} from '../../src/store/connectivitySlice';
import {selectBalanceAfterSync} from '../../src/store/draftSelectors';
import {saveDraft} from '../../src/store/draftThunks';
import {preferencesChanged} from '../../src/store/preferencesSlice';
import {refreshServerData} from '../../src/store/queryThunks';
import {selectMembership} from '../../src/store/selectors';
import {signOut} from '../../src/store/sessionThunks';
import {
  buildAccount,
  buildEmployeeMembership,
  ORGANIZATION_ID,
} from '../factories';
import {
  createDeferredReply,
  createErrorReply,
  NETWORK_ERROR,
  SERVER_URL,
} from '../fakes';
import {OPENING_BALANCE} from './support/expenseServer';
import {
  buildDraftInput,
  launchAsEmployee,
  launchStore,
  runPendingWork,
  signInAndLoadHome,
} from './support/launchStore';

const DASHBOARD_ROUTE = 'GET /dashboard/employee';

beforeEach(() => jest.useFakeTimers());

describe('requests', () => {
  test('carry the token and the selected business', async () => {
    const {platform, store} = await launchAsEmployee();

    await store.dispatch(api.endpoints.getEmployeeDashboard.initiate());

    expect(platform.api.requests.at(-1)?.headers).toMatchObject({
      authorization: 'Bearer token-a',
      'x-organization-id': ORGANIZATION_ID,
    });
  });

  test('repeat the key of a list parameter', async () => {
    const {platform, store} = await launchAsEmployee();
    platform.api.on('GET /expenses', {items: [], next_cursor: null});

    await store.dispatch(
      api.endpoints.expenses.initiate({status: ['pending', 'approved']}),
    );

    expect(String(platform.api.requests.at(-1)?.query)).toBe(
      'status=pending&status=approved',
    );
  });

  test('a 401 signs the user out', async () => {
    const {platform, store} = await launchAsEmployee();
    platform.api.on(DASHBOARD_ROUTE, createErrorReply(401, 'invalid_session'));

    store.dispatch(refreshServerData());
    await runPendingWork();

    expect(store.getState().session.token).toBeNull();
  });

  test("a late 401 for an earlier token keeps the new user's session", async () => {
    const {platform, store} = await launchAsEmployee();
    const logout = createDeferredReply();
    platform.api.once('POST /auth/logout', logout.reply);
    store.dispatch(signOut());
    await signInAndLoadHome(store, 'token-b');

    logout.resolve(createErrorReply(401, 'invalid_session'));
    await runPendingWork();

    expect(store.getState().session.token).toBe('token-b');
  });

  test('a 403 reloads the membership', async () => {
    const {platform, store} = await launchAsEmployee();
    const memberships = [buildEmployeeMembership({active: false})];
    platform.api
      .on('GET /me', buildAccount({memberships}))
      .on(DASHBOARD_ROUTE, createErrorReply(403, 'member_inactive'));

    store.dispatch(api.endpoints.getEmployeeDashboard.initiate());
    await runPendingWork();

    expect(selectMembership(store.getState())?.active).toBe(false);
  });

  test("a proxy's 403 on the account causes no request loop", async () => {
    const {platform, store} = await launchAsEmployee();
    platform.api.once('GET /me', createErrorReply(403, 'forbidden'));

    store.dispatch(refreshServerData());
    await runPendingWork();

    expect(platform.api.getRequests('GET /me')).toHaveLength(2);
  });

  test('a return to the foreground fetches the home screen again', async () => {
    const {platform, store} = await launchAsEmployee();

    store.dispatch(appForegrounded());
    await runPendingWork();

    expect(platform.api.getRequests(DASHBOARD_ROUTE)).toHaveLength(2);
  });
});

describe('a launch', () => {
  test('without a connection keeps the session and the last balance', async () => {
    const {platform} = await launchAsEmployee();
    platform.connectivity.setConnected(false);

    const state = (await launchStore(platform)).getState();

    expect(selectMembership(state)?.role).toBe('employee');
    expect(selectBalanceAfterSync(state)).toBe(OPENING_BALANCE);
  });

  test('ignores a malformed stored home screen', async () => {
    const {platform} = await launchAsEmployee();
    const {items} = platform.keyValueStorage;
    items.set(
      'homeSnapshot',
      items.get('homeSnapshot')!.replace('"3000.00"', '3000'),
    );
    platform.connectivity.setConnected(false);

    const state = (await launchStore(platform)).getState();

    expect(state.session).toMatchObject({token: 'token-a', account: null});
  });

  test('sends a stored token to no server but its issuer', async () => {
    const {platform} = await launchAsEmployee();
    platform.appInfo.defaultServerUrl = 'https://other.example.com';

    const store = await launchStore(platform);

    expect(store.getState().session.token).toBeNull();
  });
});

describe('sign-out', () => {
  test('revokes the session', async () => {
    const {platform, store} = await launchAsEmployee();

    await store.dispatch(signOut());

    expect(platform.api.getRequests('POST /auth/logout')).toMatchObject([
      {headers: {authorization: 'Bearer token-a'}},
    ]);
  });

  test('while offline revokes the session when the connection returns', async () => {
    const {platform, store} = await launchAsEmployee();
    platform.connectivity.setConnected(false);
    await store.dispatch(signOut());

    platform.connectivity.setConnected(true);
    await runPendingWork();

    expect(platform.api.getRequests('POST /auth/logout').at(-1)).toMatchObject({
      headers: {authorization: 'Bearer token-a'},
    });
    expect(platform.secureStorage.items.size).toBe(0);
  });

  test('revokes a pending session on its own server, and not the next session', async () => {
    const {platform, store} = await launchAsEmployee();
    platform.api.once('POST /auth/logout', NETWORK_ERROR);
    await store.dispatch(signOut());
    store.dispatch(
      preferencesChanged({customServerUrl: 'https://other.example.com'}),
    );
    await signInAndLoadHome(store, 'token-b');

    store.dispatch(appForegrounded());
    await runPendingWork();

    const expected = {
      origin: SERVER_URL,
      headers: {authorization: 'Bearer token-a'},
    };
    expect(platform.api.getRequests('POST /auth/logout')).toMatchObject([
      expected,
      expected,
    ]);
  });

  test('forgets a token that the server no longer knows', async () => {
    const {platform, store} = await launchAsEmployee();
    platform.api.on(
      'POST /auth/logout',
      createErrorReply(401, 'invalid_session'),
    );

    await store.dispatch(signOut());

    expect(platform.secureStorage.items.size).toBe(0);
  });

  test('keeps only drafts and preferences, also offline', async () => {
    const {platform, store} = await launchAsEmployee();
    platform.connectivity.setConnected(false);
    await store.dispatch(saveDraft(buildDraftInput()));

    await store.dispatch(signOut());

    expect([...platform.keyValueStorage.items.keys()].sort()).toEqual([
      expect.stringMatching(/^draft\//),
      'preferences',
    ]);
    expect(await loadSession(platform.secureStorage)).toBeNull();
    expect(store.getState().api.queries).toEqual({});
    expect(platform.photoLoader.clearCache).toHaveBeenCalled();
    expect(platform.files.clearExports).toHaveBeenCalled();
    expect(platform.systemAlerts.dismissAll).toHaveBeenCalled();
  });
});

test('a change of language is sent to the account', async () => {
  const {platform, store} = await launchAsEmployee();
  platform.api.on('PATCH /me', buildAccount({language: 'hi'}));

  store.dispatch(preferencesChanged({language: 'hi'}));
  await runPendingWork();

  expect(platform.api.getRequests('PATCH /me')).toMatchObject([
    {body: {language: 'hi'}},
  ]);
});
