import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useGetAdminDashboardQuery, useGetEmployeeDashboardQuery} from '../api';
import {Icon, type IconName} from '../components';
import {useIsSubscriptionRequired, useMembership} from '../hooks';
import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {AdminHomeScreen} from '../screens/admin/AdminHomeScreen';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {EmployeeHomeScreen} from '../screens/employee/EmployeeHomeScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {ReviewQueueScreen} from '../screens/review/ReviewQueueScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {COUNT_FONT_FAMILY, useTheme} from '../theme';
import {formatBadgeCount} from '../utils';
import {TabScreenHeader} from './headers';
import type {ScreenProps, TabParamList} from './types';
import {useOpenTappedAlert} from './useOpenTappedAlert';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

function createIconOption(name: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => (
      <Icon name={name} color={focused ? 'link' : 'textSecondary'} />
    ),
  };
}

function useTabOptions(): (
  routeName: keyof TabParamList,
) => BottomTabNavigationOptions {
  const {t} = useTranslation('navigation');
  const {colors, typography} = useTheme().theme;
  const {bottom} = useSafeAreaInsets();
  return routeName => ({
    title: t(`tabs.${routeName}`),
    tabBarAccessibilityLabel: t(`tabs.${routeName}`),
    header: props => <TabScreenHeader {...props} />,
    tabBarActiveTintColor: colors.link,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      ...typography.variants.caption,
      fontFamily: typography.fonts.Medium,
      // A label as narrow as its text clips a Devanagari sign that overhangs.
      alignSelf: 'stretch',
    },
    tabBarBadgeStyle: {
      end: -8,
      // The badge is at most as wide as the icon, where the default padding truncates "99+".
      paddingHorizontal: 2,
      color: colors.onPrimary,
      fontFamily: COUNT_FONT_FAMILY,
      fontSize: typography.variants.badge.fontSize,
    },
    tabBarStyle: {height: TAB_BAR_HEIGHT + bottom},
  });
}

export function TabNavigator({navigation}: ScreenProps<'Tabs'>): ReactElement {
  const {t} = useTranslation('navigation');
  const getTabOptions = useTabOptions();
  const isAdmin = useMembership().role === 'admin';
  const adminDashboard = useGetAdminDashboardQuery(undefined, {skip: !isAdmin});
  const employeeDashboard = useGetEmployeeDashboardQuery(undefined, {
    skip: isAdmin,
  });
  const dashboard = isAdmin ? adminDashboard : employeeDashboard;
  const pendingCount = adminDashboard.data?.pending_count ?? 0;
  const isSubscriptionRequired = useIsSubscriptionRequired();

  useEffect(() => {
    if (isSubscriptionRequired) {
      navigation.navigate('Subscribe');
    }
  }, [navigation, isSubscriptionRequired]);
  useOpenTappedAlert();
  // The home screen's requests go first.
  useLiveUpdates(dashboard.data !== undefined);

  const badgeOptions = pendingCount > 0 && {
    tabBarBadge: formatBadgeCount(pendingCount),
    tabBarAccessibilityLabel: t('reviewTabLabel', {pendingCount}),
  };

  return (
    <Tab.Navigator screenOptions={({route}) => getTabOptions(route.name)}>
      <Tab.Screen
        name="Home"
        component={isAdmin ? AdminHomeScreen : EmployeeHomeScreen}
        options={createIconOption(isAdmin ? 'account-group' : 'wallet')}
      />
      {isAdmin && (
        <Tab.Screen
          name="ReviewQueue"
          component={ReviewQueueScreen}
          options={{
            ...createIconOption('receipt-text-check-outline'),
            ...badgeOptions,
          }}
        />
      )}
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createIconOption('calendar-month-outline')}
      />
      {isAdmin && (
        <Tab.Screen
          name="Reports"
          component={ReportsScreen}
          options={createIconOption('chart-donut')}
        />
      )}
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createIconOption('cog-outline')}
      />
    </Tab.Navigator>
  );
}
