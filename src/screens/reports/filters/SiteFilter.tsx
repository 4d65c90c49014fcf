import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSitesInfiniteQuery} from '../../../api';
import {Sheet} from '../../../components';
import {usePagedLoadState} from '../../../hooks';
import type {NamedRecord} from '../reportFilters';
import {RecordOptions} from './RecordOptions';
import {SheetFilter, type FilterProps} from './SheetFilter';

/** Renders nothing for a business without sites. */
export function SiteFilter({
  value,
  onChange,
}: FilterProps<NamedRecord | null>): ReactElement | null {
  const {t} = useTranslation(['reports', 'common']);
  const sites = usePagedLoadState(useSitesInfiniteQuery());
  if (!sites.data?.length) {
    return null;
  }
  return (
    <SheetFilter
      name={t('common:fields.site')}
      label={value?.name ?? t('filters.allSites')}
      value={value}
      onChange={onChange}
      renderSheet={({sheet, ...props}) => (
        <Sheet {...sheet}>
          <RecordOptions
            {...props}
            query={sites}
            allLabel={t('filters.allSites')}
          />
        </Sheet>
      )}
    />
  );
}
