import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import {useUnreadableDraftCount, type Draft} from '../../hooks';

/** A backdated draft can be far down the timeline, so the top of Home reports failures. */
export function SyncProblemBanner({
  drafts,
}: {
  drafts: Draft[];
}): ReactElement | null {
  const {t} = useTranslation(['sync', 'expense']);
  const {navigate} = useNavigation();
  const problemCount =
    useUnreadableDraftCount() +
    drafts.filter(({status}) => status === 'failed' || status === 'refused')
      .length;
  if (problemCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      message={t('unsent', {count: problemCount})}
      action={{
        label: t('expense:home.view'),
        onPress: () => navigate('SyncQueue'),
      }}
    />
  );
}
