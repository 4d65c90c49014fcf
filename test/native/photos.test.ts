import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {photoPicker, photoResizer} from '../../src/platform/native/photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const photo = {uri: 'file:///tmp/a.heic', width: 4000, height: 3000};

describe.each([
  ['camera', jest.mocked(launchCamera), () => photoPicker.takePhoto()],
  [
    'gallery',
    jest.mocked(launchImageLibrary),
    () => photoPicker.pickFromGallery(2),
  ],
])('%s', (_source, launchPicker, pickPhotos) => {
  test('returns the chosen photo', async () => {
    launchPicker.mockResolvedValue({assets: [{...photo, fileSize: 1}]});

    expect(await pickPhotos()).toEqual([photo]);
  });

  test.each([{didCancel: true}, {assets: []}])(
    'returns no photo for %j',
    async response => {
      launchPicker.mockResolvedValue(response);

      expect(await pickPhotos()).toEqual([]);
    },
  );

  test.each(['camera_unavailable', 'permission', 'others'] as const)(
    'rejects on error code %s',
    async errorCode => {
      launchPicker.mockResolvedValue({errorCode});

      await expect(pickPhotos()).rejects.toThrow(errorCode);
    },
  );

  test('rejects an asset that has no file', async () => {
    launchPicker.mockResolvedValue({assets: [{}]});

    await expect(pickPhotos()).rejects.toThrow('without a uri');
  });
});

test('the selection limit holds when the system picker ignores it', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({assets: [photo, photo, photo]});

  expect(await photoPicker.pickFromGallery(2)).toHaveLength(2);
});

describe('resizer', () => {
  const createResizedImage = jest.mocked(ImageResizer.createResizedImage);

  test('scales down to a 1600 px JPEG at quality 70 without metadata', async () => {
    const resized = {uri: 'file:///tmp/b.jpg', width: 1600, height: 1200};
    createResizedImage.mockResolvedValue({
      ...resized,
      path: '/tmp/b.jpg',
      name: 'b.jpg',
      size: 1,
    });

    expect(await photoResizer.resizePhoto(photo)).toEqual(resized);
    expect(createResizedImage).toHaveBeenLastCalledWith(
      photo.uri,
      1600,
      1600,
      'JPEG',
      70,
      0,
      null,
      false,
      {mode: 'contain', onlyScaleDown: true},
    );
  });

  test('rejects an image that cannot be decoded', async () => {
    createResizedImage.mockRejectedValue(new Error('Unable to load image'));

    await expect(photoResizer.resizePhoto(photo)).rejects.toThrow('Unable');
  });
});
