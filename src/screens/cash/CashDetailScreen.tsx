import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useGetCashAssignmentQuery,
  useGetMemberQuery,
  type CashAssignmentResponse,
} from '../../api';
import {
  Badge,
  Banner,
  Button,
  QueryState,
  Screen,
  Text,
} from '../../components';
import {isUnconfirmed, useConfirmReceipt} from '../../components/timeline';
import {useLoadState, useMembership} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, parseApiAmount} from '../../utils';
import {AmountSummary} from './AmountSummary';
import {CashFacts} from './CashFacts';

function CashSummary({cash}: {cash: CashAssignmentResponse}): ReactElement {
  const {t} = useTranslation('cash');
  const isAssignment = cash.kind === 'assignment';
  const isCancelled = parseApiAmount(cash.amount) === 0;
  return (
    <AmountSummary
      icon={isAssignment ? 'cash-plus' : 'cash-refund'}
      tone={isAssignment && !isCancelled ? 'success' : 'neutral'}
      label={t(`detail.kind.${cash.kind}`)}
      amount={cash.amount}>
      {cash.amount !== cash.original_amount && (
        <Text variant="small" color="textSecondary" align="center">
          {t('detail.originalAmount', {
            amount: formatMoney(cash.original_amount),
          })}
        </Text>
      )}
      {isCancelled && (
        <Badge tone="neutral" icon="cancel" label={t('detail.cancelled')} />
      )}
      {isUnconfirmed(cash) && (
        <Badge
          tone="neutral"
          icon="clock-outline"
          label={t('detail.unconfirmed')}
        />
      )}
      {cash.confirmed_at !== null && (
        <Badge tone="success" icon="check" label={t('detail.received')} />
      )}
    </AmountSummary>
  );
}

function ConfirmReceiptButton({
  cash,
}: {
  cash: CashAssignmentResponse;
}): ReactElement {
  const {t} = useTranslation('cash');
  const confirmReceipt = useConfirmReceipt(cash);
  return (
    <>
      <Text variant="caption" color="textSecondary" align="center">
        {t('detail.confirmHint')}
      </Text>
      <Button
        variant="success"
        icon="check"
        label={t('detail.confirm')}
        onPress={confirmReceipt}
      />
    </>
  );
}

export function CashDetailScreen({
  route,
  navigation,
}: ScreenProps<'CashDetail'>): ReactElement {
  const {t} = useTranslation(['cash', 'members']);
  const {role, organization} = useMembership();
  const query = useLoadState(useGetCashAssignmentQuery(route.params));
  const cash = query.data;
  const isAdmin = role === 'admin';
  const member = useGetMemberQuery(
    isAdmin && cash ? {memberId: cash.member_id} : skipToken,
  ).currentData;

  function renderAction(): ReactElement | null {
    if (!cash || organization.is_closing || member?.is_erased) {
      return null;
    }
    if (isAdmin) {
      return (
        <Button
          variant="outline"
          icon="pencil-outline"
          label={t('detail.correct')}
          onPress={() => navigation.navigate('CorrectCash', route.params)}
        />
      );
    }
    return isUnconfirmed(cash) ? <ConfirmReceiptButton cash={cash} /> : null;
  }

  return (
    <Screen footer={renderAction()} onRefresh={query.refetch}>
      <QueryState query={query}>
        {data => (
          <>
            {member?.is_erased && (
              <Banner tone="neutral" message={t('members:detail.erased')} />
            )}
            <CashSummary cash={data} />
            <CashFacts cash={data} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
