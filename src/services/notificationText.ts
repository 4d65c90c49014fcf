import type {NotificationResponse} from '../api';
import {i18n} from '../i18n';
import type {alerts} from '../i18n/en/alerts';
import {
  formatMemberName,
  formatMoney,
  parseApiAmount,
  translateRejectReason,
} from '../utils';

function getMessageKey(
  {type, amount, member_id}: NotificationResponse,
  readerMemberId: string,
): keyof typeof alerts.titles {
  if (type !== 'low_balance') {
    return type;
  }
  const isNegative = amount !== null && parseApiAmount(amount) < 0;
  const key = isNegative ? 'negative_balance' : 'low_balance';
  return member_id === readerMemberId ? `own_${key}` : key;
}

/** States who, what and how much, in the current language. */
export function describeNotification(
  notification: NotificationResponse,
  readerMemberId: string,
): {title: string; body: string} {
  const {actor_name, member_name, amount, category, reason} = notification;
  const key = getMessageKey(notification, readerMemberId);
  const body = i18n.t(`alerts:bodies.${key}`, {
    actor: formatMemberName(actor_name),
    member: formatMemberName(member_name),
    amount:
      amount === null ? '' : formatMoney(Math.abs(parseApiAmount(amount))),
    category: category === null ? '' : i18n.t(`common:category.${category}`),
  });
  return {
    title: i18n.t(`alerts:titles.${key}`),
    body: reason
      ? i18n.t('alerts:bodyWithReason', {
          body,
          reason: translateRejectReason(reason),
        })
      : body,
  };
}
