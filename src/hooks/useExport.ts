import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, toApiError, type ApiError} from '../api';
import type {ExportFilters} from '../store/fileThunks';
import {useFileActions} from './useFiles';
import {useIsOnline} from './useSession';

/** A retry cannot succeed after these errors, so their own message names the limit. */
const LIMIT_ERROR_CODES = ['export_too_large', 'bills_too_large'];

type Failure = 'offline' | ApiError;

interface Export {
  /** Never rejects. A `Button` shows progress while the promise is pending. */
  exportWorkbook(filters: ExportFilters): Promise<void>;
  exportBills(filters: ExportFilters): Promise<void>;
  /** Why the last attempt failed. */
  errorMessage: string | undefined;
  clearError(): void;
}

export function useExport(): Export {
  const {t} = useTranslation('reports');
  const isOnline = useIsOnline();
  const {shareWorkbook, shareBills} = useFileActions();
  const [failure, setFailure] = useState<Failure>();

  async function runExport(shareFile: () => Promise<void>): Promise<void> {
    if (!isOnline) {
      setFailure('offline');
      return;
    }
    setFailure(undefined);
    await shareFile().catch(error => setFailure(toApiError(error)));
  }

  function describeFailure(cause: Failure): string | undefined {
    if (cause === 'offline') {
      return isOnline ? undefined : t('export.offline');
    }
    return LIMIT_ERROR_CODES.includes(cause.code)
      ? getErrorMessage(cause)
      : t('export.failed');
  }

  return {
    exportWorkbook: filters => runExport(() => shareWorkbook(filters)),
    exportBills: filters => runExport(() => shareBills(filters)),
    errorMessage: failure && describeFailure(failure),
    clearError: () => setFailure(undefined),
  };
}
