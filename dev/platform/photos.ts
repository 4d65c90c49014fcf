import {
  JPEG_QUALITY,
  MAX_PHOTO_EDGE_PIXELS,
  type LocalPhoto,
  type PhotoLoader,
  type PhotoPicker,
  type PhotoResizer,
} from '../../src/platform/photos';
import {downloadToUri, readBlob} from './files';

function chooseImageFiles(selectionLimit: number): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = selectionLimit > 1;
    input.onchange = () =>
      resolve([...(input.files ?? [])].slice(0, selectionLimit));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function pickPhotos(selectionLimit: number): Promise<LocalPhoto[]> {
  const imageFiles = await chooseImageFiles(selectionLimit);
  // Only the resizer decodes, as on the phone, where an unreadable file has no size.
  return imageFiles.map(file => ({
    uri: URL.createObjectURL(file),
    width: 0,
    height: 0,
  }));
}

export const photoPicker: PhotoPicker = {
  takePhoto: () => pickPhotos(1),
  pickFromGallery: pickPhotos,
};

export const photoResizer: PhotoResizer = {
  async resizePhoto(photo) {
    const bitmap = await createImageBitmap(await readBlob(photo.uri));
    const longEdge = Math.max(bitmap.width, bitmap.height);
    const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / longEdge);
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    return {uri: URL.createObjectURL(jpeg), width, height};
  },
};

const cachedUris = new Map<string, string>();

export const photoLoader: PhotoLoader = {
  async loadPhoto(request) {
    const uri =
      cachedUris.get(request.fileName) ?? (await downloadToUri(request));
    cachedUris.set(request.fileName, uri);
    return uri;
  },
  async clearCache() {
    cachedUris.forEach(uri => URL.revokeObjectURL(uri));
    cachedUris.clear();
  },
};
