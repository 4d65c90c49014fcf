import type {FieldValues, Path, UseFormSetError} from 'react-hook-form';

import {i18n} from '../i18n';
import {errors} from '../i18n/en/errors';
import {toApiError} from './errors';

function hasKey<Messages extends object>(
  messages: Messages,
  key: PropertyKey,
): key is keyof Messages {
  return Object.keys(messages).includes(String(key));
}

function getFieldErrorMessage(code: string): string {
  return i18n.t(
    `errors:fields.${hasKey(errors.fields, code) ? code : 'unknown'}`,
  );
}

/** Puts any failure into the user's words. */
export function getErrorMessage(error: unknown): string {
  const {code, fieldErrors} = toApiError(error);
  const fieldCode = Object.values(fieldErrors).find(candidate =>
    hasKey(errors.fields, candidate),
  );
  if (fieldCode) {
    return getFieldErrorMessage(fieldCode);
  }
  return i18n.t(
    `errors:codes.${hasKey(errors.codes, code) ? code : 'unknown'}`,
  );
}

/**
 * Shows a failed request's errors beside their form fields, and returns whether
 * it showed any. The keys of `formFields` are the server's field names (`site_id`)
 * or error codes (`email_taken`).
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  formFields: Record<string, Path<Values>>,
): boolean {
  const {code, fieldErrors} = toApiError(error);
  const messages = Object.entries(fieldErrors)
    .map(([field, fieldCode]) => [field, getFieldErrorMessage(fieldCode)])
    .concat([[code, getErrorMessage(error)]])
    .filter(([key]) => hasKey(formFields, key));
  messages.forEach(([key, message], index) =>
    setError(formFields[key], {message}, {shouldFocus: index === 0}),
  );
  return messages.length > 0;
}

/** Shows a failure beside its fields, or else as the form's `errors.root`. */
export function showFormError<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  formFields: Record<string, Path<Values>>,
): void {
  if (!applyFieldErrors(error, setError, formFields)) {
    setError('root', {message: getErrorMessage(error)});
  }
}
