import type {DailyTotal} from '../../api';
import type {DayDetails} from '../../components';
import {i18n} from '../../i18n';
import {formatCompactMoney, formatMoney, parseApiAmount} from '../../utils';

/** Marks a day that has records but no figure, such as a return or a rejected expense. */
const RECORD_MARKER: DayDetails['lines'] = [
  {text: '•', color: 'textSecondary'},
];

export function getDayDetails(total: DailyTotal): DayDetails {
  const amounts = {
    given: parseApiAmount(total.assigned_total),
    spent: parseApiAmount(total.expense_total),
    returned: parseApiAmount(total.returned_total),
  };
  const lines: DayDetails['lines'] = [];
  if (amounts.given > 0) {
    const text = formatCompactMoney(amounts.given, {showPlus: true});
    lines.push({text, color: 'success'});
  }
  if (amounts.spent > 0) {
    lines.push({text: formatCompactMoney(-amounts.spent), color: 'danger'});
  }
  const label = (['given', 'spent', 'returned'] as const)
    .filter(key => amounts[key] > 0)
    .map(key => i18n.t(`calendar:${key}`, {amount: formatMoney(amounts[key])}))
    .join(', ');
  return {
    lines: lines.length > 0 ? lines : RECORD_MARKER,
    label: label || i18n.t('calendar:hasRecords'),
  };
}
