import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Avatar,
  ListRow,
  OfflineBanner,
  RowGroup,
  Screen,
  Text,
} from '../../components';
import {useIsOnline, useMembership, useRefresh, useSession} from '../../hooks';
import {usePlatform} from '../../platform/PlatformContext';
import {joinDetails} from '../../utils';
import {AccountRows} from './AccountRows';
import {BusinessSection} from './BusinessSection';
import {CashSection} from './CashSection';
import {DeletionBanner} from './DeletionBanner';
import {EmailAlertsRow} from './EmailAlertsRow';
import {PhoneSection} from './PhoneSection';
import {PlanCard} from './PlanCard';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const {version} = usePlatform().appInfo;
  const {account} = useSession();
  const {name, role} = useMembership();
  const isOnline = useIsOnline();
  const refresh = useRefresh();
  return (
    <Screen onRefresh={refresh}>
      {!isOnline && <OfflineBanner />}
      <DeletionBanner />
      <RowGroup>
        <ListRow
          hasChevron
          leading={<Avatar name={name} size={56} />}
          title={name}
          subtitle={joinDetails(t(`common:role.${role}`), account?.email)}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <PlanCard />
      {role === 'admin' ? <BusinessSection /> : <CashSection />}
      <PhoneSection />
      <RowGroup>
        <EmailAlertsRow />
      </RowGroup>
      <AccountRows />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', {version})}
      </Text>
    </Screen>
  );
}
