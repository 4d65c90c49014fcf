import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUpdateMembershipMutation} from '../../api';
import {SwitchRow} from '../../components';
import {useMembership, useRefresh, useRunAction} from '../../hooks';

export function EmailAlertsRow(): ReactElement {
  const {t} = useTranslation('settings');
  const membership = useMembership();
  const [updateMembership] = useUpdateMembershipMutation();
  const refresh = useRefresh();
  const runAction = useRunAction();
  const [pendingValue, setPendingValue] = useState<boolean>();

  async function saveValue(value: boolean): Promise<void> {
    if (pendingValue !== undefined) {
      return;
    }
    setPendingValue(value);
    const membershipUpdate = {email_alerts: value};
    if (await runAction(updateMembership({membershipUpdate}).unwrap())) {
      // The switch would flip back until the membership has been fetched again.
      await refresh();
    }
    setPendingValue(undefined);
  }

  return (
    <SwitchRow
      icon="email-outline"
      label={t('emailAlerts.title')}
      description={t('emailAlerts.description')}
      value={pendingValue ?? membership.email_alerts}
      onChange={saveValue}
    />
  );
}
