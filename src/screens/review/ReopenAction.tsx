import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, useConfirm, useToast} from '../../components';
import {useIsOnline} from '../../hooks';
import {formatMoney} from '../../utils';
import {PlanGate} from './PlanGate';
import type {ExpenseReview} from './useExpenseReview';

export function ReopenAction({review}: {review: ExpenseReview}): ReactElement {
  const {t} = useTranslation('review');
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {status, member_name, amount} = review.expense;

  async function reopen(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('decision.reopenTitle'),
      message: t(
        status === 'approved'
          ? 'decision.reopenApproved'
          : 'decision.reopenRejected',
        {name: member_name, amount: formatMoney(amount)},
      ),
      confirmLabel: t('decision.reopen'),
    });
    if (isConfirmed && (await review.reopen())) {
      showToast(t('decision.reopened'), 'success');
    }
  }

  return (
    <PlanGate>
      <Button
        variant="outline"
        icon="lock-open-variant-outline"
        label={t('decision.reopen')}
        disabled={!isOnline}
        onPress={reopen}
      />
    </PlanGate>
  );
}
