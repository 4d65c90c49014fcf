import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExpensesInfiniteQuery, useGetReportQuery} from '../../api';
import {
  Amount,
  EmptyState,
  ListRow,
  PagedList,
  RowGroup,
} from '../../components';
import {ExpenseRow} from '../../components/timeline';
import {usePagedLoadState, useScreenTitle} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatDateRange, formatDay, sumAmounts} from '../../utils';

export function ReportExpensesScreen({
  navigation,
  route,
}: ScreenProps<'ReportExpenses'>): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const {title, from, to, statuses, memberId, siteId, category} = route.params;
  const filters = {from, to, status: statuses, member: memberId, site: siteId};
  const expenses = usePagedLoadState(
    useExpensesInfiniteQuery({...filters, category}),
  );
  // The list is paged, so its total comes from the report.
  const amounts = useGetReportQuery(filters)
    .currentData?.by_category.filter(
      group => !category || group.category === category,
    )
    .flatMap(group => [group.total, group.excluded_total]);
  const range = formatDateRange({from, to});

  useScreenTitle(title);

  return (
    <PagedList
      query={expenses}
      getKey={expense => expense.id}
      getSectionTitle={expense => formatDay(expense.date)}
      renderItem={expense => (
        <ExpenseRow expense={expense} showMemberName={!memberId} />
      )}
      header={
        <RowGroup>
          <ListRow
            testID="selection-summary"
            title={range}
            subtitle={statuses
              .map(status => t(`common:status.${status}`))
              .join(', ')}
            trailing={
              amounts && <Amount value={sumAmounts(amounts)} variant="title" />
            }
          />
        </RowGroup>
      }
      empty={
        <EmptyState
          icon="receipt-text-outline"
          title={t('empty.title')}
          message={t('empty.filtered', {range})}
          action={{label: t('empty.back'), onPress: navigation.goBack}}
        />
      }
    />
  );
}
