import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useCreateCashReturnMutation,
  useGetMemberQuery,
  type CashReturnCreate,
} from '../../api';
import {ScreenPlaceholder} from '../../components';
import {useLoadState} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, MAX_AMOUNT, parseApiAmount} from '../../utils';
import {TransferForm} from './TransferForm';

export function ReturnCashScreen({
  route,
}: ScreenProps<'ReturnCash'>): ReactElement {
  const {t} = useTranslation('cash');
  const query = useLoadState(
    useGetMemberQuery({memberId: route.params.memberId}),
  );
  const [createReturn] = useCreateCashReturnMutation();
  const member = query.data;
  if (!member) {
    return <ScreenPlaceholder query={query} />;
  }
  const {name} = member;
  const balance = parseApiAmount(member.balance);
  const wholeBalanceOption =
    balance > 0 && balance <= MAX_AMOUNT
      ? {value: balance, label: t('return.all', {amount: formatMoney(balance)})}
      : undefined;

  // The server enforces the balance limit. A check here would block the retry of a return that is already stored.
  async function returnCash(body: CashReturnCreate): Promise<string> {
    await createReturn({cashReturnCreate: body}).unwrap();
    return t('return.saved', {amount: formatMoney(body.amount), name});
  }

  return (
    <TransferForm
      direction="return"
      member={member}
      quickAmounts={wholeBalanceOption && [wholeBalanceOption]}
      onSave={returnCash}
    />
  );
}
