import {useState} from 'react';

import {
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
  updateExpense(values: ExpenseValues): Promise<void>;
  /** True from the update request on, unless it fails. */
  isUpdating: boolean;
}

/** Uploads the new photos, then saves the fields against the version that the user saw. */
export function useExpenseUpdate({
  form,
  initialExpense,
  fetchExpense,
}: ExpenseUpdateOptions): ExpenseUpdate {
  const {uploadPhoto} = useFileActions();
  const [putExpense, {isLoading, isSuccess}] = useUpdateExpenseMutation();
  const [version, setVersion] = useState(initialExpense.version);
  const expenseId = initialExpense.id;

  function keepPhotos(predicate: (photo: FormPhoto) => boolean): void {
    const photos = form.getValues('photos').filter(predicate);
    form.setValue('photos', photos, {shouldDirty: true});
  }

  async function uploadLocalPhoto({id, uri}: DraftPhoto): Promise<void> {
    try {
      await uploadPhoto({expenseId, photoId: id, jpegUri: uri});
    } catch (error) {
      if (PHOTO_REFUSAL_STATUSES.includes(toApiError(error).status)) {
        keepPhotos(photo => photo.id !== id);
      }
      throw error;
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

  async function updateExpense({
    photos,
    siteId,
    ...fields
  }: ExpenseValues): Promise<void> {
    try {
      for (const photo of photos.filter(isLocalPhoto)) {
        await uploadLocalPhoto(photo);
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
    } catch (error) {
      if (CONFLICT_CODES.includes(toApiError(error).code)) {
        await adoptCurrentVersion();
      }
      throw error;
    }
  }

  return {updateExpense, isUpdating: isLoading || isSuccess};
}
