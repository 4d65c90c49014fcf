import {number, object, string} from 'yup';

import type {Category} from '../api/generated';
import {LANGUAGES, type Language} from '../i18n';
import type {KeyValueStorage} from '../platform/storage';
import {APPEARANCES, type Appearance} from '../theme';
import {parseStoredJson} from './storedJson';

const STORAGE_KEY = 'preferences';
const FORMAT_VERSION = 1;

/** Settings of this phone. They survive sign-out. */
export interface Preferences {
  /** Null until the user chooses one; the account's language applies meanwhile. */
  language: Language | null;
  appearance: Appearance;
  /** Null selects the build's default server. */
  customServerUrl: string | null;
  /** Identifies this installation to `POST /devices`. */
  installationId: string;
  /** The choices of the last expense, which the next one starts with. */
  lastExpense: {
    memberId: string;
    category: Category;
    siteId: string | null;
  } | null;
}

const preferencesSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  preferences: object({
    language: string<Language>().oneOf(LANGUAGES).nullable().defined(),
    appearance: string<Appearance>().oneOf(APPEARANCES).required(),
    customServerUrl: string().nullable().defined(),
    installationId: string().required(),
    lastExpense: object({
      memberId: string().required(),
      category: string<Category>().required(),
      siteId: string().nullable().defined(),
    })
      .nullable()
      .defined(),
  }).required(),
});

export async function loadPreferences(
  storage: KeyValueStorage,
): Promise<Preferences | null> {
  const text = await storage.getItem(STORAGE_KEY);
  return parseStoredJson(text, preferencesSchema)?.preferences ?? null;
}

export function savePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({version: FORMAT_VERSION, preferences}),
  );
}
