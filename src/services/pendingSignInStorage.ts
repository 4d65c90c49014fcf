import {number, object, string} from 'yup';

import type {KeyValueStorage} from '../platform/storage';
import {parseStoredJson} from './storedJson';

const STORAGE_KEY = 'pendingSignIn';
const FORMAT_VERSION = 1;
const CODE_LIFETIME_MS = 10 * 60 * 1000;

const signInSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  email: string().required(),
  expiresAt: number().required(),
});

/** Resolves to the address that a still valid sign-in code was sent to. */
export async function loadPendingEmail(
  storage: KeyValueStorage,
): Promise<string | null> {
  const stored = parseStoredJson(
    await storage.getItem(STORAGE_KEY),
    signInSchema,
  );
  return stored && stored.expiresAt > Date.now() ? stored.email : null;
}

export function savePendingEmail(
  storage: KeyValueStorage,
  email: string,
): Promise<void> {
  const expiresAt = Date.now() + CODE_LIFETIME_MS;
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({version: FORMAT_VERSION, email, expiresAt}),
  );
}

export function deletePendingEmail(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
