import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage, useUpdateMembershipMutation} from '../../api';
import {SwitchRow, useToast} from '../../components';
import {useMembership, useRefresh} from '../../hooks';

export function EmailAlertsRow(): ReactElement {
  const {t} = useTranslation('settings');
  const membership = useMembership();
  const [updateMembership] = useUpdateMembershipMutation();
  const refresh = useRefresh();
  const showToast = useToast();
  const [pendingValue, setPendingValue] = useState<boolean>();

  async function saveValue(value: boolean): Promise<void> {
    if (pendingValue !== undefined) {
      return;
    }
    setPendingValue(value);
    try {
      await updateMembership({
        membershipUpdate: {email_alerts: value},
      }).unwrap();
      // The switch would flip back until the membership has been fetched again.
      await refresh();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      setPendingValue(undefined);
    }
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
