import type {
  AlertReference,
  PushGateway,
  PushGatewayOptions,
  SystemAlerts,
} from '../../src/platform/push';

export interface RecordedPush {
  memberId: string;
  title: string;
  body: string;
  ref: AlertReference;
}

// The frame and the app are separate windows, which share storage and channels.
export const PUSHES_STORAGE_KEY = 'pushes';
export const ALERT_TAP_CHANNEL = 'alert-taps';

export function getRecordedPushes(): RecordedPush[] {
  return JSON.parse(localStorage.getItem(PUSHES_STORAGE_KEY) ?? '[]');
}

export function tapAlert(ref: AlertReference): void {
  new BroadcastChannel(ALERT_TAP_CHANNEL).postMessage(ref);
}

export function createPushGateway(options: PushGatewayOptions): PushGateway {
  return {
    registerDevice: options.postDevice,
    async send(memberId, title, body, ref) {
      const pushes = [...getRecordedPushes(), {memberId, title, body, ref}];
      localStorage.setItem(PUSHES_STORAGE_KEY, JSON.stringify(pushes));
    },
  };
}

export const systemAlerts: SystemAlerts = {
  subscribeToTaps(listener) {
    const channel = new BroadcastChannel(ALERT_TAP_CHANNEL);
    channel.onmessage = event => listener(event.data);
    return () => channel.close();
  },
  dismissAll: async () => localStorage.removeItem(PUSHES_STORAGE_KEY),
};
