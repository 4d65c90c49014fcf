import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type CashEntry} from '../../api';
import {
  formatMemberName,
  formatMoney,
  joinDetails,
  parseApiAmount,
} from '../../utils';
import {Amount, Badge, IconAvatar, ListRow} from '..';
import {isUnconfirmed, useConfirmReceipt} from './cashReceipt';
import {RowFooter} from './RowFooter';
import {useIsEmployee} from './useIsEmployee';

interface CashRowProps {
  cash: CashEntry;
  showMemberName?: boolean;
}

function ConfirmReceiptAction({cash}: {cash: CashEntry}): ReactElement {
  const {t} = useTranslation('cash');
  const confirmReceipt = useConfirmReceipt(cash);

  return (
    <RowFooter
      action={{
        icon: 'check-circle-outline',
        label: t('detail.confirm'),
        onPress: confirmReceipt,
      }}
    />
  );
}

function CashBadge({cash}: {cash: CashEntry}): ReactElement | null {
  const {t} = useTranslation('cash');
  if (parseApiAmount(cash.amount) === 0) {
    return <Badge label={t('detail.cancelled')} tone="neutral" icon="close" />;
  }
  if (cash.kind === 'return') {
    return null;
  }
  return cash.confirmed_at ? (
    <Badge label={t('detail.received')} tone="success" icon="check" />
  ) : (
    <Badge label={t('detail.unconfirmed')} tone="neutral" />
  );
}

export const CashRow = memo(function CashRowContent({
  cash,
  showMemberName,
}: CashRowProps): ReactElement {
  const {t} = useTranslation('cash');
  const {navigate} = useNavigation();
  const isEmployee = useIsEmployee();
  const isAssignment = cash.kind === 'assignment';
  const amount = Math.abs(parseApiAmount(cash.amount));
  const originalAmount = Math.abs(parseApiAmount(cash.original_amount));
  const canConfirm = isEmployee && isUnconfirmed(cash);

  return (
    <>
      <ListRow
        testID="cash-row"
        title={t(`detail.kind.${cash.kind}`)}
        subtitle={joinDetails(
          showMemberName && formatMemberName(cash.member_name),
          amount !== originalAmount &&
            t('detail.corrected', {amount: formatMoney(originalAmount)}),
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
