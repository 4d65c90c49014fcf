import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Banner,
  EmptyState,
  OfflineBanner,
  Screen,
  SectionHeader,
} from '../../components';
import {
  useDrafts,
  useIsOnline,
  useRefresh,
  useUnreadableDraftCount,
} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, sumAmounts} from '../../utils';
import {DraftCard} from './DraftCard';

export function SyncQueueScreen({
  navigation,
}: ScreenProps<'SyncQueue'>): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  const unreadableCount = useUnreadableDraftCount();
  const drafts = useDrafts().filter(({status}) => status !== 'synced');
  const total = sumAmounts(drafts.map(({amount}) => amount));

  return (
    <Screen onRefresh={refresh}>
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          message={t('unreadable', {count: unreadableCount})}
        />
      )}
      {drafts.length > 0 && (
        <>
          {isOnline ? (
            <Banner tone="primary" message={t('explanation')} />
          ) : (
            <OfflineBanner message={t('offline')} />
          )}
          <SectionHeader
            title={t('summary', {
              count: drafts.length,
              amount: formatMoney(total),
            })}
          />
          {drafts.map(draft => (
            <DraftCard key={draft.id} draft={draft} />
          ))}
        </>
      )}
      {drafts.length === 0 && unreadableCount === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{label: t('common:actions.done'), onPress: navigation.goBack}}
        />
      )}
    </Screen>
  );
}
