import {clearAllMockStorages} from '@react-native-async-storage/async-storage/jest';

import {
  createKeyValueStorage,
  createSecureStorage,
} from '../../src/platform/native/storage';
import {
  clearService,
  getItem,
  keychainItems,
  setItem,
} from './mocks/sensitiveInfo';

jest.mock('react-native-sensitive-info', () =>
  require('./mocks/sensitiveInfo'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(() => {
  keychainItems.clear();
  clearAllMockStorages();
});

async function createStorageWithSession() {
  const storage = createSecureStorage();
  await storage.setItem('session', 'token');
  return storage;
}

test('a secret survives a restart', async () => {
  await createStorageWithSession();

  expect(await createSecureStorage().getItem('session')).toBe('token');
});

test('a secret is stored without a biometric prompt', async () => {
  await createStorageWithSession();

  expect(setItem).toHaveBeenLastCalledWith(
    'session',
    'token',
    expect.objectContaining({accessControl: 'none'}),
  );
});

test('a removed secret reads as null', async () => {
  const storage = await createStorageWithSession();

  await storage.removeItem('session');

  expect(await storage.getItem('session')).toBeNull();
});

test('a secret left by an uninstalled copy of the app is discarded', async () => {
  keychainItems.set('session', 'previous token');

  expect(await createSecureStorage().getItem('session')).toBeNull();
});

test('a failed first-launch clean-up is tried again', async () => {
  keychainItems.set('session', 'previous token');
  clearService.mockRejectedValueOnce(new Error('Keychain is locked'));
  const storage = createSecureStorage();

  await expect(storage.getItem('session')).rejects.toThrow('locked');

  expect(await storage.getItem('session')).toBeNull();
});

test.each(['E_KEY_INVALIDATED', 'E_INTEGRITY_VIOLATION'])(
  'a secret that fails with %s reads as null',
  async code => {
    const storage = await createStorageWithSession();
    getItem.mockRejectedValueOnce({code});

    expect(await storage.getItem('session')).toBeNull();
  },
);

test('a temporary read failure keeps the secret', async () => {
  const storage = await createStorageWithSession();
  getItem.mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(storage.getItem('session')).rejects.toThrow('locked');

  expect(await storage.getItem('session')).toBe('token');
});

test("key-value storage lists only the app's own keys", async () => {
  await createStorageWithSession();
  const storage = createKeyValueStorage();

  await storage.setItem('draft', '{}');

  expect(await storage.getAllKeys()).toEqual(['draft']);
});
