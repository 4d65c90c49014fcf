import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExpenseDetailResponse} from '../../api';
import {useMembership} from '../../hooks';
import {CATEGORY_STYLES} from '../../theme';
import {
  formatDay,
  formatMemberName,
  formatMoney,
  parseApiAmount,
} from '../../utils';
import {Avatar} from '../basics/Avatar';
import {StatusBadge} from '../basics/Badge';
import {Amount} from '../money/Amount';
import {DetailRow} from '../rows/DetailRow';
import {ListRow} from '../rows/ListRow';
import {RowGroup} from '../rows/RowGroup';
import {isCountedAsSpent} from '../timeline';

/** A longer amount does not fit beside the avatar and name in the large size. */
const MAX_FIGURE_LENGTH = 9;

interface ExpenseProps {
  expense: ExpenseDetailResponse;
}

function SummaryRow({expense}: ExpenseProps): ReactElement {
  const {t} = useTranslation('review');
  const name = formatMemberName(expense.member_name);
  const isOwn = useMembership().id === expense.member_id;
  const balance = parseApiAmount(expense.member_balance);
  const balanceKey = balance < 0 ? 'owed' : 'left';

  const isLongAmount = formatMoney(expense.amount).length > MAX_FIGURE_LENGTH;
  return (
    <ListRow
      leading={!isLongAmount && <Avatar name={name} />}
      title={name}
      subtitle={t(`facts.${isOwn ? 'ownBalance' : 'balance'}.${balanceKey}`, {
        amount: formatMoney(Math.abs(balance)),
      })}
      subtitleColor={balance < 0 ? 'danger' : 'textSecondary'}
      trailing={
        <>
          <Amount
            value={expense.amount}
            variant={isLongAmount ? 'title' : 'figure'}
            color={isCountedAsSpent(expense.status) ? 'text' : 'textSecondary'}
          />
          <StatusBadge status={expense.status} />
        </>
      }
    />
  );
}

export function ExpenseFacts({expense}: ExpenseProps): ReactElement {
  const {t} = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const {id, category, date, site_name, note, edit_count} = expense;
  return (
    <RowGroup>
      <SummaryRow expense={expense} />
      <DetailRow
        icon={CATEGORY_STYLES[category].icon}
        label={t('common:fields.category')}
        value={t(`common:category.${category}`)}
      />
      <DetailRow
        icon="calendar-outline"
        label={t('common:fields.date')}
        value={formatDay(date)}
      />
      {site_name !== null && (
        <DetailRow
          icon="map-marker-outline"
          label={t('common:fields.site')}
          value={site_name}
        />
      )}
      {note !== '' && (
        <DetailRow icon="text" label={t('common:fields.note')} value={note} />
      )}
      <DetailRow
        icon="history"
        label={t('facts.history')}
        value={
          edit_count === 0
            ? t('facts.notEdited')
            : t('facts.edited', {count: edit_count})
        }
        onPress={() => navigation.navigate('ExpenseHistory', {expenseId: id})}
      />
    </RowGroup>
  );
}
