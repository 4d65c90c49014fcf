import {yupResolver} from '@hookform/resolvers/yup';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  useCreateCashRequestMutation,
  useGetEmployeeDashboardQuery,
} from '../../api';
import {
  AmountField,
  FormScreen,
  NoteField,
  RowGroup,
  ScreenPlaceholder,
} from '../../components';
import {useFormSubmit, useLoadState, useRecordId} from '../../hooks';
import {formatMoney, parseAmountInput} from '../../utils';
import {REQUEST_SCHEMA} from './cashRules';
import {OpenCashRequest} from './OpenCashRequest';
import {QuickAmounts} from './QuickAmounts';

function RequestForm(): ReactElement {
  const {t} = useTranslation(['cash', 'common']);
  const id = useRecordId();
  const [createRequest] = useCreateCashRequestMutation();
  const form = useForm({
    resolver: yupResolver(REQUEST_SCHEMA),
    defaultValues: {amount: '', note: ''},
  });
  const {control} = form;
  const {submit, errorMessage} = useFormSubmit({
    form,
    errorFields: {amount: 'amount', note: 'note'},
    save: async values => {
      await createRequest({cashRequestCreate: {id, ...values}}).unwrap();
      return t('request.sent', {amount: formatMoney(values.amount)});
    },
  });
  const amount = parseAmountInput(useWatch({control, name: 'amount'})).paise;

  return (
    <FormScreen
      submit={{
        label: amount
          ? t('request.submit', {amount: formatMoney(amount)})
          : t('request.action'),
        onPress: submit,
      }}
      errorMessage={errorMessage}>
      <AmountField
        control={control}
        name="amount"
        label={t('common:fields.amount')}
        hint={t('request.hint')}
        autoFocus
      />
      <QuickAmounts control={control} name="amount" />
      <RowGroup>
        <NoteField
          control={control}
          name="note"
          label={t('common:fields.optionalNote')}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function RequestCashScreen(): ReactElement {
  const query = useLoadState(useGetEmployeeDashboardQuery());
  if (!query.data) {
    return <ScreenPlaceholder query={query} />;
  }
  const request = query.data.open_cash_request;
  return request ? <OpenCashRequest request={request} /> : <RequestForm />;
}
