import type {DownloadRequest} from '../../src/platform/files';

export function createFakeFiles() {
  /** Maps each document's file name to the URI that it was copied from. */
  const documents = new Map<string, string>();
  const exportedFileNames = new Set<string>();

  function addExport(fileName: string) {
    exportedFileNames.add(fileName);
    return `file:///exports/${fileName}`;
  }

  return {
    documents,
    exportedFileNames,
    copyToDocuments: jest.fn(async (sourceUri: string, fileName: string) => {
      documents.set(fileName, sourceUri);
    }),
    getDocumentUri: jest.fn(async (fileName: string) =>
      documents.has(fileName) ? `file:///documents/${fileName}` : null,
    ),
    deleteDocument: jest.fn(async (fileName: string) => {
      documents.delete(fileName);
    }),
    // Jest runs with Node's FormData, which takes a Blob. Its content is the URI.
    createUploadPart: jest.fn(
      async (jpegUri: string) => new Blob([jpegUri], {type: 'image/jpeg'}),
    ),
    saveExport: jest.fn(async (fileName: string, _content: ArrayBuffer) =>
      addExport(fileName),
    ),
    downloadExport: jest.fn(async (request: DownloadRequest) =>
      addExport(request.fileName),
    ),
    clearExports: jest.fn(async () => exportedFileNames.clear()),
  };
}
