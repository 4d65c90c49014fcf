import {useEffect, useMemo, useReducer, useState} from 'react';

import {
  toApiError,
  type ApiError,
  type PhotoResponse,
  type PhotoSize,
} from '../api';
import type {PhotoUpload} from '../services/photoUpload';
import {
  loadPhoto,
  shareBills,
  shareWorkbook,
  uploadExpensePhoto,
  type ExportFilters,
} from '../store/fileThunks';
import {useAppDispatch, useAppSelector} from './useStore';

interface PhotoResult {
  uri?: string;
  error?: ApiError;
}

/** Loads a server photo into the file cache. Both fields are undefined while it loads. */
export function usePhotoUri(
  photoId: string | null | undefined,
  size: PhotoSize,
): PhotoResult & {retry(): void} {
  const dispatch = useAppDispatch();
  const resumeCount = useAppSelector(state => state.connectivity.resumeCount);
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  const [result, setResult] = useState<PhotoResult & {requestKey: string}>();
  // A recycled list row must not show the photo of its previous item.
  const requestKey = `${photoId}/${size}/${retryCount}`;

  useEffect(() => {
    if (!photoId) {
      return;
    }
    let isCurrent = true;
    dispatch(loadPhoto(photoId, size)).then(
      uri => isCurrent && setResult({requestKey, uri}),
      error => isCurrent && setResult({requestKey, error: toApiError(error)}),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, photoId, size, requestKey, resumeCount]);

  const current = result?.requestKey === requestKey ? result : undefined;
  return {uri: current?.uri, error: current?.error, retry};
}

interface FileActions {
  shareWorkbook(filters: ExportFilters): Promise<void>;
  shareBills(filters: ExportFilters): Promise<void>;
  uploadPhoto(upload: PhotoUpload): Promise<PhotoResponse>;
}

export function useFileActions(): FileActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      shareWorkbook: filters => dispatch(shareWorkbook(filters)),
      shareBills: filters => dispatch(shareBills(filters)),
      uploadPhoto: upload => dispatch(uploadExpensePhoto(upload)),
    }),
    [dispatch],
  );
}
