import type {DownloadRequest} from './files';

/** A temporary image file, which the system may delete at any time. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Both methods resolve to an empty array when the user cancels. */
export interface PhotoPicker {
  takePhoto(): Promise<LocalPhoto[]>;
  pickFromGallery(selectionLimit: number): Promise<LocalPhoto[]>;
}

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const JPEG_QUALITY = 0.7;

export interface PhotoResizer {
  /** Returns an upright JPEG at `JPEG_QUALITY`, within `MAX_PHOTO_EDGE_PIXELS`. */
  resizePhoto(photo: LocalPhoto): Promise<LocalPhoto>;
}

/** Android's `Image` drops request headers, so server photos go through a bounded file cache. */
export interface PhotoLoader {
  /** Returns the cached URI of `fileName`. Rejects with `DownloadError` on an HTTP error. */
  loadPhoto(request: DownloadRequest): Promise<string>;
  clearCache(): Promise<void>;
}
