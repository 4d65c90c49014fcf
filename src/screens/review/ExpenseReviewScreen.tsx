import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useGetExpenseQuery, type ExpenseDetailResponse} from '../../api';
import {
  Banner,
  Screen,
  ScreenPlaceholder,
  StaleDataBanner,
  Text,
  type LoadState,
} from '../../components';
import {
  BillPhotoPager,
  ExpenseChangeNotice,
  ExpenseFacts,
  ExpenseSkeleton,
} from '../../components/expense';
import {useLoadState} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {formatMemberName, translateRejectReason} from '../../utils';
import {DuplicateNotices} from './DuplicateNotices';
import {PendingActions} from './PendingActions';
import {ReopenAction} from './ReopenAction';
import {useExpenseReview} from './useExpenseReview';
import {usePreloadExpense} from './usePreloadExpense';
import {getNextExpenseId, useReviewQueue} from './useReviewQueue';

interface ReviewContentProps {
  query: LoadState<unknown>;
  fetched: ExpenseDetailResponse;
  nextExpenseId?: string;
}

function ReviewContent({
  query,
  fetched,
  nextExpenseId,
}: ReviewContentProps): ReactElement {
  const {t} = useTranslation(['review', 'errors']);
  const review = useExpenseReview(fetched);
  const {expense, errorMessage} = review;
  const {status, reject_reason, is_member_erased} = expense;
  const hasActions = status !== 'withdrawn' && !is_member_erased;

  const footer = hasActions && (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" message={errorMessage} />
      )}
      {status === 'pending' ? (
        <PendingActions review={review} nextExpenseId={nextExpenseId} />
      ) : (
        <ReopenAction review={review} />
      )}
    </>
  );

  return (
    <Screen footer={footer} scrollResetKey={expense.version}>
      <StaleDataBanner query={query} />
      <ExpenseChangeNotice previous={review.baseline} current={expense} />
      {is_member_erased && (
        <Banner tone="neutral" message={t('errors:codes.member_erased')} />
      )}
      {status === 'withdrawn' && (
        <Banner
          tone="neutral"
          message={t('decision.withdrawn', {
            name: formatMemberName(expense.member_name),
          })}
        />
      )}
      {status === 'rejected' && !!reject_reason && (
        <Banner
          tone="danger"
          title={t('decision.rejectReason')}
          message={translateRejectReason(reject_reason)}
        />
      )}
      <DuplicateNotices expense={expense} />
      <BillPhotoPager photos={expense.photos} />
      <ExpenseFacts expense={expense} />
    </Screen>
  );
}

function QueuePosition({label}: {label: string}): ReactElement {
  return (
    <Text color="onPrimary" maxFontSizeMultiplier={1.4} style={styles.position}>
      {label}
    </Text>
  );
}

export function ExpenseReviewScreen({
  navigation,
  route,
}: ScreenProps<'ExpenseReview'>): ReactElement {
  const {t} = useTranslation('review');
  const {expenseId} = route.params;
  const query = {
    ...useLoadState(useGetExpenseQuery({expenseId})),
    offlineMessage: t('offline'),
  };
  const {expenses, pendingCount} = useReviewQueue();
  const position = expenses.findIndex(({id}) => id === expenseId) + 1;
  const label = t('decision.position', {position, total: pendingCount});
  const nextExpenseId = getNextExpenseId(expenses, expenseId);
  usePreloadExpense(query.data && nextExpenseId);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => position > 0 && <QueuePosition label={label} />,
    });
  }, [navigation, position, label]);

  if (!query.data) {
    return <ScreenPlaceholder query={query} skeleton={<ExpenseSkeleton />} />;
  }
  return (
    <ReviewContent
      key={expenseId}
      query={query}
      fetched={query.data}
      nextExpenseId={nextExpenseId}
    />
  );
}

const styles = StyleSheet.create({
  position: {marginRight: spacing.md},
});
