import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  useDiscardGuard,
  useIsLargeText,
  useToast,
} from '../../components';
import {useIsOnline} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils';
import {DecisionButtons} from './DecisionButtons';
import {PlanGate} from './PlanGate';
import {RejectSheet} from './RejectSheet';
import type {ExpenseReview} from './useExpenseReview';
import {useRejectForm} from './useRejectForm';

interface PendingActionsProps {
  review: ExpenseReview;
  nextExpenseId?: string;
}

export function PendingActions({
  review,
  nextExpenseId,
}: PendingActionsProps): ReactElement {
  const {t} = useTranslation('review');
  const navigation =
    useNavigation<ScreenProps<'ExpenseReview'>['navigation']>();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const rejectForm = useRejectForm();
  const allowLeaving = useDiscardGuard(rejectForm.formState.isDirty);
  const [isRejecting, setIsRejecting] = useState(false);
  const amount = formatMoney(review.expense.amount);
  // Large text or a notice above the photo can push the amount out of view.
  const shouldRepeatAmount =
    useIsLargeText() || review.expense.duplicates.length > 0;

  function returnToQueue(): void {
    allowLeaving();
    navigation.popTo('Tabs', {screen: 'ReviewQueue'});
  }

  function openNextExpense(): void {
    navigation.setParams({expenseId: nextExpenseId});
  }

  function finishReview(message: string, navigate: () => void): void {
    showToast(message, 'success');
    // The admin may have left this screen while the request was pending.
    if (navigation.isFocused()) {
      navigate();
    }
  }

  async function approve(navigate: () => void): Promise<void> {
    if (await review.approve()) {
      finishReview(t('decision.approved', {amount}), navigate);
    }
  }

  async function reject(reason: string): Promise<void> {
    if (await review.reject(reason)) {
      setIsRejecting(false);
      finishReview(t('decision.rejected', {amount}), returnToQueue);
    }
  }

  if (review.hasUnseenChange) {
    return (
      <Button
        variant="outline"
        label={t('decision.acknowledge', {amount})}
        onPress={() => {
          setIsRejecting(false);
          review.acknowledgeChange();
        }}
      />
    );
  }
  return (
    <PlanGate>
      <DecisionButtons
        amount={shouldRepeatAmount ? amount : undefined}
        disabled={!isOnline || review.isSaving}
        onReject={() => setIsRejecting(true)}
        onApprove={() => approve(returnToQueue)}
        onApproveAndNext={
          nextExpenseId === undefined
            ? undefined
            : () => approve(openNextExpense)
        }
      />
      <RejectSheet
        isVisible={isRejecting}
        onClose={() => setIsRejecting(false)}
        review={review}
        form={rejectForm}
        onReject={reject}
      />
    </PlanGate>
  );
}
