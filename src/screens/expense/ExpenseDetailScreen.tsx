import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetExpenseQuery, type ExpenseDetailResponse} from '../../api';
import {Banner, Button, QueryState, Screen} from '../../components';
import {
  BillPhotoPager,
  ExpenseFacts,
  ExpenseSkeleton,
} from '../../components/expense';
import {isExpenseEditable, useWithdrawExpense} from '../../components/timeline';
import {useLoadState} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatDate, formatMoney} from '../../utils';
import {ExpenseDetailActions} from './ExpenseDetailActions';
import {RejectionBanner} from './RejectionBanner';

function ExpenseNotices({
  expense,
  onOpenDuplicate,
}: {
  expense: ExpenseDetailResponse;
  onOpenDuplicate: (expenseId: string) => void;
}): ReactElement {
  const {t} = useTranslation(['expense', 'review']);
  const duplicate = expense.duplicates.at(0);
  return (
    <>
      <RejectionBanner expense={expense} />
      {expense.status === 'approved' && (
        <Banner tone="success" message={t('detail.approved')} />
      )}
      {expense.status === 'withdrawn' && (
        <Banner
          tone="neutral"
          message={t('detail.withdrawn', {amount: formatMoney(expense.amount)})}
        />
      )}
      {duplicate && (
        <Banner
          tone="warning"
          icon="content-copy"
          title={t('review:duplicate.flag')}
          message={t(`detail.duplicate.${duplicate.match}`, {
            amount: formatMoney(duplicate.amount),
            date: formatDate(duplicate.date),
          })}
          action={{
            label: t('home.view'),
            onPress: () => onOpenDuplicate(duplicate.id),
          }}
        />
      )}
    </>
  );
}

export function ExpenseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExpenseDetail'>): ReactElement {
  const {t} = useTranslation(['expense', 'review']);
  const query = useLoadState(useGetExpenseQuery(route.params));
  const withdrawExpense = useWithdrawExpense();

  return (
    <Screen
      onRefresh={query.refetch}
      footer={query.data && <ExpenseDetailActions expense={query.data} />}>
      <QueryState query={query} skeleton={<ExpenseSkeleton />}>
        {expense => (
          <>
            <ExpenseNotices
              expense={expense}
              onOpenDuplicate={expenseId =>
                navigation.push('ExpenseDetail', {expenseId})
              }
            />
            <BillPhotoPager photos={expense.photos} />
            <ExpenseFacts expense={expense} />
            {isExpenseEditable(expense.status) && (
              <Button
                variant="dangerTonal"
                icon="undo-variant"
                label={t('actions.withdraw')}
                onPress={() => withdrawExpense(expense)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
