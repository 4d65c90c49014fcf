import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useResendInviteMutation, type MemberResponse} from '../../../api';
import {Button} from '../../../components';
import {useMembership, useRunAction} from '../../../hooks';
import {usePlatform} from '../../../platform/PlatformContext';
import {NoticeCard} from './NoticeCard';

export function InviteCard({
  member: {id, name, email},
}: {
  member: MemberResponse;
}): ReactElement {
  const {t} = useTranslation('members');
  const {sharing} = usePlatform();
  const business = useMembership().organization.name;
  const runAction = useRunAction();
  const [resendInvite] = useResendInviteMutation();
  return (
    <NoticeCard
      icon="email-outline"
      tone="neutral"
      title={t('status.notJoined')}
      message={t('invite.message', {email})}>
      <Button
        variant="tonal"
        label={t('invite.resend')}
        onPress={() =>
          runAction(resendInvite({memberId: id}).unwrap(), t('invite.resent'))
        }
      />
      <Button
        variant="tonal"
        label={t('invite.share')}
        onPress={() =>
          runAction(
            sharing.shareText(t('invite.shareText', {name, business, email})),
          )
        }
      />
    </NoticeCard>
  );
}
