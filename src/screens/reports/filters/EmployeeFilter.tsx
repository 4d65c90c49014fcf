import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Sheet, Text} from '../../../components';
import {EmployeeSearch} from '../../admin/EmployeeSearch';
import {useEmployeeSearch} from '../../admin/useEmployeeSearch';
import type {NamedRecord} from '../reportFilters';
import {RecordOptions} from './RecordOptions';
import {
  SheetFilter,
  type FilterProps,
  type FilterSheetProps,
} from './SheetFilter';

/** A shorter list fits the sheet without scrolling. */
const MIN_SEARCHABLE_COUNT = 9;

function EmployeeSheet({
  sheet,
  ...props
}: FilterSheetProps<NamedRecord | null>): ReactElement {
  const {t} = useTranslation('reports');
  const [searchText, setSearchText] = useState('');
  const employees = useEmployeeSearch(searchText);
  const isSearching = searchText !== '';
  const isLongList = (employees.data?.length ?? 0) >= MIN_SEARCHABLE_COUNT;
  return (
    <Sheet {...sheet}>
      {(isSearching || isLongList) && (
        <EmployeeSearch value={searchText} onChange={setSearchText} />
      )}
      <RecordOptions
        {...props}
        query={employees}
        allLabel={t('filters.everyone')}
      />
      {isSearching && employees.data?.length === 0 && (
        <Text color="textSecondary">{t('filters.noMatches')}</Text>
      )}
    </Sheet>
  );
}

export function EmployeeFilter({
  value,
  onChange,
}: FilterProps<NamedRecord | null>): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  return (
    <SheetFilter
      name={t('common:role.employee')}
      label={value?.name ?? t('filters.everyone')}
      value={value}
      onChange={onChange}
      renderSheet={sheetProps => <EmployeeSheet {...sheetProps} />}
    />
  );
}
