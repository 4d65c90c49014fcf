import {api, type NotificationResponse} from '../api';
import type {PushGateway} from '../platform/push';
import {openLiveConnection} from '../services/liveConnection';
import {fetchMissedNotifications, showSystemAlert} from './alertThunks';
import {syncDrafts} from './draftSync';
import {refreshServerData} from './queryThunks';
import type {AppThunk} from './rootReducer';

/** What one business's successive connections share, so that no alert shows twice. */
export interface AlertHistory {
  startedAtMs: number;
  shownIds: Set<string>;
}

/** Turns the selected business's notifications into refreshes and system alerts. Returns the stop function. */
export function startLiveUpdates(
  pushGateway: PushGateway,
  {startedAtMs, shownIds}: AlertHistory,
): AppThunk<() => void> {
  return (dispatch, _getState, {platform, apiClient}) => {
    let isStopped = false;

    function handleNotifications(notifications: NotificationResponse[]): void {
      const unseen = notifications.filter(({id}) => !shownIds.has(id));
      if (isStopped || unseen.length === 0) {
        return;
      }
      dispatch(refreshServerData());
      for (const notification of unseen) {
        shownIds.add(notification.id);
        dispatch(showSystemAlert(pushGateway, notification));
      }
    }

    const closeConnection = openLiveConnection(
      platform.network,
      apiClient.getConnection(),
      {
        onReady(isReconnect) {
          if (isReconnect) {
            dispatch(refreshServerData());
            dispatch(syncDrafts());
          }
          // A failed catch-up loses only system alerts; the Notifications screen has them all.
          dispatch(fetchMissedNotifications(startedAtMs))
            .catch(() => [])
            .then(handleNotifications);
        },
        onNotification: notification => handleNotifications([notification]),
        onAccessEnded: () => dispatch(api.util.invalidateTags(['Account'])),
      },
    );

    return () => {
      isStopped = true;
      closeConnection();
    };
  };
}
