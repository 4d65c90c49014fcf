export const keychainItems = new Map<string, string>();

export const getItem = jest.fn(async (key: string) =>
  keychainItems.has(key) ? {key, value: keychainItems.get(key)} : null,
);
export const setItem = jest.fn(async (key: string, value: string) =>
  keychainItems.set(key, value),
);
export const deleteItem = async (key: string) => keychainItems.delete(key);
export const clearService = jest.fn(async () => keychainItems.clear());

export const isKeyInvalidatedError = error =>
  error.code === 'E_KEY_INVALIDATED';
export const isIntegrityViolationError = error =>
  error.code === 'E_INTEGRITY_VIOLATION';
