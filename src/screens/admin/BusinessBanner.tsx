import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import {useMembership} from '../../hooks';

/** Explains why changes are refused: the business is closing, or its plan has expired. */
export function BusinessBanner(): ReactElement | null {
  const {t} = useTranslation(['members', 'plan']);
  const navigation = useNavigation();
  const {organization} = useMembership();
  if (organization.is_closing) {
    return (
      <Banner
        tone="danger"
        title={t('home.closingTitle')}
        message={t('home.closingMessage')}
        action={{
          label: t('home.closingDetails'),
          onPress: () => navigation.navigate('DataDeletion'),
        }}
      />
    );
  }
  if (organization.plan_status === 'expired') {
    return (
      <Banner
        tone="warning"
        title={t('plan:expired.planTitle')}
        message={t('home.expiredMessage')}
        action={{
          label: t('plan:subscribe'),
          onPress: () => navigation.navigate('Subscribe'),
        }}
      />
    );
  }
  return null;
}
