import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useScreenTitle} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {EditDraftForm} from './form/EditDraftForm';
import {EditExpenseForm} from './form/EditExpenseForm';
import {NewExpenseForm, RepeatExpenseForm} from './form/NewExpenseForm';

export function ExpenseFormScreen({
  route: {params},
}: ScreenProps<'ExpenseForm'>): ReactElement {
  const {t} = useTranslation('expense');
  useScreenTitle(t(`form.titles.${params.mode}`));

  switch (params.mode) {
    case 'create':
      return <NewExpenseForm date={params.date} />;
    case 'repeat':
      return <RepeatExpenseForm expenseId={params.expenseId} />;
    case 'edit':
      return <EditExpenseForm expenseId={params.expenseId} />;
    case 'editDraft':
      return <EditDraftForm draftId={params.draftId} />;
  }
}
