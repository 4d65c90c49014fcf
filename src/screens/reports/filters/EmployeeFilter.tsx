import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  EmployeeSearch,
  MIN_SEARCHABLE_COUNT,
  Sheet,
  Text,
} from '../../../components';
import {useEmployeeSearch} from '../../../hooks';
import {formatMemberName} from '../../../utils';
import type {NamedRecord} from '../reportFilters';
import {RecordOptions} from './RecordOptions';
import {
  SheetFilter,
  type FilterProps,
  type FilterSheetProps,
} from './SheetFilter';

function EmployeeSheet({
  sheet,
  ...props
}: FilterSheetProps<NamedRecord | null>): ReactElement {
  const {t} = useTranslation('reports');
  const [searchText, setSearchText] = useState('');
  const employees = useEmployeeSearch(searchText);
  const options = employees.data?.map(({id, name}) => ({
    id,
    name: formatMemberName(name),
  }));
  const isSearching = searchText !== '';
  const isLongList = (employees.data?.length ?? 0) >= MIN_SEARCHABLE_COUNT;
  return (
    <Sheet {...sheet}>
      {(isSearching || isLongList) && (
        <EmployeeSearch value={searchText} onChange={setSearchText} />
      )}
      <RecordOptions
        {...props}
        query={{...employees, data: options}}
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
