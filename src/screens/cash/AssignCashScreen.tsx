import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useCreateCashAssignmentMutation,
  useGetMemberQuery,
  type CashReturnCreate,
} from '../../api';
import {Banner, ScreenPlaceholder, useConfirm} from '../../components';
import {useLoadState} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, parseApiAmount} from '../../utils';
import {LARGE_AMOUNT} from './cashRules';
import {TransferForm} from './TransferForm';

export function AssignCashScreen({
  route,
}: ScreenProps<'AssignCash'>): ReactElement {
  const {memberId, cashRequestId, amount: requestedAmount} = route.params;
  const {t} = useTranslation('cash');
  const confirm = useConfirm();
  const query = useLoadState(useGetMemberQuery({memberId}));
  const [createAssignment, {isSuccess}] = useCreateCashAssignmentMutation();
  const member = query.data;
  if (!member) {
    return <ScreenPlaceholder query={query} />;
  }
  const {name} = member;
  const isRequestClosed =
    cashRequestId !== undefined &&
    cashRequestId !== member.open_cash_request?.id;

  async function assignCash(body: CashReturnCreate): Promise<string | null> {
    const amount = formatMoney(body.amount);
    const needsConfirmation =
      isRequestClosed || parseApiAmount(body.amount) >= LARGE_AMOUNT;
    const isConfirmed =
      !needsConfirmation ||
      (await confirm({
        title: t('assign.confirmTitle', {amount, name}),
        message: t(
          isRequestClosed ? 'assign.requestClosed' : 'assign.largeAmount',
        ),
        confirmLabel: t('assign.submit', {amount}),
      }));
    if (!isConfirmed) {
      return null;
    }
    await createAssignment({
      cashAssignmentCreate: {
        ...body,
        cash_request_id: isRequestClosed ? undefined : cashRequestId,
      },
    }).unwrap();
    return t('assign.saved', {amount, name});
  }

  return (
    <TransferForm
      direction="assign"
      member={member}
      initialAmount={requestedAmount}
      notice={
        isRequestClosed &&
        !isSuccess && (
          <Banner tone="warning" message={t('assign.requestClosed')} />
        )
      }
      onSave={assignCash}
    />
  );
}
