import {mixed, object, string, type ObjectSchema} from 'yup';

import type {Category, ExpenseListItem} from '../../../api';
import type {DraftPhoto} from '../../../hooks';
import {i18n} from '../../../i18n';
import {
  createAmountRule,
  createDateRule,
  createTextRule,
  formatAmountInput,
  type CalendarDate,
} from '../../../utils';

export const MAX_PHOTO_COUNT = 3;

/** A photo without `uri` is one that the server already holds. */
export interface FormPhoto {
  id: string;
  uri?: string;
}

export interface ExpenseValues {
  amount: string;
  photos: FormPhoto[];
  category: Category;
  date: CalendarDate;
  siteId: string | null;
  note: string;
}

export type ExpenseFields = Pick<
  ExpenseListItem,
  'amount' | 'category' | 'date' | 'note' | 'site_id'
>;

export const expenseSchema: ObjectSchema<ExpenseValues> = object({
  amount: createAmountRule(),
  photos: mixed<FormPhoto[]>()
    .defined()
    .test(
      'required',
      () => i18n.t('expense:photos.required'),
      photos => photos.length > 0,
    ),
  category: string<Category>().required(() =>
    i18n.t('expense:form.categoryRequired'),
  ),
  date: createDateRule(),
  siteId: string().nullable().defined(),
  note: createTextRule(),
});

export function isLocalPhoto(photo: FormPhoto): photo is DraftPhoto {
  return photo.uri !== undefined;
}

export function convertToFormValues(
  {amount, category, date, note, site_id: siteId}: ExpenseFields,
  photos: FormPhoto[],
): ExpenseValues {
  return {
    amount: formatAmountInput(amount),
    photos,
    category,
    date,
    siteId,
    note,
  };
}
