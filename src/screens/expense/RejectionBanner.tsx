import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExpenseDetailResponse} from '../../api';
import {Banner} from '../../components';
import {formatMoney, translateRejectReason} from '../../utils';

/** Renders nothing unless `expense` is rejected. */
export function RejectionBanner({
  expense: {status, amount, reject_reason: reason},
}: {
  expense: ExpenseDetailResponse;
}): ReactElement | null {
  const {t} = useTranslation('expense');
  if (status !== 'rejected') {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={t('detail.rejectedTitle', {
        reason: translateRejectReason(reason ?? ''),
      })}
      message={t('detail.rejected', {amount: formatMoney(amount)})}
    />
  );
}
