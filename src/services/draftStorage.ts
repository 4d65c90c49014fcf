import {array, boolean, mixed, number, object, string} from 'yup';

import type {ApiError} from '../api/errors';
import type {Category} from '../api/generated';
import type {Platform} from '../platform';
import {parseStoredJson} from './storedJson';

const FORMAT_VERSION = 1;

/** Only this user, on this server, sees and sends a draft. */
export interface DraftOwner {
  serverUrl: string;
  userId: string;
}

export interface DraftFields {
  /** Rupees with two decimals, such as "1200.00". */
  amount: string;
  category: Category;
  date: string;
  note: string;
  siteId: string | null;
}

export interface StoredDraft extends DraftFields {
  /** Also the id of the expense on the server. */
  id: string;
  organizationId: string;
  photoIds: string[];
  createdAt: number;
  /** True from just before a submit request until the server's answer is known. */
  isSubmitUnanswered: boolean;
  /** Set when the server refused the draft; it is not sent again unchanged. */
  refusal: ApiError | null;
}

type DraftPlatform = Pick<Platform, 'keyValueStorage' | 'files'>;

const draftSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  draft: object({
    id: string().required(),
    organizationId: string().required(),
    amount: string()
      .matches(/^\d+\.\d{2}$/)
      .required(),
    category: string<Category>().required(),
    date: string()
      .matches(/^\d{4}-\d{2}-\d{2}$/)
      .required(),
    note: string().defined(),
    siteId: string().nullable().defined(),
    photoIds: array(string().required()).required(),
    createdAt: number().required(),
    isSubmitUnanswered: boolean().required(),
    refusal: object({
      status: number().nullable().defined(),
      code: string().required(),
      fieldErrors: mixed<ApiError['fieldErrors']>().required(),
    })
      .nullable()
      .defined(),
  }).required(),
});

function getKeyPrefix({serverUrl, userId}: DraftOwner): string {
  return `draft/${encodeURIComponent(serverUrl)}/${userId}/`;
}

export function getPhotoFileName(photoId: string): string {
  return `bill-${photoId}.jpg`;
}

/** Returns the readable drafts. An unreadable draft stays in storage, untouched. */
export async function loadDrafts(
  {keyValueStorage}: DraftPlatform,
  owner: DraftOwner,
): Promise<{drafts: StoredDraft[]; unreadableCount: number}> {
  const keys = (await keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith(getKeyPrefix(owner)),
  );
  const texts = await Promise.all(
    keys.map(key => keyValueStorage.getItem(key).catch(() => null)),
  );
  const drafts = texts.flatMap(
    text => parseStoredJson(text, draftSchema)?.draft ?? [],
  );
  return {drafts, unreadableCount: keys.length - drafts.length};
}

export function writeDraft(
  {keyValueStorage}: DraftPlatform,
  owner: DraftOwner,
  draft: StoredDraft,
): Promise<void> {
  return keyValueStorage.setItem(
    getKeyPrefix(owner) + draft.id,
    JSON.stringify(
      draftSchema.cast({version: FORMAT_VERSION, draft}, {stripUnknown: true}),
    ),
  );
}

/** Never rejects: a photo file that no draft names only takes up space. */
export async function deletePhotoFiles(
  {files}: DraftPlatform,
  photoIds: string[],
): Promise<void> {
  await Promise.allSettled(
    photoIds.map(photoId => files.deleteDocument(getPhotoFileName(photoId))),
  );
}

/** Removes the record first, so that an interruption leaves no draft without its photos. */
export async function deleteDraft(
  platform: DraftPlatform,
  owner: DraftOwner,
  draft: StoredDraft,
): Promise<void> {
  await platform.keyValueStorage.removeItem(getKeyPrefix(owner) + draft.id);
  await deletePhotoFiles(platform, draft.photoIds);
}
