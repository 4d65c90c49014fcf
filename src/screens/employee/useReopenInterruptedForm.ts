import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '../../components';
import {useMembership} from '../../hooks';
import type {ExpenseFormParams} from '../../navigation/types';
import {usePlatform} from '../../platform/PlatformContext';
import {reportIfRejected} from '../../services/errorReporting';
import {takeInterruptedForm} from '../../services/interruptedFormStorage';

/** Opens the expense form again if the system ended the app while it had unsaved input. */
export function useReopenInterruptedForm(): void {
  const {t} = useTranslation('expense');
  const navigation = useNavigation();
  const showToast = useToast();
  const {keyValueStorage, crashReporter} = usePlatform();
  const memberId = useMembership().id;

  const openForm = useEffectEvent((params: ExpenseFormParams) => {
    navigation.navigate('ExpenseForm', params);
    showToast(t('form.restored'), 'error');
  });

  useEffect(() => {
    reportIfRejected(
      crashReporter,
      takeInterruptedForm(keyValueStorage, memberId),
    ).then(params => params && openForm(params));
  }, [crashReporter, keyValueStorage, memberId]);
}
