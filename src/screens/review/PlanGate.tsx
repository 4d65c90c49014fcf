import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '../../components';
import {useMembership} from '../../hooks';

/** Replaces the review actions in `children` with the way to Subscribe while the plan is expired. */
export function PlanGate({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const {plan_status, is_closing} = useMembership().organization;
  if (plan_status !== 'expired' || is_closing) {
    return children;
  }
  return (
    <>
      <Banner tone="warning" icon="lock-outline" message={t('planExpired')} />
      <Button
        label={t('subscribe')}
        onPress={() => navigation.navigate('Subscribe')}
      />
    </>
  );
}
