import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExpenseDetailResponse} from '../../api';
import {Button, ButtonRow} from '../../components';
import {isExpenseEditable} from '../../components/timeline';

export function ExpenseDetailActions({
  expense: {id: expenseId, status},
}: {
  expense: ExpenseDetailResponse;
}): ReactElement {
  const {t} = useTranslation(['expense', 'common']);
  const {navigate} = useNavigation();
  return (
    <ButtonRow>
      <Button
        variant="outline"
        icon="repeat"
        label={t('actions.repeat')}
        onPress={() => navigate('ExpenseForm', {mode: 'repeat', expenseId})}
      />
      {isExpenseEditable(status) && (
        <Button
          icon="pencil-outline"
          label={t('common:actions.edit')}
          onPress={() => navigate('ExpenseForm', {mode: 'edit', expenseId})}
        />
      )}
    </ButtonRow>
  );
}
