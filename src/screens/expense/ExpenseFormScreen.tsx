import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ScreenProps} from '../../navigation/types';
import {EditDraftForm} from './form/EditDraftForm';
import {EditExpenseForm} from './form/EditExpenseForm';
import {NewExpenseForm, RepeatExpenseForm} from './form/NewExpenseForm';

export function ExpenseFormScreen({
  navigation,
  route: {params},
}: ScreenProps<'ExpenseForm'>): ReactElement {
  const {t} = useTranslation('expense');
  const title = t(`form.titles.${params.mode}`);
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);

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
