import type {MemberResponse} from '../../api';
import {i18n} from '../../i18n';
import {
  formatDate,
  formatMoney,
  getCalendarDate,
  joinDetails,
} from '../../utils';

/** Unlike `formatMemberName`, this tells an erased admin from an erased employee. */
export function getMemberName({name, role, is_erased}: MemberResponse): string {
  if (!is_erased) {
    return name;
  }
  return i18n.t(
    role === 'admin'
      ? 'members:status.formerAdmin'
      : 'members:status.formerEmployee',
  );
}

/** The line under an employee's name in the list. */
export function describeEmployee(member: MemberResponse): string {
  const pendingText =
    member.pending_count > 0 &&
    i18n.t('members:status.pending', {pendingCount: member.pending_count});
  if (member.is_erased) {
    return i18n.t('members:status.erased');
  }
  if (member.active && member.open_cash_request) {
    const amount = formatMoney(member.open_cash_request.amount);
    return joinDetails(
      i18n.t('members:status.askedFor', {amount}),
      pendingText,
    );
  }
  if (member.active && !member.has_joined) {
    const date = formatDate(getCalendarDate(member.created_at));
    // The row has one badge, and "Low" takes precedence there.
    return joinDetails(
      member.is_low_balance && i18n.t('members:status.notJoined'),
      pendingText || i18n.t('members:status.invited', {date}),
    );
  }
  return pendingText || i18n.t('members:status.nothingPending');
}
