import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EmployeeDashboardResponse} from '../../api';
import {BalanceCard, type Stat} from '../../components';
import {useBalanceAfterSync} from '../../hooks';
import {formatDateWithTemplate, formatMoney, parseApiAmount} from '../../utils';

export function CashSummaryCard({
  dashboard,
}: {
  dashboard: EmployeeDashboardResponse;
}): ReactElement {
  const {t} = useTranslation(['expense', 'reports']);
  const {navigate} = useNavigation();
  const balance = parseApiAmount(dashboard.balance);
  const balanceAfterSync = useBalanceAfterSync() ?? balance;
  const month = formatDateWithTemplate(dashboard.month_start, 'MMM');

  const stats: Stat[] = [
    {
      label: t('home.given', {month}),
      value: formatMoney(dashboard.month_assigned_total),
    },
    {
      label: t('home.spent', {month}),
      value: formatMoney(dashboard.month_expense_total),
    },
  ];
  if (balanceAfterSync !== balance) {
    stats.push({
      label: t('home.afterSync'),
      value: formatMoney(balanceAfterSync),
    });
  }

  return (
    <BalanceCard
      label={t('home.balance')}
      amount={balance}
      caption={
        balance < 0
          ? t('home.owed', {amount: formatMoney(-balance)})
          : undefined
      }
      stats={stats}
      action={{
        icon: 'file-document-outline',
        label: t('reports:statement.link'),
        onPress: () => navigate('Statement', {}),
      }}
    />
  );
}
