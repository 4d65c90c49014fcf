import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  applyFieldErrors,
  getErrorMessage,
  toApiError,
  useUpdateExpenseMutation,
  type ExpenseDetailResponse,
} from '../../../api';
import {useFileActions, type DraftPhoto} from '../../../hooks';
import {isLocalPhoto, type ExpenseValues, type FormPhoto} from './formValues';
import type {ExpenseFormState} from './useExpenseForm';

const PHOTO_REFUSAL_STATUSES: (number | null)[] = [413, 415, 422];
const CONFLICT_CODES = ['version_conflict', 'invalid_status'];

interface ExpenseUpdateOptions {
  form: ExpenseFormState;
  /** The expense as it was when the form opened. */
  initialExpense: ExpenseDetailResponse;
  fetchExpense: () => Promise<ExpenseDetailResponse | undefined>;
}

interface ExpenseUpdate {
  /** Resolves to whether the server accepted `values`. */
  updateExpense(values: ExpenseValues): Promise<boolean>;
  /** True from the update request on, unless it fails. */
  isUpdating: boolean;
  errorMessage: string | undefined;
}

/** Uploads the new photos, then saves the fields against the version that the user saw. */
export function useExpenseUpdate({
  form,
  initialExpense,
  fetchExpense,
}: ExpenseUpdateOptions): ExpenseUpdate {
  const {t} = useTranslation('expense');
  const {uploadPhoto} = useFileActions();
  const [putExpense, {isLoading, isSuccess}] = useUpdateExpenseMutation();
  const [version, setVersion] = useState(initialExpense.version);
  const [errorMessage, setErrorMessage] = useState<string>();
  const expenseId = initialExpense.id;

  function keepPhotos(predicate: (photo: FormPhoto) => boolean): void {
    const photos = form.getValues('photos').filter(predicate);
    form.setValue('photos', photos, {shouldDirty: true});
  }

  /** Resolves to false, after removing `photo` from the form, when the server refuses it. */
  async function uploadLocalPhoto({id, uri}: DraftPhoto): Promise<boolean> {
    try {
      await uploadPhoto({expenseId, photoId: id, jpegUri: uri});
      return true;
    } catch (error) {
      if (!PHOTO_REFUSAL_STATUSES.includes(toApiError(error).status)) {
        throw error;
      }
      keepPhotos(photo => photo.id !== id);
      form.setError('photos', {message: getErrorMessage(error)});
      return false;
    }
  }

  async function adoptCurrentVersion(): Promise<void> {
    const current = await fetchExpense();
    if (current) {
      setVersion(current.version);
      // An edit on another phone deletes the photos that it detached.
      keepPhotos(
        photo =>
          isLocalPhoto(photo) || current.photos.some(({id}) => id === photo.id),
      );
    }
  }

  async function showFailure(error: unknown): Promise<void> {
    if (CONFLICT_CODES.includes(toApiError(error).code)) {
      await adoptCurrentVersion();
      setErrorMessage(t('form.conflict'));
    } else if (
      !applyFieldErrors(error, form.setError, {
        amount: 'amount',
        date: 'date',
        note: 'note',
        site_id: 'siteId',
        photo_ids: 'photos',
      })
    ) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function updateExpense({
    photos,
    siteId,
    ...fields
  }: ExpenseValues): Promise<boolean> {
    setErrorMessage(undefined);
    try {
      for (const photo of photos.filter(isLocalPhoto)) {
        if (!(await uploadLocalPhoto(photo))) {
          return false;
        }
      }
      await putExpense({
        expenseId,
        expenseUpdate: {
          ...fields,
          site_id: siteId,
          photo_ids: photos.map(({id}) => id),
          version,
        },
      }).unwrap();
      return true;
    } catch (error) {
      await showFailure(error);
      return false;
    }
  }

  return {updateExpense, isUpdating: isLoading || isSuccess, errorMessage};
}
