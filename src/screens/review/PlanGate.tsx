import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '../../components';
import {useIsSubscriptionRequired} from '../../hooks';

/** Replaces the review actions in `children` with the way to Subscribe while the plan is expired. */
export function PlanGate({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation(['review', 'plan']);
  const navigation = useNavigation();
  const isSubscriptionRequired = useIsSubscriptionRequired();
  if (!isSubscriptionRequired) {
    return children;
  }
  return (
    <>
      <Banner tone="warning" icon="lock-outline" message={t('planExpired')} />
      <Button
        label={t('plan:subscribe')}
        onPress={() => navigation.navigate('Subscribe')}
      />
    </>
  );
}
