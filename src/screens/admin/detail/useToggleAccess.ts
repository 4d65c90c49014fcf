import {useTranslation} from 'react-i18next';

import {useUpdateMemberMutation, type MemberDetailResponse} from '../../../api';
import {useConfirm, type ConfirmOptions} from '../../../components';
import {useMembership, useRunAction} from '../../../hooks';
import {formatMoney, parseApiAmount} from '../../../utils';

/** Returns the function that deactivates an active member or reactivates an inactive one, after asking. */
export function useToggleAccess(
  member: MemberDetailResponse,
): () => Promise<void> {
  const {t} = useTranslation('members');
  const confirm = useConfirm();
  const runAction = useRunAction();
  const isSelf = useMembership().id === member.id;
  const [updateMember] = useUpdateMemberMutation();
  const {name} = member;

  function getDeactivationQuestion(): ConfirmOptions {
    const balance = parseApiAmount(member.balance);
    const paragraphs = [
      balance > 0 && t('access.holdsCash', {amount: formatMoney(balance)}),
      balance < 0 && t('access.isOwed', {amount: formatMoney(-balance)}),
      t(isSelf ? 'access.deactivateSelfMessage' : 'access.deactivateMessage'),
    ];
    return {
      title: t('access.deactivateTitle', {name}),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('access.deactivate'),
      isDestructive: true,
    };
  }

  function getReactivationQuestion(): ConfirmOptions {
    return {
      title: t('access.reactivateTitle', {name}),
      message: t(
        member.deletion_due_at
          ? 'access.cancelsDeletion'
          : 'access.reactivateMessage',
      ),
      confirmLabel: t('access.reactivate'),
    };
  }

  return async () => {
    const active = !member.active;
    if (
      await confirm(
        active ? getReactivationQuestion() : getDeactivationQuestion(),
      )
    ) {
      await runAction(
        updateMember({memberId: member.id, memberUpdate: {active}}).unwrap(),
        t(active ? 'access.reactivated' : 'access.deactivated', {name}),
      );
    }
  };
}
