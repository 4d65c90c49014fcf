import {randomUUID} from 'node:crypto';

import type {Language} from '../../src/api/generated';
import type {KeyValueStorage} from '../../src/platform/storage';
import type {Preferences} from '../../src/services/preferencesStorage';

/**
 * Stores the preferences of a phone whose user has chosen `language`.
 * Playwright cannot load `savePreferences`, whose module imports React Native.
 */
export function saveLanguage(storage: KeyValueStorage, language: Language) {
  const preferences: Preferences = {
    language,
    appearance: 'system',
    customServerUrl: null,
    installationId: randomUUID(),
    lastExpense: null,
  };
  return storage.setItem(
    'preferences',
    JSON.stringify({version: 1, preferences}),
  );
}
