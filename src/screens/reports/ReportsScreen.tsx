import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetReportQuery} from '../../api';
import {
  FilterBar,
  QueryState,
  RowGroup,
  Screen,
  SettingsRow,
  Text,
} from '../../components';
import {useExport, useLoadState} from '../../hooks';
import {BillsRow} from './BillsRow';
import {EmptyReport} from './EmptyReport';
import {ExportFooter} from './ExportFooter';
import {EmployeeFilter} from './filters/EmployeeFilter';
import {RangeFilter} from './filters/RangeFilter';
import {SiteFilter} from './filters/SiteFilter';
import {StatusFilter} from './filters/StatusFilter';
import {
  buildReportQuery,
  createReportFilters,
  type ReportFilters,
} from './reportFilters';
import {ReportSkeleton} from './ReportSkeleton';
import {ReportTotals} from './ReportTotals';

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation('reports');
  const {navigate} = useNavigation();
  const [filters, setFilters] = useState(createReportFilters);
  const reportQuery = buildReportQuery(filters);
  const report = useLoadState(useGetReportQuery(reportQuery));
  const {exportWorkbook, exportBills, errorMessage, clearError} = useExport();

  function updateFilters(changes: Partial<ReportFilters>): void {
    clearError();
    setFilters({...filters, ...changes});
  }

  return (
    <Screen
      onRefresh={report.refetch}
      footer={
        <ExportFooter
          errorMessage={errorMessage}
          onExport={() => exportWorkbook(reportQuery)}
        />
      }>
      <FilterBar>
        <RangeFilter
          value={filters.range}
          onChange={range => updateFilters({range})}
        />
        <EmployeeFilter
          value={filters.member}
          onChange={member => updateFilters({member})}
        />
        <StatusFilter
          value={filters.statuses}
          onChange={statuses => updateFilters({statuses})}
        />
        <SiteFilter
          value={filters.site}
          onChange={site => updateFilters({site})}
        />
      </FilterBar>
      <QueryState query={report} skeleton={<ReportSkeleton />}>
        {data =>
          data.expense_count > 0 ? (
            <ReportTotals report={data} filters={filters} />
          ) : (
            <EmptyReport value={filters} onChange={updateFilters} />
          )
        }
      </QueryState>
      <RowGroup>
        <SettingsRow
          icon="file-document-outline"
          label={t('statement.link')}
          description={t('statement.linkDescription')}
          onPress={() =>
            navigate('Statement', {
              ...filters.range,
              memberId: filters.member?.id,
            })
          }
        />
        {!!report.data?.expense_count && (
          <BillsRow onExport={() => exportBills(reportQuery)} />
        )}
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('export.limits')}
      </Text>
    </Screen>
  );
}
