import {useTranslation} from 'react-i18next';

import {useMembership} from '../../hooks';
import {formatFullDate, getCalendarDate} from '../../utils';

interface PlanSummary {
  title: string;
  detail: string | undefined;
}

export function usePlanSummary(): PlanSummary {
  const {t} = useTranslation('plan');
  const {role, organization} = useMembership();
  const expiresAt = organization.subscription_expires_at;
  switch (organization.plan_status) {
    case 'trial':
      return {
        title: t('trial.title'),
        detail: t('trial.daysLeft', {count: organization.trial_days_remaining}),
      };
    case 'active':
      return {
        title: t('active.title'),
        detail: expiresAt
          ? t('active.until', {
              date: formatFullDate(getCalendarDate(expiresAt)),
            })
          : undefined,
      };
    case 'expired':
      return {
        title: t(expiresAt ? 'expired.planTitle' : 'expired.trialTitle'),
        detail: t(`expired.${role}`),
      };
  }
}
