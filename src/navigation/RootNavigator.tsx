import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetAccountQuery} from '../api';
import {useAppSelector, useSession} from '../hooks';
import {useNavigationTheme} from '../theme';
import {AccountPlaceholder} from './AccountPlaceholder';
import {StackScreenHeader} from './headers';
import {navigationRef} from './navigationRef';
import {getSignedInScreens, signedOutScreens, Stack} from './stackScreens';
import {TappedBusinessSelector} from './TappedBusinessSelector';

export function RootNavigator(): ReactElement {
  const {t} = useTranslation('navigation');
  const theme = useNavigationTheme();
  const isSignedIn = useAppSelector(state => state.session.token !== null);
  const {account, membership} = useSession();
  const {error} = useGetAccountQuery(undefined, {
    skip: !isSignedIn,
    selectFromResult: result => ({error: result.error}),
  });

  if (isSignedIn && !account) {
    return <AccountPlaceholder error={error} />;
  }

  // A new key closes every open screen, so none outlives its user, business or access.
  const navigationKey = [
    account?.id,
    membership?.organization.id,
    membership?.active,
  ].join('/');

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        layout={({children}) => (
          <TappedBusinessSelector>{children}</TappedBusinessSelector>
        )}
        screenOptions={({route}) => ({
          title:
            route.name === 'Tabs' ? t('tabs.Home') : t(`titles.${route.name}`),
          header: props => <StackScreenHeader {...props} />,
        })}>
        <Stack.Group navigationKey={navigationKey}>
          {isSignedIn ? getSignedInScreens(membership) : signedOutScreens}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
