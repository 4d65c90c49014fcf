import type {BottomTabHeaderProps} from '@react-navigation/bottom-tabs';
import type {NativeStackHeaderProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';

import {StackHeader, TabHeader} from '../components';
import {useAppSelector, useMembership} from '../hooks';
import {selectUnreadCount} from '../store/selectors';
import {BusinessSheet} from './BusinessSwitcher';

export function StackScreenHeader({
  navigation,
  options,
  back,
}: NativeStackHeaderProps): ReactElement {
  const canGoBack = back !== undefined;
  return (
    <StackHeader
      title={options.title ?? ''}
      onBack={canGoBack ? () => navigation.goBack() : undefined}
      right={options.headerRight?.({canGoBack})}
    />
  );
}

export function TabScreenHeader({
  navigation,
  route,
  options,
}: BottomTabHeaderProps): ReactElement {
  const {organization} = useMembership();
  const unreadCount = useAppSelector(selectUnreadCount);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isHome = route.name === 'Home';
  return (
    <>
      <TabHeader
        title={isHome ? organization.name : (options.title ?? '')}
        unreadCount={unreadCount}
        onOpenNotifications={() => navigation.navigate('Notifications')}
        onSwitchBusiness={isHome ? () => setIsSheetVisible(true) : undefined}
      />
      {isHome && (
        <BusinessSheet
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
