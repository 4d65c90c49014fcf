import {array, number, object, string} from 'yup';

import type {ExpenseFormParams} from '../navigation/types';
import type {KeyValueStorage} from '../platform/storage';
import {parseStoredJson} from './storedJson';

const STORAGE_KEY = 'interruptedForm';
const FORMAT_VERSION = 1;

/** An expense form that had unsaved input when the app left the foreground. */
interface InterruptedForm {
  memberId: string;
  params: ExpenseFormParams;
}

const formSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  form: object({
    memberId: string().required(),
    params: object({
      mode: string().required(),
      restoredInput: object({
        amount: string().defined(),
        photos: array(object({id: string().required()})).required(),
        date: string().required(),
        note: string().defined(),
      }).required(),
    }).required(),
  }).required(),
});

/** Removes and returns the stored form, if it belongs to `memberId`. */
export async function takeInterruptedForm(
  storage: KeyValueStorage,
  memberId: string,
): Promise<ExpenseFormParams | null> {
  const stored = parseStoredJson(
    await storage.getItem(STORAGE_KEY),
    formSchema,
  );
  if (stored?.form.memberId !== memberId) {
    return null;
  }
  await deleteInterruptedForm(storage);
  return stored.form.params as ExpenseFormParams;
}

export function saveInterruptedForm(
  storage: KeyValueStorage,
  form: InterruptedForm,
): Promise<void> {
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({version: FORMAT_VERSION, form}),
  );
}

export function deleteInterruptedForm(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
