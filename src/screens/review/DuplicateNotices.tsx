import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ExpenseDetailResponse} from '../../api';
import {Banner, TextLink} from '../../components';
import {formatMoney, formatRelativeDate} from '../../utils';

/** Shows the first match only until asked, so that the bill stays in view. */
export function DuplicateNotices({
  expense: {id: expenseId, duplicates},
}: {
  expense: ExpenseDetailResponse;
}): ReactElement {
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDuplicates = isExpanded ? duplicates : duplicates.slice(0, 1);
  const hiddenCount = duplicates.length - visibleDuplicates.length;
  return (
    <>
      {visibleDuplicates.map(({id, match, amount, date}) => (
        <Banner
          key={id}
          tone="warning"
          icon="content-copy"
          title={t('duplicate.flag')}
          message={t(`duplicate.notice.${match}`, {
            amount: formatMoney(amount),
            date: formatRelativeDate(date),
          })}
          action={{
            label: t('duplicate.compare'),
            onPress: () =>
              navigation.navigate('DuplicateComparison', {
                expenseId,
                duplicateId: id,
              }),
          }}
        />
      ))}
      {hiddenCount > 0 && (
        <TextLink
          label={t('duplicate.showMore', {hiddenCount})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
