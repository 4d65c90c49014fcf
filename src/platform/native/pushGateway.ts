import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import type {PushGateway, PushGatewayOptions} from '../push';

/** Android renders a notification's title and body as HTML. */
function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function formatAlertText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function createPushGateway({
  postDevice,
  getChannelName,
}: PushGatewayOptions): PushGateway {
  return {
    registerDevice: postDevice,
    async send(_memberId, title, body, ref) {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
        return;
      }
      // Repeating this call renames the channel after a change of language.
      const channelId = await notifee.createChannel({
        id: 'alerts',
        name: getChannelName(),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      const text = formatAlertText(body);
      await notifee.displayNotification({
        id: ref.notificationId,
        title: formatAlertText(title),
        body: text,
        data: {...ref},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
          showTimestamp: true,
          // Notifee rejects a big-text style whose text is empty.
          ...(text && {style: {type: AndroidStyle.BIGTEXT, text}}),
        },
        ios: {sound: 'default', threadId: ref.organizationId},
      });
    },
  };
}
