import {array, object, string} from 'yup';

import type {SecureStorage} from '../platform/storage';
import type {StoredSession} from './sessionStorage';
import {parseStoredJson} from './storedJson';

const STORAGE_KEY = 'pendingRevocations';

/** A session that has ended on this phone, and that its server still accepts. */
export type PendingRevocation = Pick<StoredSession, 'token' | 'serverUrl'>;

const revocationsSchema = array(
  object({token: string().required(), serverUrl: string().required()}),
).required();

let lastUpdate: Promise<unknown> = Promise.resolve();

export async function loadRevocations(
  storage: SecureStorage,
): Promise<PendingRevocation[]> {
  const text = await storage.getItem(STORAGE_KEY);
  return parseStoredJson(text, revocationsSchema) ?? [];
}

/** Updates run one at a time, because each rewrites the whole list. */
function updateRevocations(
  storage: SecureStorage,
  transform: (revocations: PendingRevocation[]) => PendingRevocation[],
): Promise<void> {
  const update = lastUpdate.then(async () => {
    const revocations = transform(await loadRevocations(storage));
    await (revocations.length > 0
      ? storage.setItem(STORAGE_KEY, JSON.stringify(revocations))
      : storage.removeItem(STORAGE_KEY));
  });
  lastUpdate = Promise.allSettled([update]);
  return update;
}

export function addRevocation(
  storage: SecureStorage,
  revocation: PendingRevocation,
): Promise<void> {
  return updateRevocations(storage, list => [...list, revocation]);
}

export function removeRevocation(
  storage: SecureStorage,
  token: string,
): Promise<void> {
  return updateRevocations(storage, list =>
    list.filter(revocation => revocation.token !== token),
  );
}
