import {CommonActions} from '@react-navigation/native';
import {act, render, waitFor} from '@testing-library/react-native';

import App from '../../App';
import type {
  AccountResponse,
  Language,
  NotificationResponse,
  OrganizationResponse,
  Role,
} from '../../src/api/generated';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/navigation/types';
import {saveSession} from '../../src/services/sessionStorage';
import {
  buildAccount,
  buildAdminMembership,
  buildEmployeeMembership,
  buildOrganization,
} from '../factories';
import {createFakePlatform, SERVER_URL, type FakePlatform} from '../fakes';
import type {Reply} from '../fakes/api';
import {addDefaultRoutes} from './defaultRoutes';
import {saveLanguage} from './preferences';

const SESSION_TOKEN = 'session-token';

export interface RenderOptions {
  role?: Role;
  organization?: Partial<OrganizationResponse>;
  /** The answer to `GET /me`. Replaces `role` and `organization`. */
  account?: AccountResponse;
  /** False stores no session. */
  isSignedIn?: boolean;
  language?: Language;
  /** Replies by route, such as `{'GET /members': buildPage([member])}`. */
  routes?: Record<string, Reply>;
  platform?: FakePlatform;
}

function buildDefaultAccount({role, organization}: RenderOptions) {
  const fields = {organization: buildOrganization(organization)};
  return role === 'employee'
    ? buildAccount({
        email: 'ramesh@example.com',
        memberships: [buildEmployeeMembership(fields)],
      })
    : buildAccount({memberships: [buildAdminMembership(fields)]});
}

export function getCurrentRoute() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
}

export async function navigateTo<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
) {
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
  );
}

export function openTab(name: keyof TabParamList) {
  return navigateTo('Tabs', {screen: name});
}

/** Acts as the header's back button, or Android's. */
export async function goBack() {
  await act(async () => navigationRef.goBack());
}

async function mountApp(platform: FakePlatform) {
  const {unmount} = render(<App platform={platform} />);
  await waitFor(() => expect(getCurrentRoute()).toBeDefined());
  return unmount;
}

/** Renders the whole app on fakes, and resolves when its first screen shows. */
export async function renderApp(options: RenderOptions = {}) {
  const {
    account = buildDefaultAccount(options),
    isSignedIn = true,
    language,
    platform = createFakePlatform(),
    routes = {},
  } = options;
  const {api} = platform;

  addDefaultRoutes(api, account);
  Object.entries(routes).forEach(([route, reply]) => api.on(route, reply));
  if (language) {
    await saveLanguage(platform.keyValueStorage, language);
  }
  if (isSignedIn) {
    await saveSession(platform.secureStorage, {
      token: SESSION_TOKEN,
      serverUrl: SERVER_URL,
      userId: null,
      organizationId: null,
    });
  }
  let unmountApp = await mountApp(platform);

  return {
    api,
    platform,
    async setConnected(isConnected: boolean) {
      await act(async () => platform.connectivity.setConnected(isConnected));
    },
    /** Delivers `notification` on the live connection. */
    async receiveNotification(notification: NotificationResponse) {
      await waitFor(() => expect(platform.sockets).not.toHaveLength(0));
      await act(async () =>
        platform.sockets
          .at(-1)!
          .emitMessage({event: 'notification', notification}),
      );
    },
    /** Starts the app again with only what it has stored. */
    async restartApp() {
      unmountApp();
      unmountApp = await mountApp(platform);
    },
  };
}

/** Renders the app, then opens the screen `name` on top of Home. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
  options?: RenderOptions,
) {
  const app = await renderApp(options);
  await navigateTo(name, params);
  return app;
}
