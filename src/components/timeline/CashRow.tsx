import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirmCashAssignmentMutation, type CashEntry} from '../../api';
import {useRunAction} from '../../hooks';
import {formatMoney, joinDetails, parseApiAmount} from '../../utils';
import {Amount, Badge, IconAvatar, ListRow} from '..';
import {RowFooter} from './RowFooter';
import {useIsEmployee} from './useIsEmployee';

interface CashRowProps {
  cash: CashEntry;
  showMemberName?: boolean;
}

function ConfirmReceiptAction({cash}: {cash: CashEntry}): ReactElement {
  const {t} = useTranslation('expense');
  const runAction = useRunAction();
  const [confirmCashAssignment] = useConfirmCashAssignmentMutation();

  function confirmReceipt(): Promise<boolean> {
    const request = confirmCashAssignment({
      cashAssignmentId: cash.id,
      cashConfirmation: {expected_amount: cash.amount},
    });
    return runAction(request.unwrap(), t('cashRow.confirmSuccess'));
  }

  return (
    <RowFooter
      action={{
        icon: 'check-circle-outline',
        label: t('cashRow.confirm'),
        onPress: confirmReceipt,
      }}
    />
  );
}

function CashBadge({cash}: {cash: CashEntry}): ReactElement | null {
  const {t} = useTranslation('expense');
  if (parseApiAmount(cash.amount) === 0) {
    return <Badge label={t('cashRow.cancelled')} tone="neutral" icon="close" />;
  }
  if (cash.kind === 'return') {
    return null;
  }
  return cash.confirmed_at ? (
    <Badge label={t('cashRow.received')} tone="success" icon="check" />
  ) : (
    <Badge label={t('cashRow.unconfirmed')} tone="neutral" />
  );
}

export const CashRow = memo(function CashRowContent({
  cash,
  showMemberName,
}: CashRowProps): ReactElement {
  const {t} = useTranslation('expense');
  const {navigate} = useNavigation();
  const isEmployee = useIsEmployee();
  const isAssignment = cash.kind === 'assignment';
  const amount = Math.abs(parseApiAmount(cash.amount));
  const originalAmount = Math.abs(parseApiAmount(cash.original_amount));
  const canConfirm =
    isEmployee && isAssignment && amount > 0 && !cash.confirmed_at;

  return (
    <>
      <ListRow
        testID="cash-row"
        title={t(`cashRow.${cash.kind}`)}
        subtitle={joinDetails(
          showMemberName && cash.member_name,
          amount !== originalAmount &&
            t('cashRow.corrected', {amount: formatMoney(originalAmount)}),
          cash.note,
        )}
        leading={
          isAssignment ? (
            <IconAvatar icon="cash-plus" tone="success" />
          ) : (
            <IconAvatar icon="cash-refund" tone="neutral" />
          )
        }
        trailing={
          <>
            {isAssignment ? (
              <Amount value={amount} showPlus />
            ) : (
              <Amount value={-amount} color="text" />
            )}
            <CashBadge cash={cash} />
          </>
        }
        onPress={() => navigate('CashDetail', {cashAssignmentId: cash.id})}
      />
      {canConfirm && <ConfirmReceiptAction key={cash.id} cash={cash} />}
    </>
  );
});
