export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** A download that the server answered with an HTTP error status. */
export class DownloadError extends Error {
  constructor(readonly status: number) {
    super(`Download failed with HTTP status ${status}`);
  }
}

/** What `FormData` takes for a file: a URI descriptor in React Native, or a Blob. */
export type UploadPart = {uri: string; name: string; type: string} | Blob;

/**
 * Documents survive a cache purge and an app update. They are addressed by
 * file name, because iOS changes the directory's absolute path on update.
 */
export interface Files {
  copyToDocuments(sourceUri: string, fileName: string): Promise<void>;
  /** Resolves to null when `fileName` does not exist. */
  getDocumentUri(fileName: string): Promise<string | null>;
  /** Succeeds when `fileName` does not exist. */
  deleteDocument(fileName: string): Promise<void>;
  createUploadPart(jpegUri: string): Promise<UploadPart>;
  /** Writes `content` to the export directory and returns its URI. */
  saveExport(fileName: string, content: ArrayBuffer): Promise<string>;
  /** Streams a response to the export directory and returns its URI. */
  downloadExport(request: DownloadRequest): Promise<string>;
  clearExports(): Promise<void>;
}
