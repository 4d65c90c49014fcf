import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  clearService,
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
} from 'react-native-sensitive-info';

import type {KeyValueStorage, SecureStorage} from '../storage';

// The default access control shows a biometric prompt on each read.
const KEYCHAIN_OPTIONS = {service: 'rokad', accessControl: 'none'} as const;
const INSTALL_MARKER_KEY = 'keychainCleared';

export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('rokad');
}

/**
 * iOS keeps keychain items after an uninstall, which would sign the phone's
 * next user in as the previous one. The marker is deleted with the app.
 */
async function clearPreviousInstall(): Promise<void> {
  const installStorage = createAsyncStorage('rokad-install');
  if ((await installStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await clearService(KEYCHAIN_OPTIONS);
    await installStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
}

export function createSecureStorage(): SecureStorage {
  let initialization: Promise<void> | null = null;

  function initializeKeychain(): Promise<void> {
    initialization ??= clearPreviousInstall().catch(error => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return {
    async getItem(key) {
      await initializeKeychain();
      try {
        return (await getItem(key, KEYCHAIN_OPTIONS))?.value ?? null;
      } catch (error) {
        // The value can never be decrypted again, so the user signs in anew.
        if (isKeyInvalidatedError(error) || isIntegrityViolationError(error)) {
          await deleteItem(key, KEYCHAIN_OPTIONS);
          return null;
        }
        throw error;
      }
    },
    async setItem(key, value) {
      await initializeKeychain();
      await setItem(key, value, KEYCHAIN_OPTIONS);
    },
    async removeItem(key) {
      await initializeKeychain();
      await deleteItem(key, KEYCHAIN_OPTIONS);
    },
  };
}
