import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, toApiError} from '../../api';
import {useFileActions, useIsOnline} from '../../hooks';
import type {ExportFilters} from '../../store/fileThunks';

/** A retry cannot succeed after these errors, so their own message names the limit. */
const LIMIT_ERROR_CODES = ['export_too_large', 'bills_too_large'];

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
  const [errorMessage, setErrorMessage] = useState<string>();

  async function runExport(shareFile: () => Promise<void>): Promise<void> {
    if (!isOnline) {
      setErrorMessage(t('export.offline'));
      return;
    }
    setErrorMessage(undefined);
    try {
      await shareFile();
    } catch (error) {
      const isPastLimit = LIMIT_ERROR_CODES.includes(toApiError(error).code);
      setErrorMessage(
        isPastLimit ? getErrorMessage(error) : t('export.failed'),
      );
    }
  }

  return {
    exportWorkbook: filters => runExport(() => shareWorkbook(filters)),
    exportBills: filters => runExport(() => shareBills(filters)),
    errorMessage,
    clearError: () => setErrorMessage(undefined),
  };
}
