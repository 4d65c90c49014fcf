import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import {
  JPEG_QUALITY,
  MAX_PHOTO_EDGE_PIXELS,
  type LocalPhoto,
  type PhotoPicker,
  type PhotoResizer,
} from '../photos';

/** The picker never rejects: it resolves with `didCancel`, `errorCode` or `assets`. */
function readPhotos(response: ImagePickerResponse): LocalPhoto[] {
  if (response.errorCode) {
    throw new Error(`Image picker failed with code ${response.errorCode}`);
  }
  return (response.assets ?? []).map(({uri, width = 0, height = 0}) => {
    if (!uri) {
      throw new Error('Image picker returned an asset without a uri');
    }
    return {uri, width, height};
  });
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    return readPhotos(
      await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
    );
  },
  async pickFromGallery(selectionLimit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
    });
    // Android's document picker, used where the photo picker is missing, ignores the limit.
    return readPhotos(response).slice(0, selectionLimit);
  },
};

export const photoResizer: PhotoResizer = {
  async resizePhoto(photo) {
    const rotationDegrees = 0;
    const outputDirectory = null;
    const keepsMetadata = false;
    const {uri, width, height} = await ImageResizer.createResizedImage(
      photo.uri,
      MAX_PHOTO_EDGE_PIXELS,
      MAX_PHOTO_EDGE_PIXELS,
      'JPEG',
      Math.round(JPEG_QUALITY * 100),
      rotationDegrees,
      outputDirectory,
      keepsMetadata,
      {mode: 'contain', onlyScaleDown: true},
    );
    return {uri, width, height};
  },
};
