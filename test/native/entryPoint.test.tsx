import notifee from '@notifee/react-native';
import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import type {ComponentType} from 'react';
import {AppRegistry} from 'react-native';

import {createSecureStorage} from '../../src/platform/native/storage';
import {AdminHomeScreen} from '../../src/screens/admin/AdminHomeScreen';
import {SignInScreen} from '../../src/screens/auth/SignInScreen';
import {ExpenseReviewScreen} from '../../src/screens/review/ExpenseReviewScreen';
import {saveSession} from '../../src/services/sessionStorage';
import {
  buildAccount,
  buildAdminMembership,
  buildExpenseDetail,
  buildNotification,
  createId,
  ORGANIZATION_ID,
} from '../factories';
import {FakeApi} from '../fakes';
import {FakeWebSocket} from '../fakes/webSocket';
import {addDefaultRoutes} from '../support/defaultRoutes';
import {keychainItems} from './mocks/sensitiveInfo';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./mocks/reactNativeFs'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-sensitive-info', () =>
  require('./mocks/sensitiveInfo'),
);
jest.mock('react-native-share', () => ({}));
jest.mock('echarts/core', () => {
  throw new Error('ECharts was evaluated at start-up');
});

const SERVER_URL = 'http://localhost:8000';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
let api: FakeApi;
let sockets: FakeWebSocket[];

beforeAll(() => {
  jest
    .spyOn(axios, 'getAdapter')
    .mockReturnValue(config => api.adapter(config));
  Object.assign(globalThis, {
    WebSocket: class extends FakeWebSocket {
      constructor(url: string) {
        super(url);
        sockets.push(this);
      }
    },
  });
  require('../../index');
});

beforeEach(() => {
  api = new FakeApi();
  sockets = [];
  addDefaultRoutes(api, buildAccount({memberships: [buildAdminMembership()]}));
  keychainItems.clear();
  clearAllMockStorages();
});

function launchApp() {
  const Root = registerComponent.mock.calls[0][1]();
  render(<Root />);
}

async function launchSignedIn() {
  await saveSession(createSecureStorage(), {
    token: 'token',
    serverUrl: SERVER_URL,
    userId: null,
    organizationId: null,
  });
  launchApp();
}

const findScreen = (component: ComponentType<never>) =>
  waitFor(() => screen.UNSAFE_getByType(component as ComponentType));

test('registers under the name that the native projects start', () => {
  expect(registerComponent.mock.calls[0][0]).toBe('Rokad');
});

test('a first launch shows Sign-in', async () => {
  launchApp();

  expect(await findScreen(SignInScreen)).toBeDefined();
});

test("a session in the keychain opens Home from the build's server", async () => {
  await launchSignedIn();

  await findScreen(AdminHomeScreen);

  expect(api.getRequests('GET /me')[0]).toMatchObject({
    origin: SERVER_URL,
    headers: {authorization: 'Bearer token'},
  });
});

test('a notification on the socket becomes a system alert', async () => {
  const notification = buildNotification();
  await launchSignedIn();
  await waitFor(() => expect(sockets).not.toEqual([]));

  act(() => {
    sockets.at(-1)?.emitReady();
    sockets.at(-1)?.emitMessage({event: 'notification', notification});
  });

  await waitFor(() =>
    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({id: notification.id}),
    ),
  );
});

test('the alert that launched the app opens its expense', async () => {
  const expense = buildExpenseDetail();
  api.on('GET /expenses/{id}', expense);
  const data = {
    organizationId: ORGANIZATION_ID,
    notificationId: createId(),
    notificationType: 'expense_submitted',
    refId: expense.id,
  };
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({
    notification: {data},
    pressAction: {id: 'default'},
  });

  await launchSignedIn();

  const reviewScreen = await findScreen(ExpenseReviewScreen);
  expect(reviewScreen.props.route.params.expenseId).toBe(expense.id);
});
