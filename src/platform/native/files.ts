import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';

import type {Files} from '../files';
import {
  buildPath,
  convertPathToUri,
  convertUriToPath,
  deleteIfExists,
  downloadToPath,
  writeAtomically,
} from './fileSystem';

const DOCUMENT_DIRECTORY = `${DocumentDirectoryPath}/drafts`;
// react-native-share's FileProvider exposes only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const files: Files = {
  async copyToDocuments(sourceUri, fileName) {
    await writeAtomically(DOCUMENT_DIRECTORY, fileName, path =>
      copyFile(convertUriToPath(sourceUri), path),
    );
  },
  async getDocumentUri(fileName) {
    const path = buildPath(DOCUMENT_DIRECTORY, fileName);
    return (await exists(path)) ? convertPathToUri(path) : null;
  },
  deleteDocument: fileName =>
    deleteIfExists(buildPath(DOCUMENT_DIRECTORY, fileName)),
  createUploadPart: async jpegUri => ({
    uri: jpegUri,
    name: 'bill.jpg',
    type: 'image/jpeg',
  }),
  saveExport: (fileName, content) =>
    writeAtomically(EXPORT_DIRECTORY, fileName, path =>
      writeFile(path, fromByteArray(new Uint8Array(content)), 'base64'),
    ),
  downloadExport: request =>
    writeAtomically(EXPORT_DIRECTORY, request.fileName, path =>
      downloadToPath(request, path),
    ),
  clearExports: () => deleteIfExists(EXPORT_DIRECTORY),
};
