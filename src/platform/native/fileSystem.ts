import {
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';

import {DownloadError, type DownloadRequest} from '../files';

const DOWNLOAD_TIMEOUT_MS = 15_000;

let partialFileCount = 0;

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-fs strips `file://` but does not decode the rest. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;
}

/** Replaces separators and reserved characters, since `fileName` can contain a user's text. */
export function buildPath(directory: string, fileName: string): string {
  return `${directory}/${fileName.replace(/[/\\:*?"<>|#%]/g, '_')}`;
}

export async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Lets `writeContent` fill a partial file, then renames it, so that a file named `fileName` is always complete. */
export async function writeAtomically(
  directory: string,
  fileName: string,
  writeContent: (partialPath: string) => Promise<void>,
): Promise<string> {
  const path = buildPath(directory, fileName);
  const partialPath = `${path}.${Date.now()}-${++partialFileCount}.partial`;
  await mkdir(directory);
  try {
    await writeContent(partialPath);
    // iOS refuses to move onto an existing file.
    await deleteIfExists(path);
    await moveFile(partialPath, path);
  } catch (error) {
    await deleteIfExists(partialPath);
    throw error;
  }
  return convertPathToUri(path);
}

export async function downloadToPath(
  {url, headers}: DownloadRequest,
  path: string,
): Promise<void> {
  const {statusCode} = await new Promise<DownloadResultT>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // When iOS could resume a broken transfer, it calls this and never settles the promise.
      resumable: () => reject(new Error('Download was interrupted')),
    }).promise.then(resolve, reject);
  });
  if (statusCode !== 200) {
    throw new DownloadError(statusCode);
  }
}
