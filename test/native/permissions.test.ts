import {Platform} from 'react-native';
import {
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

import {permissions} from '../../src/platform/native/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

describe.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('status %s', (status, expected) => {
  test(`requesting the camera resolves to ${expected}`, async () => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await permissions.requestCamera()).toBe(expected);
  });

  test(`requesting notifications resolves to ${expected}`, async () => {
    jest.mocked(requestNotifications).mockResolvedValue({status, settings: {}});

    expect(await permissions.requestNotifications()).toBe(expected);
  });

  test(`checking notifications resolves to ${expected}`, async () => {
    jest.mocked(checkNotifications).mockResolvedValue({status, settings: {}});

    expect(await permissions.checkNotifications()).toBe(expected);
  });
});

test("the camera request names this platform's permission", async () => {
  await permissions.requestCamera();

  expect(request).toHaveBeenLastCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test("the settings link opens the app's own page", async () => {
  await permissions.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
