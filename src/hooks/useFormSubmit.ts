import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';

import {applyFieldErrors, getErrorMessage, toApiError} from '../api';
import {useDiscardGuard, useToast} from '../components';
import {useSession} from './useSession';

interface FormSubmitOptions<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The form field for each server field name or error code that is shown inline. */
  errorFields: Record<string, Path<Values>>;
  /** Resolves to the success message, or to null if the user declined a confirmation. */
  save: (values: Values) => Promise<string | null>;
}

export interface FormSubmit {
  submit: () => Promise<void>;
  /** The error code of the last attempt, if it failed. */
  errorCode?: string;
  /** Describes a failure that belongs to no field. */
  errorMessage?: string;
  /** Turns the discard question off. */
  allowLeaving: () => void;
}

/** Saves a form and closes its screen. A failure keeps the screen and its input. */
export function useFormSubmit<Values extends FieldValues>({
  form,
  errorFields,
  save,
}: FormSubmitOptions<Values>): FormSubmit {
  const navigation = useNavigation();
  const planStatus = useSession().membership?.organization.plan_status;
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const [failure, setFailure] = useState<{code: string; message?: string}>();

  const submit = form.handleSubmit(async values => {
    setFailure(undefined);
    try {
      const successMessage = await save(values);
      if (successMessage === null) {
        return;
      }
      showToast(successMessage, 'success');
      allowLeaving();
      // The user may have left during a slow request.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      const {code} = toApiError(error);
      const isInline = applyFieldErrors(error, form.setError, errorFields);
      setFailure({
        code,
        message: isInline ? undefined : getErrorMessage(error),
      });
      // The navigator opens Subscribe itself when it first learns of the expiry.
      if (code === 'plan_expired' && planStatus === 'expired') {
        navigation.navigate('Subscribe');
      }
    }
  });

  return {
    submit,
    errorCode: failure?.code,
    errorMessage: failure?.message,
    allowLeaving,
  };
}
