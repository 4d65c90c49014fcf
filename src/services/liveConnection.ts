import type {Connection} from '../api/client';
import type {NotificationResponse} from '../api/generated';
import type {Network} from '../platform/network';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;
const MEMBERSHIP_ENDED_CLOSE_CODE = 4403;

type ServerMessage =
  | {event: 'ready'}
  | {event: 'notification'; notification: NotificationResponse};

interface LiveConnectionListeners {
  /** The server accepted the session. Notifications before this point were not delivered. */
  onReady(isReconnect: boolean): void;
  onNotification(notification: NotificationResponse): void;
  /** The server closed the socket because the session or the membership ended. */
  onAccessEnded(): void;
}

/** Keeps one WebSocket open, reconnecting with backoff. Returns the function that closes it. */
export function openLiveConnection(
  network: Network,
  {serverUrl, token, organizationId}: Connection,
  listeners: LiveConnectionListeners,
): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnect(): void {
    const delayMs = Math.min(
      INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // Jitter spreads the phones' reconnects after a server restart.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    socket = network.createWebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    // The token goes in a message because proxies log URLs.
    socket.onopen = () =>
      socket.send(JSON.stringify({token, organization_id: organizationId}));
    socket.onmessage = event => {
      const message: ServerMessage = JSON.parse(event.data);
      if (message.event === 'ready') {
        listeners.onReady(failureCount > 0);
        failureCount = 0;
      } else if (message.event === 'notification') {
        listeners.onNotification(message.notification);
      }
    };
    socket.onclose = ({code}) => {
      scheduleReconnect();
      if (
        code === SESSION_ENDED_CLOSE_CODE ||
        code === MEMBERSHIP_ENDED_CLOSE_CODE
      ) {
        listeners.onAccessEnded();
      }
    };
  }

  connect();

  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
