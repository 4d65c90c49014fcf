import {number, object, string} from 'yup';

import type {SecureStorage} from '../platform/storage';
import {parseStoredJson} from './storedJson';

const STORAGE_KEY = 'session';
const FORMAT_VERSION = 1;

export interface StoredSession {
  token: string;
  /** The server that issued `token`. The token is sent to no other server. */
  serverUrl: string;
  /** Both ids are null until the first `GET /me` succeeds. */
  userId: string | null;
  organizationId: string | null;
}

const sessionSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  token: string().required(),
  serverUrl: string().required(),
  userId: string().nullable().defined(),
  organizationId: string().nullable().defined(),
});

export async function loadSession(
  storage: SecureStorage,
): Promise<StoredSession | null> {
  return parseStoredJson(await storage.getItem(STORAGE_KEY), sessionSchema);
}

export function saveSession(
  storage: SecureStorage,
  session: StoredSession,
): Promise<void> {
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({...session, version: FORMAT_VERSION}),
  );
}

export function deleteSession(storage: SecureStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
