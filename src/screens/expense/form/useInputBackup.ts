import {useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {AppState, type AppStateStatus} from 'react-native';

import {useMembership} from '../../../hooks';
import type {ScreenProps} from '../../../navigation/types';
import {usePlatform} from '../../../platform/PlatformContext';
import {reportIfRejected} from '../../../services/errorReporting';
import {
  deleteInterruptedForm,
  saveInterruptedForm,
} from '../../../services/interruptedFormStorage';
import type {ExpenseValues} from './formValues';

/**
 * Keeps unsaved input in storage while the app is in the background, and applies
 * the route's `restoredInput`. Android may end the app to free memory for the
 * camera, and iOS ends it when a permission changes in Settings.
 */
export function useInputBackup(form: UseFormReturn<ExpenseValues>): void {
  const {params} = useRoute<ScreenProps<'ExpenseForm'>['route']>();
  const {keyValueStorage, crashReporter} = usePlatform();
  const memberId = useMembership().id;
  const {isDirty, isSubmitting} = form.formState;
  const {restoredInput} = params;

  useEffect(() => {
    if (restoredInput) {
      form.reset(restoredInput, {keepDefaultValues: true});
    }
  }, [form, restoredInput]);

  const updateBackup = useEffectEvent((appState: AppStateStatus) => {
    // Restoring input that has meanwhile been saved would record the expense twice.
    const shouldSave = appState !== 'active' && isDirty && !isSubmitting;
    const backup = {
      memberId,
      params: {...params, restoredInput: form.getValues()},
    };
    reportIfRejected(
      crashReporter,
      shouldSave
        ? saveInterruptedForm(keyValueStorage, backup)
        : deleteInterruptedForm(keyValueStorage),
    );
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', updateBackup);
    return () => subscription.remove();
  }, []);
}
