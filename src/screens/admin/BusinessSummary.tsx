import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {AdminDashboardResponse} from '../../api';
import {
  BalanceCard,
  IconAvatar,
  ListRow,
  RowGroup,
  type Stat,
} from '../../components';
import {useMembership} from '../../hooks';
import {
  formatDate,
  formatMoney,
  joinDetails,
  parseApiAmount,
} from '../../utils';

/** The total cash out, and the way into the review queue. */
export function BusinessSummary({
  dashboard,
}: {
  dashboard: AdminDashboardResponse;
}): ReactElement {
  const {t} = useTranslation(['members', 'plan']);
  const navigation = useNavigation();
  const {plan_status, trial_days_remaining} = useMembership().organization;

  const planStat: Stat =
    plan_status === 'trial'
      ? {
          label: t('home.trial'),
          value: t('plan:trial.daysLeft', {count: trial_days_remaining}),
        }
      : {label: t('home.plan'), value: t(`home.planStatus.${plan_status}`)};
  // When nothing is owed, "With staff" would only repeat the total.
  const cashStats: Stat[] =
    parseApiAmount(dashboard.owed_total) === 0
      ? [{label: t('home.toReview'), value: String(dashboard.pending_count)}]
      : [
          {
            label: t('home.withStaff'),
            value: formatMoney(dashboard.held_total),
          },
          {
            label: t('home.owedToStaff'),
            value: formatMoney(dashboard.owed_total),
          },
        ];

  return (
    <>
      <BalanceCard
        label={t('home.totalCashOut')}
        amount={dashboard.total_cash_out}
        stats={[...cashStats, planStat]}
      />
      {dashboard.pending_count > 0 && (
        <RowGroup>
          <ListRow
            title={t('home.review', {count: dashboard.pending_count})}
            subtitle={joinDetails(
              formatMoney(dashboard.pending_total),
              dashboard.oldest_pending_date &&
                t('home.oldestPending', {
                  date: formatDate(dashboard.oldest_pending_date),
                }),
            )}
            leading={<IconAvatar icon="clock-outline" tone="warning" />}
            hasChevron
            onPress={() => navigation.navigate('Tabs', {screen: 'ReviewQueue'})}
          />
        </RowGroup>
      )}
    </>
  );
}
