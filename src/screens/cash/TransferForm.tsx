import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement, ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useGetCashAssignmentQuery,
  type CashReturnCreate,
  type MemberResponse,
} from '../../api';
import {
  AmountField,
  Avatar,
  DateField,
  FormScreen,
  ListRow,
  NoteField,
  RowGroup,
  type Option,
} from '../../components';
import {useFormSubmit, useRecordId} from '../../hooks';
import {
  formatAmountInput,
  formatMoney,
  getToday,
  parseAmountInput,
  parseApiAmount,
  type Paise,
} from '../../utils';
import {AlreadySavedNotice} from './AlreadySavedNotice';
import {TRANSFER_SCHEMA} from './cashRules';
import {QuickAmounts} from './QuickAmounts';

interface TransferFormProps {
  direction: 'assign' | 'return';
  member: MemberResponse;
  initialAmount?: string;
  quickAmounts?: Option<Paise>[];
  notice?: ReactNode;
  /** Resolves to the success message, or to null if the user declined a confirmation. */
  onSave: (body: CashReturnCreate) => Promise<string | null>;
}

/** The form for cash that is given to `member`, or taken back. */
export function TransferForm({
  direction,
  member,
  initialAmount,
  quickAmounts,
  notice,
  onSave,
}: TransferFormProps): ReactElement {
  const {t} = useTranslation(['cash', 'common']);
  const id = useRecordId();
  const form = useForm({
    resolver: yupResolver(TRANSFER_SCHEMA),
    defaultValues: {
      amount: initialAmount ? formatAmountInput(initialAmount) : '',
      date: getToday(),
      note: '',
    },
  });
  const {control} = form;
  const {submit, errorCode, errorMessage, allowLeaving} = useFormSubmit({
    form,
    errorFields: {
      amount: 'amount',
      insufficient_balance: 'amount',
      date: 'date',
      note: 'note',
    },
    save: values => onSave({id, member_id: member.id, ...values}),
  });
  // Only the response may have been lost, so every failure is followed by a lookup of `id`.
  const savedCash = useGetCashAssignmentQuery(
    {cashAssignmentId: id},
    {skip: errorCode === undefined},
  ).currentData;
  const amount = parseAmountInput(useWatch({control, name: 'amount'})).paise;

  if (savedCash) {
    return <AlreadySavedNotice cash={savedCash} allowLeaving={allowLeaving} />;
  }

  const balance = parseApiAmount(member.balance);
  const resultingBalance =
    balance + (amount ?? 0) * (direction === 'assign' ? 1 : -1);
  const hint =
    direction === 'return' && resultingBalance < 0
      ? t('return.overBalance', {amount: formatMoney(Math.max(balance, 0))})
      : t('resultingBalance', {amount: formatMoney(resultingBalance)});

  return (
    <FormScreen
      submit={{
        label: amount
          ? t(`${direction}.submit`, {amount: formatMoney(amount)})
          : t(`${direction}.action`),
        onPress: submit,
      }}
      errorMessage={errorMessage}>
      {notice}
      <RowGroup>
        <ListRow
          title={member.name}
          subtitle={t('currentBalance', {amount: formatMoney(balance)})}
          subtitleColor={balance < 0 ? 'danger' : 'textSecondary'}
          leading={<Avatar name={member.name} />}
        />
      </RowGroup>
      <AmountField
        control={control}
        name="amount"
        label={t('common:fields.amount')}
        hint={amount ? hint : t('enterAmount')}
        hintColor={amount && resultingBalance < 0 ? 'danger' : 'textSecondary'}
        autoFocus={!initialAmount}
      />
      <QuickAmounts control={control} name="amount" options={quickAmounts} />
      <RowGroup>
        <DateField
          control={control}
          name="date"
          label={t('common:fields.date')}
        />
        <NoteField
          control={control}
          name="note"
          label={t('common:fields.optionalNote')}
        />
      </RowGroup>
    </FormScreen>
  );
}
