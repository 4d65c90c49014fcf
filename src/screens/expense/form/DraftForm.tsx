import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useBalanceAfterSync,
  useDraftActions,
  useIsOnline,
} from '../../../hooks';
import type {ExpenseInput} from '../../../navigation/types';
import {ExpenseForm} from './ExpenseForm';
import {isLocalPhoto, type ExpenseValues} from './formValues';
import {useExpenseForm} from './useExpenseForm';

interface DraftFormProps {
  draftId: string;
  initialValues: ExpenseInput;
  notice?: ReactNode;
}

/** Stores the expense on the phone, from where sync sends it. */
export function DraftForm({
  draftId,
  initialValues,
  notice,
}: DraftFormProps): ReactElement {
  const {t} = useTranslation('expense');
  const isOnline = useIsOnline();
  const {saveDraft} = useDraftActions();
  const form = useExpenseForm(initialValues);
  const balance = useBalanceAfterSync(draftId);

  async function storeDraft(values: ExpenseValues): Promise<string> {
    const photos = values.photos.filter(isLocalPhoto);
    await saveDraft({...values, id: draftId, photos});
    return t(isOnline ? 'form.saved' : 'form.savedOffline');
  }

  return (
    <ExpenseForm
      form={form}
      onSave={storeDraft}
      balance={balance}
      notice={notice}
    />
  );
}
