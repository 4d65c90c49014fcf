import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../components';
import {formatDateRange} from '../../utils';
import {classifyRange, getPresetRange} from './filters/rangePresets';
import type {FilterProps} from './filters/SheetFilter';
import {
  createReportFilters,
  isFiltered,
  type ReportFilters,
} from './reportFilters';

export function EmptyReport({
  value: filters,
  onChange,
}: FilterProps<ReportFilters>): ReactElement {
  const {t} = useTranslation('reports');
  const range = formatDateRange(filters.range);
  const preset =
    classifyRange(filters.range) === 'thisMonth' ? 'lastMonth' : 'thisMonth';
  const suggestion = isFiltered(filters)
    ? {
        message: t('empty.filtered', {range}),
        label: t('filters.clear'),
        range: filters.range,
      }
    : {
        message: t('empty.range', {range}),
        label: t(`empty.${preset}`),
        range: getPresetRange(preset),
      };
  return (
    <EmptyState
      icon="chart-donut"
      title={t('empty.title')}
      message={suggestion.message}
      action={{
        label: suggestion.label,
        onPress: () => onChange(createReportFilters(suggestion.range)),
      }}
    />
  );
}
