import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useGetCashAssignmentQuery,
  type CashAssignmentDetailResponse,
} from '../../api';
import {
  AmountField,
  Avatar,
  Banner,
  Card,
  FormScreen,
  ListRow,
  RowGroup,
  ScreenPlaceholder,
  TextField,
} from '../../components';
import {useLoadState} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {
  formatMoney,
  formatRelativeDate,
  joinDetails,
  MAX_NOTE_LENGTH,
  parseAmountInput,
  parseApiAmount,
} from '../../utils';
import {AlreadySavedNotice} from './AlreadySavedNotice';
import {getCorrectedBalance} from './cashRules';
import {useCorrectionForm} from './useCorrectionForm';

function CorrectionForm({
  cash,
}: {
  cash: CashAssignmentDetailResponse;
}): ReactElement {
  const {t} = useTranslation('cash');
  const {
    control,
    submit,
    errorMessage,
    allowLeaving,
    hasChanged,
    isAlreadySaved,
  } = useCorrectionForm(cash);
  const amount = parseAmountInput(useWatch({control, name: 'amount'})).paise;
  if (isAlreadySaved) {
    return <AlreadySavedNotice cash={cash} allowLeaving={allowLeaving} />;
  }
  const isEdited =
    amount !== undefined && amount !== parseApiAmount(cash.amount);
  const isCancellation = isEdited && amount === 0;
  const resultingBalance = isEdited
    ? getCorrectedBalance(cash, amount)
    : undefined;

  return (
    <FormScreen
      submit={{
        label: t(
          isCancellation ? 'correct.submitCancellation' : 'correct.submit',
        ),
        variant: isCancellation ? 'danger' : 'primary',
        onPress: submit,
      }}
      errorMessage={errorMessage}>
      {hasChanged && (
        <Banner
          tone="warning"
          message={t('correct.changed', {amount: formatMoney(cash.amount)})}
        />
      )}
      <RowGroup>
        <ListRow
          title={cash.member_name}
          subtitle={joinDetails(
            t(`detail.kind.${cash.kind}`),
            formatMoney(cash.amount),
            formatRelativeDate(cash.date),
          )}
          leading={<Avatar name={cash.member_name} />}
        />
      </RowGroup>
      <AmountField
        control={control}
        name="amount"
        label={t('correct.amount')}
        hint={
          resultingBalance === undefined
            ? t('correct.cancelHint')
            : t('resultingBalance', {amount: formatMoney(resultingBalance)})
        }
        hintColor={(resultingBalance ?? 0) < 0 ? 'danger' : 'textSecondary'}
        autoFocus
      />
      <Card>
        <TextField
          control={control}
          name="reason"
          label={t('correct.reason')}
          hint={t('correct.reasonHint', {name: cash.member_name})}
          maxCharacters={MAX_NOTE_LENGTH}
          multiline
        />
      </Card>
    </FormScreen>
  );
}

export function CorrectCashScreen({
  route,
}: ScreenProps<'CorrectCash'>): ReactElement {
  const query = useLoadState(useGetCashAssignmentQuery(route.params));
  return query.data ? (
    <CorrectionForm cash={query.data} />
  ) : (
    <ScreenPlaceholder query={query} />
  );
}
