import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetExpenseQuery, type ExpenseDetailResponse} from '../../../api';
import {
  CardSkeleton,
  OfflineBanner,
  ScreenPlaceholder,
} from '../../../components';
import {ExpenseChangeNotice} from '../../../components/expense';
import {
  isCountedAsSpent,
  isExpenseEditable,
} from '../../../components/timeline';
import {useBalanceAfterSync, useIsOnline, useLoadState} from '../../../hooks';
import {parseApiAmount} from '../../../utils';
import {RejectionBanner} from '../RejectionBanner';
import {ExpenseForm} from './ExpenseForm';
import {convertToFormValues, type ExpenseValues} from './formValues';
import {useExpenseForm} from './useExpenseForm';
import {useExpenseUpdate} from './useExpenseUpdate';
import {useFirstDefined} from './useFirstDefined';

interface LoadedExpenseFormProps {
  initialExpense: ExpenseDetailResponse;
  currentExpense: ExpenseDetailResponse;
  fetchExpense: () => Promise<ExpenseDetailResponse | undefined>;
}

function LoadedExpenseForm({
  initialExpense,
  currentExpense,
  fetchExpense,
}: LoadedExpenseFormProps): ReactElement {
  const {t} = useTranslation('expense');
  const isOnline = useIsOnline();
  const balance = useBalanceAfterSync();
  const form = useExpenseForm(
    convertToFormValues(
      initialExpense,
      initialExpense.photos.map(({id}) => ({id})),
    ),
  );
  const {updateExpense, isUpdating} = useExpenseUpdate({
    form,
    initialExpense,
    fetchExpense,
  });
  const {status, amount} = currentExpense;
  const isRejected = status === 'rejected';

  async function saveExpense(values: ExpenseValues): Promise<string> {
    await updateExpense(values);
    return t(isRejected ? 'form.resubmitted' : 'form.updated');
  }

  return (
    <ExpenseForm
      form={form}
      onSave={saveExpense}
      balance={balance}
      countedAmount={isCountedAsSpent(status) ? parseApiAmount(amount) : 0}
      initialSiteName={initialExpense.site_name}
      submitLabel={t(isRejected ? 'form.resubmit' : 'form.saveChanges')}
      isSubmitDisabled={!isOnline || !isExpenseEditable(status)}
      lockMessage={
        status === 'approved' || status === 'withdrawn'
          ? t(`form.${status}`)
          : undefined
      }
      notice={
        <>
          {!isOnline && <OfflineBanner message={t('form.offline')} />}
          {!isUpdating && (
            <ExpenseChangeNotice
              previous={initialExpense}
              current={currentExpense}
            />
          )}
          <RejectionBanner expense={currentExpense} />
        </>
      }
    />
  );
}

/** Edits a submitted expense on the server, so it needs a connection. */
export function EditExpenseForm({
  expenseId,
}: {
  expenseId: string;
}): ReactElement {
  const result = useGetExpenseQuery({expenseId});
  const query = useLoadState(result);
  const initialExpense = useFirstDefined(query.data);

  return initialExpense ? (
    <LoadedExpenseForm
      initialExpense={initialExpense}
      currentExpense={query.data ?? initialExpense}
      fetchExpense={async () => (await result.refetch()).data}
    />
  ) : (
    <ScreenPlaceholder query={query} skeleton={<CardSkeleton />} />
  );
}
