import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import {
  formatDueDate,
  getRequestScope,
  useOpenDeletionRequest,
} from './deletionRequest';

export function DeletionBanner(): ReactElement | null {
  const {t} = useTranslation('deletion');
  const navigation = useNavigation();
  const request = useOpenDeletionRequest();
  return (
    request && (
      <Banner
        tone="warning"
        message={t(`${getRequestScope(request)}.due`, {
          date: formatDueDate(request),
        })}
        action={{
          label: t('view'),
          onPress: () => navigation.navigate('DataDeletion'),
        }}
      />
    )
  );
}
