import {useLayoutEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  useMarkNotificationsReadMutation,
  useNotificationsInfiniteQuery,
} from '../../api';
import {
  EmptyState,
  IconButton,
  PagedList,
  TextLink,
  useIsLargeText,
} from '../../components';
import {
  useAppSelector,
  useMembership,
  usePagedLoadState,
  useRunAction,
} from '../../hooks';
import type {ScreenProps} from '../../navigation/types';
import {selectUnreadCount} from '../../store/selectors';
import {spacing} from '../../theme';
import {formatDay, getCalendarDate} from '../../utils';
import {NotificationRow} from './NotificationRow';
import {PermissionHint} from './PermissionHint';

function MarkAllReadLink(): ReactElement {
  const {t} = useTranslation('notifications');
  const isLargeText = useIsLargeText();
  const runAction = useRunAction();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  function markAllRead(): Promise<boolean> {
    return runAction(
      markNotificationsRead({notificationsRead: {}}).unwrap(),
      t('markedAllRead'),
    );
  }

  const action = {label: t('markAllRead'), onPress: markAllRead};
  // A large label would leave no room for the title.
  return isLargeText ? (
    <IconButton {...action} icon="check-all" color="onPrimary" />
  ) : (
    <TextLink {...action} color="onPrimary" style={styles.link} />
  );
}

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactElement {
  const {t} = useTranslation('notifications');
  const {role} = useMembership();
  const query = usePagedLoadState(useNotificationsInfiniteQuery());
  const unreadCount = useAppSelector(selectUnreadCount);
  const hasUnread =
    query.data !== undefined &&
    (unreadCount > 0 || query.data.some(({read}) => !read));

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => hasUnread && <MarkAllReadLink />,
    });
  }, [navigation, hasUnread]);

  return (
    <PagedList
      query={query}
      getKey={notification => notification.id}
      getSectionTitle={({created_at}) => formatDay(getCalendarDate(created_at))}
      renderItem={notification => (
        <NotificationRow notification={notification} />
      )}
      header={<PermissionHint />}
      empty={
        <EmptyState
          icon="bell-outline"
          title={t('emptyTitle')}
          message={t(`emptyMessage.${role}`)}
          action={{
            label: t('emptyAction'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  link: {maxWidth: '45%', marginRight: spacing.md},
});
