import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {NotificationResponse, NotificationType} from '../../api';
import {
  IconAvatar,
  Text,
  Touchable,
  useIsLargeText,
  type IconName,
} from '../../components';
import {useMembership, useOpenNotification} from '../../hooks';
import {describeNotification} from '../../services/notificationText';
import {makeStyles, radius, spacing, type Tone} from '../../theme';
import {formatTime, joinDetails} from '../../utils';

const TYPE_STYLES: Record<NotificationType, {icon: IconName; tone: Tone}> = {
  expense_submitted: {icon: 'receipt-text-outline', tone: 'primary'},
  expense_updated: {icon: 'pencil-outline', tone: 'primary'},
  expense_approved: {icon: 'check', tone: 'success'},
  expense_rejected: {icon: 'close', tone: 'danger'},
  expense_reopened: {icon: 'lock-open-variant-outline', tone: 'warning'},
  expense_withdrawn: {icon: 'undo-variant', tone: 'neutral'},
  low_balance: {icon: 'arrow-down', tone: 'danger'},
  cash_assigned: {icon: 'cash-plus', tone: 'success'},
  cash_returned: {icon: 'cash-minus', tone: 'neutral'},
  cash_corrected: {icon: 'cash-edit', tone: 'warning'},
  cash_requested: {icon: 'hand-coin-outline', tone: 'warning'},
  cash_request_declined: {icon: 'cash-remove', tone: 'danger'},
  deletion_requested: {icon: 'account-remove-outline', tone: 'danger'},
};

function NotificationRowContent({
  notification,
}: {
  notification: NotificationResponse;
}): ReactElement {
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const openNotification = useOpenNotification();
  const {title, body} = describeNotification(notification, useMembership().id);
  const time = formatTime(notification.created_at);
  const isUnread = !notification.read;
  return (
    <Touchable
      aria-label={joinDetails(isUnread && t('unread'), title, body, time)}
      onPress={() => openNotification(notification)}
      style={styles.row}>
      <IconAvatar {...TYPE_STYLES[notification.type]} />
      <View style={styles.body}>
        <View style={[styles.heading, isLargeText && styles.stackedHeading]}>
          <Text
            variant="rowTitle"
            weight={isUnread ? 'SemiBold' : 'Regular'}
            style={isLargeText ? styles.stackedTitle : styles.title}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'link' : 'textSecondary'}>
            {time}
          </Text>
          {isUnread && <View style={styles.unreadMarker} />}
        </View>
        <Text variant="small" color={isUnread ? 'text' : 'textSecondary'}>
          {body}
        </Text>
      </View>
    </Touchable>
  );
}

export const NotificationRow = memo(NotificationRowContent);

const useStyles = makeStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: {flex: 1, gap: 2},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  stackedHeading: {flexWrap: 'wrap', rowGap: 0},
  stackedTitle: {width: '100%'},
  unreadMarker: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
}));
