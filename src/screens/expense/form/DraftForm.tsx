import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../../api';
import {useToast} from '../../../components';
import {
  useBalanceAfterSync,
  useDraftActions,
  useIsOnline,
} from '../../../hooks';
import {ExpenseForm} from './ExpenseForm';
import {
  isLocalPhoto,
  type ExpenseValues,
  type InitialValues,
} from './formValues';
import {useExpenseForm} from './useExpenseForm';

interface DraftFormProps {
  draftId: string;
  initialValues: InitialValues;
  notice?: ReactNode;
}

/** Stores the expense on the phone, from where sync sends it. */
export function DraftForm({
  draftId,
  initialValues,
  notice,
}: DraftFormProps): ReactElement {
  const {t} = useTranslation('expense');
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {saveDraft} = useDraftActions();
  const form = useExpenseForm(initialValues);
  const balance = useBalanceAfterSync(draftId);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function storeDraft(values: ExpenseValues): Promise<boolean> {
    setErrorMessage(undefined);
    try {
      const photos = values.photos.filter(isLocalPhoto);
      await saveDraft({...values, id: draftId, photos});
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return false;
    }
    showToast(t(isOnline ? 'form.saved' : 'form.savedOffline'), 'success');
    return true;
  }

  return (
    <ExpenseForm
      form={form}
      onSave={storeDraft}
      balance={balance}
      errorMessage={errorMessage}
      notice={notice}
    />
  );
}
