import type {NotificationResponse, Page} from '../api';
import {i18n} from '../i18n';
import type {PushGateway} from '../platform/push';
import {reportIfRejected} from '../services/errorReporting';
import {describeNotification} from '../services/notificationText';
import type {AppThunk} from './rootReducer';
import {selectMembership} from './selectors';

/** A long absence produces at most this many system alerts; the rest stay in the app. */
const CATCH_UP_LIMIT = 5;

export function createPushGateway(): AppThunk<PushGateway> {
  return (_dispatch, _getState, {platform, apiClient}) =>
    platform.createPushGateway({
      postDevice: (token, devicePlatform) =>
        apiClient.request({
          method: 'POST',
          url: '/devices',
          data: {token, platform: devicePlatform},
        }),
      getChannelName: () => i18n.t('alerts:channelName'),
    });
}

/** Never rejects: in-app alerts need neither step, and the next launch repeats both. */
export function enableSystemAlerts(
  pushGateway: PushGateway,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {platform}) => {
    await Promise.allSettled([
      platform.permissions.requestNotifications(),
      pushGateway.registerDevice(
        getState().preferences.installationId,
        platform.appInfo.devicePlatform,
      ),
    ]);
  };
}

export function showSystemAlert(
  pushGateway: PushGateway,
  notification: NotificationResponse,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {platform}) => {
    const membership = selectMembership(getState());
    if (!membership) {
      return;
    }
    const {title, body} = describeNotification(notification, membership.id);
    await reportIfRejected(
      platform.crashReporter,
      pushGateway.send(membership.id, title, body, {
        organizationId: membership.organization.id,
        notificationId: notification.id,
        notificationType: notification.type,
        refId: notification.ref_id,
      }),
    );
  };
}

/** Resolves to the unread notifications created since `sinceMs`, oldest first. */
export function fetchMissedNotifications(
  sinceMs: number,
): AppThunk<Promise<NotificationResponse[]>> {
  return async (_dispatch, _getState, {apiClient}) => {
    const {items} = await apiClient.request<Page<NotificationResponse>>({
      url: '/notifications',
      params: {limit: CATCH_UP_LIMIT},
    });
    return items
      .filter(
        ({read, created_at}) => !read && Date.parse(created_at) >= sinceMs,
      )
      .reverse();
  };
}
