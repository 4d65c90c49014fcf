import {
  CachesDirectoryPath,
  exists,
  readDir,
} from '@dr.pogodin/react-native-fs';

import type {DownloadRequest} from '../files';
import type {PhotoLoader} from '../photos';
import {
  buildPath,
  convertPathToUri,
  deleteIfExists,
  downloadToPath,
  writeAtomically,
} from './fileSystem';

const CACHE_DIRECTORY = `${CachesDirectoryPath}/photos`;
export const MAX_CACHE_BYTES = 50 * 1024 * 1024;
export const MAX_CACHE_FILE_COUNT = 500;

async function evictOldestFiles(): Promise<void> {
  const entries = await readDir(CACHE_DIRECTORY);
  entries.sort((a, b) => Number(b.mtime ?? 0) - Number(a.mtime ?? 0));
  let totalBytes = 0;
  for (const [index, entry] of entries.entries()) {
    totalBytes += entry.size;
    if (totalBytes > MAX_CACHE_BYTES || index >= MAX_CACHE_FILE_COUNT) {
      await deleteIfExists(entry.path);
    }
  }
}

export function createPhotoLoader(): PhotoLoader {
  const activeLoads = new Map<string, Promise<string>>();
  let cacheGeneration = 0;

  async function readOrDownload(request: DownloadRequest): Promise<string> {
    const initialGeneration = cacheGeneration;
    const path = buildPath(CACHE_DIRECTORY, request.fileName);
    if (await exists(path)) {
      return convertPathToUri(path);
    }
    const uri = await writeAtomically(
      CACHE_DIRECTORY,
      request.fileName,
      async partialPath => {
        await downloadToPath(request, partialPath);
        // A signed-out user's photo must not enter the next user's cache.
        if (cacheGeneration !== initialGeneration) {
          throw new Error('Photo cache was cleared during the download');
        }
      },
    );
    // Concurrent evictions can race for a file; the next download evicts again.
    await evictOldestFiles().catch(() => undefined);
    return uri;
  }

  return {
    loadPhoto(request) {
      const key = `${cacheGeneration}/${request.fileName}`;
      const load =
        activeLoads.get(key) ??
        readOrDownload(request).finally(() => activeLoads.delete(key));
      activeLoads.set(key, load);
      return load;
    },
    clearCache() {
      cacheGeneration += 1;
      return deleteIfExists(CACHE_DIRECTORY);
    },
  };
}
