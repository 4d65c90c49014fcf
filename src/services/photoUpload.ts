import type {ApiClient, Connection} from '../api/client';
import type {PhotoResponse} from '../api/generated';
import type {Files} from '../platform/files';

export interface PhotoUpload {
  expenseId: string;
  /** A repeat with the same id stores no second photo. */
  photoId: string;
  jpegUri: string;
}

export async function uploadPhoto(
  apiClient: ApiClient,
  files: Files,
  {expenseId, photoId, jpegUri}: PhotoUpload,
  connection?: Connection,
): Promise<PhotoResponse> {
  const data = new FormData();
  data.append('id', photoId);
  // React Native's FormData also takes a URI descriptor, which the DOM's types omit.
  data.append('file', (await files.createUploadPart(jpegUri)) as Blob);
  return apiClient.request(
    {
      method: 'POST',
      url: `/expenses/${expenseId}/photos`,
      // Android rejects a FormData body under axios's default content type.
      headers: {'Content-Type': 'multipart/form-data'},
      data,
    },
    connection,
  );
}
