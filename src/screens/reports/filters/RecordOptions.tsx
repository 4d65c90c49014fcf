import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  OptionRow,
  QueryPlaceholder,
  RowsSkeleton,
  TextLink,
  type PagedLoadState,
} from '../../../components';
import type {NamedRecord} from '../reportFilters';
import type {FilterProps} from './SheetFilter';

interface RecordOptionsProps extends FilterProps<NamedRecord | null> {
  query: PagedLoadState<NamedRecord>;
  /** The label of the option that removes the filter. */
  allLabel: string;
}

export function RecordOptions({
  query,
  allLabel,
  value,
  onChange,
}: RecordOptionsProps): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <View>
      <OptionRow
        role="radio"
        label={allLabel}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {query.data === undefined && (
        <QueryPlaceholder
          query={query}
          skeleton={<RowsSkeleton rowCount={3} />}
        />
      )}
      {query.data?.map(({id, name}) => (
        <OptionRow
          key={id}
          role="radio"
          label={name}
          isSelected={id === value?.id}
          onPress={() => onChange({id, name})}
        />
      ))}
      {query.hasNextPage && query.fetchNextPage && (
        <TextLink label={t('filters.showMore')} onPress={query.fetchNextPage} />
      )}
    </View>
  );
}
