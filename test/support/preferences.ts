import {randomUUID} from 'node:crypto';

import type {Language} from '../../src/api/generated';
import type {KeyValueStorage} from '../../src/platform/storage';
import {savePreferences} from '../../src/services/preferencesStorage';

/** Stores the preferences of a phone whose user has chosen `language`. */
export function saveLanguage(storage: KeyValueStorage, language: Language) {
  return savePreferences(storage, {
    language,
    appearance: 'system',
    customServerUrl: null,
    installationId: randomUUID(),
    lastExpense: null,
  });
}
