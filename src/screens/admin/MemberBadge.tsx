import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MemberResponse} from '../../api';
import {Badge} from '../../components';

/** The one status of `member` that most needs the admin's attention. */
export function MemberBadge({
  member,
}: {
  member: MemberResponse;
}): ReactElement | null {
  const {t} = useTranslation('members');
  if (member.is_erased) {
    return null;
  }
  if (!member.active) {
    return (
      <Badge
        tone="neutral"
        icon="account-off-outline"
        label={t('status.deactivated')}
      />
    );
  }
  if (member.is_low_balance) {
    return <Badge tone="danger" icon="arrow-down" label={t('status.low')} />;
  }
  if (!member.has_joined) {
    return (
      <Badge
        tone="neutral"
        icon="email-outline"
        label={t('status.notJoined')}
      />
    );
  }
  return null;
}
