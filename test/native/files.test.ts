import {DownloadError} from '../../src/platform/files';
import {files} from '../../src/platform/native/files';
import {
  resetFileSystem,
  storedFiles,
  storeFile,
  transferFile,
  writeFile,
} from './mocks/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./mocks/reactNativeFs'),
);

const DOCUMENT_PATH = '/app/documents/drafts/a.jpg';
const request = {
  url: 'https://example.com/bills',
  headers: {Authorization: 'Bearer token'},
  fileName: 'bills.zip',
};

beforeEach(resetFileSystem);

describe('documents', () => {
  test('a photo with a percent-encoded URI is copied', async () => {
    storeFile('/tmp/my bill.jpg', 'photo');

    await files.copyToDocuments('file:///tmp/my%20bill.jpg', 'a.jpg');

    expect(await files.getDocumentUri('a.jpg')).toBe(`file://${DOCUMENT_PATH}`);
  });

  test('a document survives a purge of the cache directory', async () => {
    storeFile('/app/caches/picked.jpg', 'photo');
    await files.copyToDocuments('file:///app/caches/picked.jpg', 'a.jpg');

    for (const path of storedFiles.keys()) {
      if (path.startsWith('/app/caches/')) {
        storedFiles.delete(path);
      }
    }

    expect(await files.getDocumentUri('a.jpg')).toBe(`file://${DOCUMENT_PATH}`);
  });

  test('copying a document onto itself keeps it', async () => {
    storeFile(DOCUMENT_PATH, 'photo');

    await files.copyToDocuments(`file://${DOCUMENT_PATH}`, 'a.jpg');

    expect(storedFiles.get(DOCUMENT_PATH)?.content).toBe('photo');
  });

  test('a failed copy keeps the previous document', async () => {
    storeFile(DOCUMENT_PATH, 'photo');

    const copy = files.copyToDocuments('file:///tmp/purged.jpg', 'a.jpg');

    await expect(copy).rejects.toThrow('Cannot copy');
    expect([...storedFiles.keys()]).toEqual([DOCUMENT_PATH]);
  });

  test('a deleted document has no URI', async () => {
    storeFile(DOCUMENT_PATH, 'photo');

    await files.deleteDocument('a.jpg');

    expect(await files.getDocumentUri('a.jpg')).toBeNull();
  });

  test('deleting a missing document succeeds', async () => {
    await expect(files.deleteDocument('a.jpg')).resolves.toBeUndefined();
  });

  test('an upload part names its URI and the JPEG type', async () => {
    expect(await files.createUploadPart('file:///a.jpg')).toMatchObject({
      uri: 'file:///a.jpg',
      type: 'image/jpeg',
    });
  });
});

describe('exports', () => {
  const content = new Uint8Array([0x50, 0x4b, 0x00, 0xff]).buffer;

  test('binary content is written as base64', async () => {
    await files.saveExport('report.xlsx', content);

    expect(writeFile).toHaveBeenLastCalledWith(
      expect.any(String),
      'UEsA/w==',
      'base64',
    );
  });

  test('a business name cannot leave the export directory or break the URI', async () => {
    const uri = await files.saveExport('../M/s Rao #1.xlsx', content);

    expect(uri).toBe('file:///app/caches/exports/.._M_s%20Rao%20_1.xlsx');
  });

  test('a second export replaces the first', async () => {
    await files.downloadExport(request);

    await files.downloadExport(request);

    expect([...storedFiles.keys()]).toEqual(['/app/caches/exports/bills.zip']);
  });

  test('a download sends the headers and times out after 15 s', async () => {
    await files.downloadExport(request);

    expect(transferFile.mock.lastCall?.[0]).toMatchObject({
      fromUrl: request.url,
      headers: request.headers,
      connectionTimeout: 15_000,
      readTimeout: 15_000,
    });
  });

  test('an HTTP error rejects with its status', async () => {
    transferFile.mockResolvedValueOnce(403);

    await expect(files.downloadExport(request)).rejects.toStrictEqual(
      new DownloadError(403),
    );
  });

  test('an interrupted download that iOS could resume rejects', async () => {
    transferFile.mockImplementationOnce(
      ({resumable}) => new Promise(() => resumable()),
    );

    await expect(files.downloadExport(request)).rejects.toThrow('interrupted');
  });

  test('clearing exports keeps documents', async () => {
    storeFile(DOCUMENT_PATH, 'photo');
    await files.downloadExport(request);

    await files.clearExports();

    expect([...storedFiles.keys()]).toEqual([DOCUMENT_PATH]);
  });
});
