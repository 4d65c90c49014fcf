import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {EmployeeDashboardResponse} from '../../api';
import {
  Banner,
  IconAvatar,
  ListRow,
  RowGroup,
  SettingsRow,
  type Action,
} from '../../components';
import {formatMoney, parseApiAmount} from '../../utils';

/** The low-balance warning, and either the open cash request or the way to make one. */
export function CashActions({
  dashboard,
}: {
  dashboard: EmployeeDashboardResponse;
}): ReactElement {
  const {t} = useTranslation(['expense', 'cash']);
  const {navigate} = useNavigation();
  const {is_low_balance: isLowBalance, open_cash_request: request} = dashboard;
  const balance = parseApiAmount(dashboard.balance);
  // The balance card explains a negative balance, so the banner would add only its action.
  const hasWarning = isLowBalance && !(request && balance < 0);
  const requestAction: Action = {
    label: t('cash:request.action'),
    onPress: () => navigate('RequestCash'),
  };

  return (
    <>
      {hasWarning && (
        <Banner
          tone="danger"
          message={t(balance > 0 ? 'home.lowBalance' : 'home.noBalance')}
          action={request ? undefined : requestAction}
        />
      )}
      {request && (
        <RowGroup>
          <ListRow
            title={t('cash:request.sent', {
              amount: formatMoney(request.amount),
            })}
            subtitle={t('cash:request.waiting')}
            leading={<IconAvatar icon="hand-coin-outline" tone="warning" />}
            hasChevron
            onPress={requestAction.onPress}
          />
        </RowGroup>
      )}
      {!isLowBalance && !request && (
        <RowGroup>
          <SettingsRow {...requestAction} icon="hand-coin-outline" />
        </RowGroup>
      )}
    </>
  );
}
