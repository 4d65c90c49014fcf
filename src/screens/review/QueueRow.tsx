import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import type {ExpenseListItem} from '../../api';
import {Amount, Badge, Icon, ListRow} from '../../components';
import {ServerPhoto} from '../../components/expense';
import {
  formatMemberName,
  formatMoney,
  formatRelativeDate,
  joinDetails,
} from '../../utils';

const THUMBNAIL_SIZE = 56;
const NARROW_THUMBNAIL_SIZE = 40;
const NARROW_WINDOW_WIDTH = 360;

interface QueueRowProps {
  expense: ExpenseListItem;
  isSelecting: boolean;
  isSelected: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function QueueRow({
  expense,
  isSelecting,
  isSelected,
  onPress,
  onLongPress,
}: QueueRowProps): ReactElement {
  const {t} = useTranslation(['review', 'common']);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const {amount, is_possible_duplicate: isFlagged} = expense;
  const name = formatMemberName(expense.member_name);
  const subtitle = joinDetails(
    t(`common:category.${expense.category}`),
    formatRelativeDate(expense.date),
  );
  const label = joinDetails(
    name,
    formatMoney(amount),
    subtitle,
    isFlagged && t('duplicate.flag'),
  );
  return (
    <ListRow
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelecting ? isSelected : undefined}
      disabled={isSelecting && isFlagged}
      onPress={onPress}
      onLongPress={onLongPress}
      leading={
        <>
          {isSelecting && (
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isSelected ? 'link' : 'textSecondary'}
            />
          )}
          {!(isSelecting && isNarrow) && (
            <ServerPhoto
              photoId={expense.cover_photo_id}
              size={isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE}
            />
          )}
        </>
      }
      title={name}
      subtitle={subtitle}
      badge={
        isFlagged && (
          <Badge
            tone="warning"
            icon="content-copy"
            label={t('duplicate.flag')}
          />
        )
      }
      trailing={<Amount value={amount} />}
    />
  );
}
