import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useDeclineCashRequestMutation,
  type CashRequestResponse,
  type MemberResponse,
} from '../../../api';
import {Button, useConfirm} from '../../../components';
import {usePlanGuard, useRunAction} from '../../../hooks';
import {
  formatMoney,
  formatRelativeDate,
  getCalendarDate,
  joinDetails,
} from '../../../utils';
import {NoticeCard} from './NoticeCard';

interface CashRequestCardProps {
  member: MemberResponse;
  request: CashRequestResponse;
}

export function CashRequestCard({
  member,
  request,
}: CashRequestCardProps): ReactElement {
  const {t} = useTranslation('members');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const requirePlan = usePlanGuard();
  const runAction = useRunAction();
  const [declineCashRequest] = useDeclineCashRequestMutation();
  const amount = formatMoney(request.amount);

  async function declineRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('request.declineTitle', {amount}),
      message: t('request.declineMessage', {name: member.name}),
      confirmLabel: t('request.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        declineCashRequest({cashRequestId: request.id}).unwrap(),
        t('request.declined'),
      );
    }
  }

  function openAssignCash(): void {
    navigation.navigate('AssignCash', {
      memberId: member.id,
      cashRequestId: request.id,
      amount: request.amount,
    });
  }

  return (
    <NoticeCard
      icon="hand-coin-outline"
      tone="warning"
      title={t('status.askedFor', {amount})}
      message={joinDetails(
        request.note,
        formatRelativeDate(getCalendarDate(request.created_at)),
      )}>
      {member.active && (
        <Button
          variant="tonal"
          label={t('request.give')}
          onPress={requirePlan(openAssignCash)}
        />
      )}
      <Button
        variant="dangerTonal"
        label={t('request.decline')}
        onPress={declineRequest}
      />
    </NoticeCard>
  );
}
