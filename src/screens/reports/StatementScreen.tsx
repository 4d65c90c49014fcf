import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetStatementQuery} from '../../api';
import {
  CardSkeleton,
  EmptyState,
  FilterBar,
  PagedList,
  RowsSkeleton,
} from '../../components';
import {useExport, useLoadState, useMembership} from '../../hooks';
import type {RootStackParamList, ScreenProps} from '../../navigation/types';
import {formatMemberName, getMonthRange} from '../../utils';
import {ExportFooter} from './ExportFooter';
import {EmployeeFilter} from './filters/EmployeeFilter';
import {RangeFilter} from './filters/RangeFilter';
import {StatementRow} from './StatementRow';
import {StatementSummary} from './StatementSummary';

const SKELETON = (
  <>
    <CardSkeleton />
    <RowsSkeleton rowCount={4} />
  </>
);

export function StatementScreen({
  navigation,
  route,
}: ScreenProps<'Statement'>): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const isAdmin = useMembership().role === 'admin';
  const month = getMonthRange();
  const {memberId, from = month.from, to = month.to} = route.params;
  const filters = {from, to, member: memberId};
  const statement = useLoadState(useGetStatementQuery(filters));
  const {exportWorkbook, errorMessage, clearError} = useExport();
  const lines = statement.data?.items;
  const hasLines = !!lines?.length;
  const isForEveryone = isAdmin && memberId === undefined;
  const memberName = formatMemberName(
    lines?.[0]?.member_name ?? t('common:role.employee'),
  );

  function updateFilters(changes: RootStackParamList['Statement']): void {
    clearError();
    navigation.setParams(changes);
  }

  return (
    <PagedList
      query={{...statement, data: hasLines && !isForEveryone ? [] : lines}}
      getKey={line => line.member_id}
      getSectionTitle={() => t('statement.employees')}
      renderItem={line => (
        <StatementRow
          line={line}
          onPress={() =>
            navigation.push('Statement', {from, to, memberId: line.member_id})
          }
        />
      )}
      skeleton={SKELETON}
      header={
        <>
          <FilterBar>
            <RangeFilter value={{from, to}} onChange={updateFilters} />
            {isAdmin && (
              <EmployeeFilter
                value={memberId ? {id: memberId, name: memberName} : null}
                onChange={member => updateFilters({memberId: member?.id})}
              />
            )}
          </FilterBar>
          {hasLines && <StatementSummary lines={lines} range={{from, to}} />}
        </>
      }
      empty={
        !hasLines && (
          <EmptyState
            icon="file-document-outline"
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
            action={{
              label: t('common:actions.back'),
              onPress: navigation.goBack,
            }}
          />
        )
      }
      footer={
        isAdmin &&
        hasLines && (
          <ExportFooter
            errorMessage={errorMessage}
            onExport={() => exportWorkbook(filters)}
          />
        )
      }
    />
  );
}
