import {DownloadError} from '../../src/platform/files';
import {loadPhoto, shareBills, shareWorkbook} from '../../src/store/fileThunks';
import {SERVER_URL} from '../fakes';
import {launchAsEmployee} from './support/launchStore';

const FILTERS = {from: '2026-06-01', to: '2026-06-30'};

beforeEach(() => jest.useFakeTimers());

test('a photo is downloaded with the session token', async () => {
  const {platform, store} = await launchAsEmployee();

  await store.dispatch(loadPhoto('photo-1', 'thumbnail'));

  expect(platform.photoLoader.loadPhoto).toHaveBeenCalledWith({
    url: `${SERVER_URL}/photos/photo-1?size=thumbnail`,
    headers: expect.objectContaining({Authorization: 'Bearer token-a'}),
    fileName: 'photo-1-thumbnail.jpg',
  });
});

test('a workbook is saved unchanged and shared', async () => {
  const {platform, store} = await launchAsEmployee();
  const content = new ArrayBuffer(4);
  const fileName = 'Rokad-expenses-2026-06-01-to-2026-06-30.xlsx';
  platform.api.on('GET /reports/export', content);

  await store.dispatch(shareWorkbook(FILTERS));

  expect(platform.files.saveExport).toHaveBeenCalledWith(fileName, content);
  expect(platform.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({fileName}),
  );
});

test('too many bills for one download names that limit', async () => {
  const {platform, store} = await launchAsEmployee();
  platform.files.downloadExport.mockRejectedValue(new DownloadError(413));

  await expect(store.dispatch(shareBills(FILTERS))).rejects.toMatchObject({
    code: 'bills_too_large',
  });
});
