import type {Category, ExpenseChange, ExpenseDetailResponse} from '../../api';
import {i18n} from '../../i18n';
import {formatDate, formatMoney} from '../../utils';

type Field = ExpenseChange['field'];

/** Returns the differences between two versions, in the form that the server's history uses. */
export function getExpenseChanges(
  previous: ExpenseDetailResponse,
  current: ExpenseDetailResponse,
): ExpenseChange[] {
  const changes: ExpenseChange[] = (
    ['amount', 'category', 'date', 'note'] as const
  )
    .map(field => ({field, before: previous[field], after: current[field]}))
    .filter(({before, after}) => before !== after);
  if (previous.site_id !== current.site_id) {
    changes.push({
      field: 'site',
      before: previous.site_name,
      after: current.site_name,
    });
  }
  if (joinPhotoIds(previous) !== joinPhotoIds(current)) {
    changes.push({
      field: 'photos',
      before: String(previous.photos.length),
      after: String(current.photos.length),
    });
  }
  return changes;
}

function joinPhotoIds({photos}: ExpenseDetailResponse): string {
  return photos.map(photo => photo.id).join();
}

function formatValue(field: Field, value: string | null): string {
  if (!value) {
    return i18n.t('review:changes.none');
  }
  switch (field) {
    case 'amount':
      return formatMoney(value);
    case 'category':
      return i18n.t(`common:category.${value as Category}`);
    case 'date':
      return formatDate(value);
    case 'note':
      return `“${value}”`;
    default:
      return value;
  }
}

/** Returns one line in the current language, such as "Amount: ₹500 → ₹5,000". */
export function describeChange({field, before, after}: ExpenseChange): string {
  if (field === 'photos' && before === after) {
    return i18n.t('review:changes.photosReplaced');
  }
  return i18n.t('review:changes.line', {
    field:
      field === 'photos'
        ? i18n.t('review:changes.photos')
        : i18n.t(`common:fields.${field}`),
    before: formatValue(field, before),
    after: formatValue(field, after),
  });
}
