import {
  DownloadError,
  type DownloadRequest,
  type Files,
} from '../../src/platform/files';
import type {Sharing} from '../../src/platform/sharing';

const openDocuments = (): Promise<Cache> => caches.open('documents');

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function downloadToUri(request: DownloadRequest): Promise<string> {
  const response = await fetch(request.url, {headers: request.headers});
  if (!response.ok) {
    throw new DownloadError(response.status);
  }
  return URL.createObjectURL(await response.blob());
}

export const files: Files = {
  async copyToDocuments(sourceUri, fileName) {
    const content = new Response(await readBlob(sourceUri));
    await (await openDocuments()).put(fileName, content);
  },
  async getDocumentUri(fileName) {
    const content = await (await openDocuments()).match(fileName);
    return content ? URL.createObjectURL(await content.blob()) : null;
  },
  async deleteDocument(fileName) {
    await (await openDocuments()).delete(fileName);
  },
  createUploadPart: readBlob,
  saveExport: async (_fileName, content) =>
    URL.createObjectURL(new Blob([content])),
  downloadExport: downloadToUri,
  // Exports are object URLs, which end with the page.
  clearExports: async () => {},
};

function saveDownload(uri: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Replaces the share sheet with a download. */
export const sharing: Sharing = {
  shareFile: async file => saveDownload(file.uri, file.fileName),
  shareText: async text =>
    saveDownload(URL.createObjectURL(new Blob([text])), 'shared.txt'),
};
