import type {KeyValueStorage} from '../../src/platform/storage';

export const SECURE_STORAGE_PREFIX = 'secure:';
export const KEY_VALUE_STORAGE_PREFIX = 'plain:';

export function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
