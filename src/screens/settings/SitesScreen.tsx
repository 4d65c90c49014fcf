import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSitesInfiniteQuery, type SiteResponse} from '../../api';
import {
  EmptyState,
  IconAvatar,
  ListRow,
  PagedList,
  type Action,
} from '../../components';
import {usePagedLoadState} from '../../hooks';
import {SiteSheet} from './SiteSheet';

export function SitesScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const query = usePagedLoadState(useSitesInfiniteQuery());
  const [sheet, setSheet] = useState<{site?: SiteResponse}>();
  const addAction: Action = {
    label: t('sites.add'),
    icon: 'plus',
    onPress: () => setSheet({}),
  };
  return (
    <>
      <PagedList
        query={query}
        getKey={site => site.id}
        getSectionTitle={site =>
          t(site.active ? 'sites.activeSection' : 'sites.archivedSection')
        }
        renderItem={site => (
          <ListRow
            hasChevron
            title={site.name}
            leading={
              <IconAvatar
                icon={site.active ? 'map-marker-outline' : 'archive-outline'}
                tone={site.active ? 'primary' : 'neutral'}
              />
            }
            onPress={() => setSheet({site})}
          />
        )}
        empty={
          <EmptyState
            icon="map-marker-plus-outline"
            title={t('sites.emptyTitle')}
            message={t('sites.emptyMessage')}
            action={addAction}
          />
        }
        fab={query.data?.length ? addAction : undefined}
      />
      {sheet && (
        <SiteSheet site={sheet.site} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}
