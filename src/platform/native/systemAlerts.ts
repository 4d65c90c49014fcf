import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type {AlertReference, SystemAlerts} from '../push';

function readReference(notification?: Notification): AlertReference | null {
  const {organizationId, notificationId, notificationType, refId} =
    notification?.data ?? {};
  return typeof organizationId === 'string' &&
    typeof notificationId === 'string' &&
    typeof notificationType === 'string' &&
    typeof refId === 'string'
    ? {organizationId, notificationId, notificationType, refId}
    : null;
}

/** Call once at start-up: Notifee needs its background handler before any component mounts. */
export function createSystemAlerts(): SystemAlerts {
  const listeners = new Set<(ref: AlertReference) => void>();
  const tappedIds = new Set<string>();
  const pendingTaps: AlertReference[] = [];

  function deliverPendingTaps(): void {
    if (listeners.size > 0) {
      for (const ref of pendingTaps.splice(0)) {
        listeners.forEach(listener => listener(ref));
      }
    }
  }

  function handleTap(notification?: Notification): void {
    const ref = readReference(notification);
    // A cold start reports one tap twice: as an event and as the initial notification.
    if (ref && !tappedIds.has(ref.notificationId)) {
      tappedIds.add(ref.notificationId);
      pendingTaps.push(ref);
      deliverPendingTaps();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribeToTaps(listener) {
      listeners.add(listener);
      deliverPendingTaps();
      // Android reads this from the activity, which may not exist at start-up.
      notifee
        .getInitialNotification()
        .then(initial => handleTap(initial?.notification));
      return () => {
        listeners.delete(listener);
      };
    },
    dismissAll() {
      pendingTaps.length = 0;
      return notifee.cancelAllNotifications();
    },
  };
}
