import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSitesInfiniteQuery} from '../../api';
import {RowGroup, SectionHeader, SettingsRow} from '../../components';
import {useMembership, usePagedLoadState} from '../../hooks';
import {formatMoney} from '../../utils';

function useActiveSiteCountLabel(): string | undefined {
  const {data: sites, hasNextPage} = usePagedLoadState(useSitesInfiniteQuery());
  const count = sites?.filter(site => site.active).length;
  if (!count) {
    return undefined;
  }
  // Archived sites sort last, so one of them ends the active ones.
  return hasNextPage && count === sites?.length ? `${count}+` : `${count}`;
}

export function BusinessSection(): ReactElement {
  const {t} = useTranslation(['settings', 'navigation']);
  const navigation = useNavigation();
  const {organization} = useMembership();
  const siteCountLabel = useActiveSiteCountLabel();
  const openBusiness = (): void => navigation.navigate('BusinessSettings');
  return (
    <>
      <SectionHeader title={t('sections.business')} />
      <RowGroup>
        <SettingsRow
          icon="storefront-outline"
          label={t('business.shortName')}
          value={organization.name}
          onPress={openBusiness}
        />
        <SettingsRow
          icon="bell-alert-outline"
          label={t('business.threshold')}
          value={formatMoney(organization.default_threshold)}
          onPress={openBusiness}
        />
        <SettingsRow
          icon="map-marker-outline"
          label={t('navigation:titles.Sites')}
          value={siteCountLabel}
          onPress={() => navigation.navigate('Sites')}
        />
        <SettingsRow
          icon="shield-account-outline"
          label={t('navigation:titles.Admins')}
          onPress={() => navigation.navigate('Admins')}
        />
      </RowGroup>
    </>
  );
}
