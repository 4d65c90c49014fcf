import {
  LocalError,
  toApiError,
  type ExportWorkbookApiArg,
  type PhotoResponse,
  type PhotoSize,
} from '../api';
import {uploadPhoto, type PhotoUpload} from '../services/photoUpload';
import type {AppThunk} from './rootReducer';

export type ExportFilters = ExportWorkbookApiArg;

const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Resolves to the URI of the photo's cached file. */
export function loadPhoto(
  photoId: string,
  size: PhotoSize,
): AppThunk<Promise<string>> {
  return (_dispatch, _getState, {platform, apiClient}) =>
    apiClient.download(
      {
        url: `/photos/${photoId}`,
        params: {size},
        fileName: `${photoId}-${size}.jpg`,
      },
      request => platform.photoLoader.loadPhoto(request),
    );
}

/** Uploads a photo for an edit of a submitted expense. */
export function uploadExpensePhoto(
  upload: PhotoUpload,
): AppThunk<Promise<PhotoResponse>> {
  return (_dispatch, _getState, {platform, apiClient}) =>
    uploadPhoto(apiClient, platform.files, upload);
}

/** Downloads the report's workbook and opens the share sheet. */
export function shareWorkbook(filters: ExportFilters): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {platform, apiClient}) => {
    const fileName = `Rokad-expenses-${filters.from}-to-${filters.to}.xlsx`;
    const content = await apiClient.request<ArrayBuffer>({
      url: '/reports/export',
      params: filters,
      responseType: 'arraybuffer',
    });
    const uri = await platform.files.saveExport(fileName, content);
    await platform.sharing.shareFile({
      uri,
      fileName,
      mimeType: WORKBOOK_MIME_TYPE,
    });
  };
}

/** Streams the report's bill photos to a ZIP file and opens the share sheet. */
export function shareBills(filters: ExportFilters): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {platform, apiClient}) => {
    const fileName = `Rokad-bills-${filters.from}-to-${filters.to}.zip`;
    const uri = await apiClient
      .download({url: '/reports/bills', params: filters, fileName}, request =>
        platform.files.downloadExport(request),
      )
      .catch(error => {
        // A download reports only the HTTP status, not the server's code.
        const isTooLarge = toApiError(error).status === 413;
        throw isTooLarge ? new LocalError('bills_too_large') : error;
      });
    await platform.sharing.shareFile({
      uri,
      fileName,
      mimeType: 'application/zip',
    });
  };
}
