import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MembershipResponse} from '../../api';
import {Banner, EmptyState, Screen} from '../../components';
import {useMembership, useRefresh, useUnsentDraftCount} from '../../hooks';
import {BusinessSwitcherRow} from '../../navigation/BusinessSwitcher';
import {AccountRows} from '../settings/AccountRows';
import {formatDueDate} from '../settings/deletionRequest';
import {CheckAccessButton} from './CheckAccessButton';

const REASON_ICONS = {
  deactivated: 'account-lock-outline',
  deletion: 'delete-clock-outline',
  closing: 'store-off-outline',
} as const;

function getReason(membership: MembershipResponse): keyof typeof REASON_ICONS {
  if (membership.deletion_request) {
    return 'deletion';
  }
  return membership.organization.is_closing ? 'closing' : 'deactivated';
}

export function AccessEndedScreen(): ReactElement {
  const {t} = useTranslation('auth');
  const membership = useMembership();
  const draftCount = useUnsentDraftCount();
  const refresh = useRefresh();
  const reason = getReason(membership);
  const request = membership.deletion_request;
  return (
    <Screen onRefresh={refresh}>
      <EmptyState
        tone="neutral"
        icon={REASON_ICONS[reason]}
        title={t(`access.${reason}.title`)}
        message={t(`access.${reason}.message`, {
          business: membership.organization.name,
          date: request && formatDueDate(request),
        })}
      />
      {draftCount > 0 && (
        <Banner
          tone="warning"
          message={t('access.unsentDrafts', {count: draftCount})}
        />
      )}
      <CheckAccessButton unchangedMessage={t('access.unchanged')} />
      <BusinessSwitcherRow />
      <AccountRows />
    </Screen>
  );
}
