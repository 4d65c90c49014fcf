import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExpenseListItem} from '../../api';
import {
  formatMemberName,
  joinDetails,
  translateRejectReason,
} from '../../utils';
import {
  Amount,
  CategoryIcon,
  ListRow,
  StatusBadge,
  SwipeableRow,
  type ListRowProps,
  type SwipeAction,
} from '..';
import {isCountedAsSpent, isExpenseEditable} from './expenseStatus';
import {useIsEmployee} from './useIsEmployee';
import {useWithdrawExpense} from './useWithdrawExpense';

interface ExpenseRowProps {
  expense: ExpenseListItem;
  showMemberName?: boolean;
}

function OwnExpenseRow({
  expense,
  ...rowProps
}: ListRowProps & {expense: ExpenseListItem}): ReactElement {
  const {t} = useTranslation(['expense', 'common']);
  const {navigate} = useNavigation();
  const withdrawExpense = useWithdrawExpense();
  const expenseId = expense.id;

  const actions: SwipeAction[] = [
    {
      label: t('actions.repeat'),
      icon: 'repeat',
      tone: 'neutral',
      onPress: () => navigate('ExpenseForm', {mode: 'repeat', expenseId}),
    },
  ];
  if (isExpenseEditable(expense.status)) {
    actions.push(
      {
        label: t('common:actions.edit'),
        icon: 'pencil-outline',
        tone: 'primary',
        onPress: () => navigate('ExpenseForm', {mode: 'edit', expenseId}),
      },
      {
        label: t('actions.withdraw'),
        icon: 'undo-variant',
        tone: 'danger',
        onPress: () => withdrawExpense(expense),
      },
    );
  }

  return (
    <SwipeableRow
      {...rowProps}
      recordId={expenseId}
      actions={actions}
      onPress={() => navigate('ExpenseDetail', {expenseId})}
    />
  );
}

/** Opens the review screen for an admin. An employee gets the detail screen and swipe actions. */
export const ExpenseRow = memo(function ExpenseRowContent({
  expense,
  showMemberName,
}: ExpenseRowProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const isEmployee = useIsEmployee();
  const {id, amount, category, note, status} = expense;
  const categoryName = t(`category.${category}`);
  const rejectReason =
    status === 'rejected' && translateRejectReason(expense.reject_reason ?? '');
  // A third detail would wrap the subtitle.
  const siteName = !(showMemberName && note) && expense.site_name;

  const rowProps: ListRowProps = {
    testID: 'expense-row',
    title: note || categoryName,
    subtitle: joinDetails(
      showMemberName && formatMemberName(expense.member_name),
      rejectReason || joinDetails(!!note && categoryName, siteName),
    ),
    leading: <CategoryIcon category={category} />,
    trailing: (
      <>
        <Amount
          value={amount}
          color={isCountedAsSpent(status) ? 'text' : 'textSecondary'}
        />
        <StatusBadge status={status} />
      </>
    ),
  };

  return isEmployee ? (
    <OwnExpenseRow {...rowProps} expense={expense} />
  ) : (
    <ListRow
      {...rowProps}
      onPress={() => navigate('ExpenseReview', {expenseId: id})}
    />
  );
});
