import {useTranslation} from 'react-i18next';

import {
  useGetAdminDashboardQuery,
  useGetEmployeeDashboardQuery,
} from '../../api';
import {useSession, useUnsentDraftCount} from '../../hooks';
import {formatMoney, parseApiAmount} from '../../utils';
import type {DeletionScope} from './deletionRequest';

/** What the user should settle before a request: cash, unsent expenses and a paid plan. */
export function useDeletionWarnings(scope: DeletionScope): string[] {
  const {t} = useTranslation('deletion');
  const {membership} = useSession();
  const draftCount = useUnsentDraftCount();
  const isClosing = scope === 'business';
  const {data: own} = useGetEmployeeDashboardQuery(undefined, {
    skip: !membership?.active || membership.role !== 'employee',
  });
  const {data: team} = useGetAdminDashboardQuery(undefined, {skip: !isClosing});
  const balance = parseApiAmount(own?.balance ?? '0.00');
  const heldTotal = parseApiAmount(team?.held_total ?? '0.00');
  const owedTotal = parseApiAmount(team?.owed_total ?? '0.00');
  const hasPlan = membership?.organization.plan_status === 'active';

  return [
    balance > 0 && t('warnings.held', {amount: formatMoney(balance)}),
    balance < 0 && t('warnings.owed', {amount: formatMoney(-balance)}),
    heldTotal > 0 && t('warnings.teamHolds', {amount: formatMoney(heldTotal)}),
    owedTotal > 0 && t('warnings.teamOwed', {amount: formatMoney(owedTotal)}),
    draftCount > 0 && t('warnings.drafts', {count: draftCount}),
    isClosing && hasPlan && t('warnings.subscription'),
  ].filter(warning => warning !== false);
}
