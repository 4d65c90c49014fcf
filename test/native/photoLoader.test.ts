import {
  createPhotoLoader,
  MAX_CACHE_BYTES,
  MAX_CACHE_FILE_COUNT,
} from '../../src/platform/native/photoLoader';
import {
  readDir,
  resetFileSystem,
  storedFiles,
  storeFile,
  transferFile,
} from './mocks/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./mocks/reactNativeFs'),
);

const DIRECTORY = '/app/caches/photos';
const PHOTO_URI = `file://${DIRECTORY}/1.jpg`;
const request = {
  url: 'https://example.com/photos/1',
  headers: {},
  fileName: '1.jpg',
};

beforeEach(resetFileSystem);

test('a cached photo is not downloaded again after a restart', async () => {
  await createPhotoLoader().loadPhoto(request);

  const uri = await createPhotoLoader().loadPhoto(request);

  expect(uri).toBe(PHOTO_URI);
  expect(transferFile).toHaveBeenCalledTimes(1);
});

test('concurrent loads of one photo share a download', async () => {
  const {loadPhoto} = createPhotoLoader();

  const uris = await Promise.all([loadPhoto(request), loadPhoto(request)]);

  expect(uris).toEqual([PHOTO_URI, PHOTO_URI]);
  expect(transferFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['an error body', async () => 404],
  ['a partial body', () => Promise.reject(new Error('Connection reset'))],
])('%s is not cached', async (_name, finishTransfer) => {
  transferFile.mockImplementationOnce(({toFile}) => {
    storeFile(toFile, 'not a photo');
    return finishTransfer();
  });

  await expect(createPhotoLoader().loadPhoto(request)).rejects.toThrow();

  expect(storedFiles.size).toBe(0);
});

test('a failed load can be retried', async () => {
  const {loadPhoto} = createPhotoLoader();
  transferFile.mockResolvedValueOnce(503);
  await expect(loadPhoto(request)).rejects.toMatchObject({status: 503});

  expect(await loadPhoto(request)).toBe(PHOTO_URI);
});

test('the oldest photo is evicted past the size limit', async () => {
  storeFile(`${DIRECTORY}/oldest.jpg`, '', MAX_CACHE_BYTES / 2);
  storeFile(`${DIRECTORY}/newer.jpg`, '', MAX_CACHE_BYTES / 2);

  await createPhotoLoader().loadPhoto(request);

  expect([...storedFiles.keys()]).toEqual([
    `${DIRECTORY}/newer.jpg`,
    `${DIRECTORY}/1.jpg`,
  ]);
});

test('the cache holds a bounded number of files', async () => {
  for (let index = 0; index < MAX_CACHE_FILE_COUNT; index++) {
    storeFile(`${DIRECTORY}/old-${index}.jpg`, 'photo');
  }

  await createPhotoLoader().loadPhoto(request);

  expect(storedFiles.size).toBe(MAX_CACHE_FILE_COUNT);
});

test('a failed eviction does not fail the load', async () => {
  readDir.mockRejectedValueOnce(new Error('ENOENT'));

  expect(await createPhotoLoader().loadPhoto(request)).toBe(PHOTO_URI);
});

test('clearing the cache deletes its photos', async () => {
  const loader = createPhotoLoader();
  await loader.loadPhoto(request);

  await loader.clearCache();

  expect(storedFiles.size).toBe(0);
});

test('a download that outlasts a sign-out is discarded', async () => {
  const loader = createPhotoLoader();
  transferFile.mockImplementationOnce(async ({toFile}) => {
    await loader.clearCache();
    storeFile(toFile, 'photo');
    return 200;
  });

  await expect(loader.loadPhoto(request)).rejects.toThrow('cleared');

  expect(storedFiles.size).toBe(0);
});
