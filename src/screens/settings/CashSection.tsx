import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup, SectionHeader, SettingsRow} from '../../components';
import {useUnsentDraftCount} from '../../hooks';

export function CashSection(): ReactElement {
  const {t} = useTranslation(['settings', 'navigation']);
  const navigation = useNavigation();
  const draftCount = useUnsentDraftCount();
  return (
    <>
      <SectionHeader title={t('sections.cash')} />
      <RowGroup>
        <SettingsRow
          icon="file-document-outline"
          label={t('navigation:titles.Statement')}
          onPress={() => navigation.navigate('Statement', {})}
        />
        <SettingsRow
          icon="cloud-upload-outline"
          label={t('navigation:titles.SyncQueue')}
          value={draftCount > 0 ? String(draftCount) : t('noDrafts')}
          onPress={() => navigation.navigate('SyncQueue')}
        />
      </RowGroup>
    </>
  );
}
