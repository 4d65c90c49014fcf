import type {ApiClient, Connection} from '../api/client';
import {LocalError, type ApiError} from '../api/errors';
import type {ExpenseCreate, ExpenseDraftResponse} from '../api/generated';
import type {Files} from '../platform/files';
import {getPhotoFileName, type StoredDraft} from './draftStorage';
import {uploadPhoto} from './photoUpload';

interface UploadContext {
  apiClient: ApiClient;
  files: Files;
  /** Fixed for the attempt, so that it never continues under another user's token. */
  connection: Connection;
  /** Awaited just before the submit request is sent. */
  onBeforeSubmit(): Promise<void>;
}

/**
 * One attempt to turn `draft` into a submitted expense. Every step is
 * idempotent, so it continues wherever an earlier attempt stopped.
 */
export async function uploadDraft(
  draft: StoredDraft,
  {apiClient, files, connection, onBeforeSubmit}: UploadContext,
): Promise<void> {
  const {id, amount, category, date, note, siteId, photoIds} = draft;
  const data: ExpenseCreate = {
    id,
    amount,
    category,
    date,
    note,
    site_id: siteId,
  };
  const expense = await apiClient.request<ExpenseDraftResponse>(
    {method: 'POST', url: '/expenses', data},
    connection,
  );
  if (expense.status !== 'draft_local') {
    return;
  }
  for (const photoId of photoIds) {
    if (!expense.stored_photo_ids.includes(photoId)) {
      const jpegUri = await files.getDocumentUri(getPhotoFileName(photoId));
      if (jpegUri === null) {
        throw new LocalError('photo_file_missing');
      }
      const upload = {expenseId: id, photoId, jpegUri};
      await uploadPhoto(apiClient, files, upload, connection);
    }
  }
  await onBeforeSubmit();
  await apiClient.request(
    {
      method: 'POST',
      url: `/expenses/${id}/submit`,
      data: {photo_ids: photoIds},
    },
    connection,
  );
}

/**
 * - transient: worth retrying with backoff; a 404 means that the server's
 *   clean-up removed the draft, which the next attempt creates again
 * - blocked: the draft is fine, but the session, membership or plan is not
 * - refused: the same draft would be refused again
 */
type FailureKind = 'transient' | 'blocked' | 'refused';

const BLOCKED_STATUSES = [401, 402, 403];
const TRANSIENT_STATUSES = [404, 408, 429];

export function classifyFailure({status, code}: ApiError): FailureKind {
  if (status === null) {
    return code === 'photo_file_missing' ? 'refused' : 'transient';
  }
  if (BLOCKED_STATUSES.includes(status)) {
    return 'blocked';
  }
  // An answer from a proxy or a Wi-Fi portal says nothing about the draft.
  return code === 'unexpected_response' ||
    status >= 500 ||
    TRANSIENT_STATUSES.includes(status)
    ? 'transient'
    : 'refused';
}
