import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {v4 as generateUuid} from 'uuid';

import {useSingleFlight} from '../../../components';
import type {LocalPhoto} from '../../../platform/photos';
import {usePlatform} from '../../../platform/PlatformContext';
import {MAX_PHOTO_COUNT, type FormPhoto} from './formValues';
import type {ExpenseFormState} from './useExpenseForm';

export interface PhotoCapture {
  takePhoto(): Promise<void>;
  pickFromGallery(): Promise<void>;
  removePhoto(photoId: string): void;
  /** Photos that were picked and are still being resized. */
  resizingCount: number;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
}

/** Adds resized photos from the camera or the gallery to the `photos` field of `form`. */
export function usePhotoCapture(form: ExpenseFormState): PhotoCapture {
  const {t} = useTranslation('expense');
  const {permissions, photoPicker, photoResizer} = usePlatform();
  const [resizingCount, setResizingCount] = useState(0);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function setPhotos(photos: FormPhoto[]): void {
    form.setValue('photos', photos, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  async function addPhotos(pickedPhotos: LocalPhoto[]): Promise<void> {
    // Some Android galleries ignore the selection limit.
    const photos = pickedPhotos.slice(0, getFreeSlotCount());
    setResizingCount(photos.length);
    // One at a time: each decoded camera photo takes tens of megabytes.
    for (const photo of photos) {
      try {
        const {uri} = await photoResizer.resizePhoto(photo);
        setPhotos([...form.getValues('photos'), {id: generateUuid(), uri}]);
        setIsCameraDenied(false);
      } catch {
        setErrorMessage(t('photos.unreadable'));
      }
      setResizingCount(count => count - 1);
    }
  }

  function getFreeSlotCount(): number {
    return MAX_PHOTO_COUNT - form.getValues('photos').length;
  }

  async function openCamera(): Promise<LocalPhoto[]> {
    const isGranted = await permissions.requestCamera();
    setIsCameraDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto() : [];
  }

  async function capturePhotos(
    openPicker: () => Promise<LocalPhoto[]>,
    failureMessage: string,
  ): Promise<void> {
    Keyboard.dismiss();
    setErrorMessage(undefined);
    try {
      await addPhotos(await openPicker());
    } catch {
      setErrorMessage(failureMessage);
    }
  }

  const camera = useSingleFlight(() =>
    capturePhotos(openCamera, t('photos.cameraFailed')),
  );
  const gallery = useSingleFlight(() =>
    capturePhotos(
      () => photoPicker.pickFromGallery(getFreeSlotCount()),
      t('photos.galleryFailed'),
    ),
  );

  return {
    takePhoto: camera.run,
    pickFromGallery: gallery.run,
    removePhoto: photoId =>
      setPhotos(form.getValues('photos').filter(({id}) => id !== photoId)),
    resizingCount,
    isCameraDenied,
    errorMessage,
  };
}
