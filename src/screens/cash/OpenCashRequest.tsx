import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  useCancelCashRequestMutation,
  type CashRequestResponse,
} from '../../api';
import {
  Button,
  DetailRow,
  RowGroup,
  Screen,
  Text,
  useConfirm,
} from '../../components';
import {useRefresh, useRunAction} from '../../hooks';
import {formatMoney, formatTimestamp} from '../../utils';
import {AmountSummary} from './AmountSummary';

export function OpenCashRequest({
  request,
}: {
  request: CashRequestResponse;
}): ReactElement {
  const {t} = useTranslation(['cash', 'common']);
  const confirm = useConfirm();
  const refresh = useRefresh();
  const runAction = useRunAction();
  const [cancelCashRequest] = useCancelCashRequestMutation();

  async function cancelRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('request.cancelTitle', {amount: formatMoney(request.amount)}),
      confirmLabel: t('request.cancel'),
      cancelLabel: t('request.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(
        cancelCashRequest({cashRequestId: request.id}).unwrap(),
        t('request.cancelled'),
      );
    }
  }

  return (
    <Screen
      onRefresh={refresh}
      footer={
        <Button
          variant="dangerTonal"
          label={t('request.cancel')}
          onPress={cancelRequest}
        />
      }>
      <AmountSummary
        icon="hand-coin-outline"
        tone="warning"
        label={t('request.waiting')}
        amount={request.amount}
      />
      <RowGroup>
        <DetailRow
          icon="clock-outline"
          label={t('request.askedAt')}
          value={formatTimestamp(request.created_at)}
        />
        {request.note !== '' && (
          <DetailRow
            icon="text"
            label={t('common:fields.note')}
            value={request.note}
          />
        )}
      </RowGroup>
      <Text variant="small" color="textSecondary" align="center">
        {t('request.oneAtATime')}
      </Text>
    </Screen>
  );
}
