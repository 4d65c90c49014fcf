import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';

import {useGetExpenseQuery} from '../../../api';
import {CardSkeleton, ScreenPlaceholder} from '../../../components';
import {
  useDraftForEditing,
  useLastExpenseChoices,
  useLoadState,
  useOwnTimeline,
  useRecordId,
} from '../../../hooks';
import {getToday, type CalendarDate} from '../../../utils';
import {DraftForm} from './DraftForm';
import {convertToFormValues, type ExpenseFields} from './formValues';
import {useActiveSites} from './useActiveSites';
import {useFirstDefined} from './useFirstDefined';

interface NewExpenseFormProps {
  date?: CalendarDate;
  /** An earlier expense whose fields prefill the form, except for its date and photos. */
  template?: ExpenseFields;
}

export function NewExpenseForm({
  date = getToday(),
  template,
}: NewExpenseFormProps): ReactElement {
  const draftId = useRecordId();
  useDraftForEditing(draftId);
  const lastChoices = useLastExpenseChoices();
  const sites = useActiveSites();
  const values = template
    ? convertToFormValues(template, [])
    : {amount: '', note: '', ...lastChoices};

  return (
    <DraftForm
      draftId={draftId}
      initialValues={{
        amount: values.amount,
        photos: [],
        category: values.category,
        date,
        siteId: sites.find(({id}) => id === values.siteId)?.id ?? null,
        note: values.note,
      }}
    />
  );
}

export function RepeatExpenseForm({
  expenseId,
}: {
  expenseId: string;
}): ReactElement {
  // The stored timeline lets an employee repeat an expense while offline.
  const entry = useOwnTimeline().data?.find(({id}) => id === expenseId);
  const listedExpense = entry?.type === 'expense' ? entry : undefined;
  const query = useLoadState(
    useGetExpenseQuery(listedExpense ? skipToken : {expenseId}),
  );
  const template = useFirstDefined<ExpenseFields>(listedExpense ?? query.data);

  return template ? (
    <NewExpenseForm template={template} />
  ) : (
    <ScreenPlaceholder query={query} skeleton={<CardSkeleton />} />
  );
}
