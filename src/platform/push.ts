export type DevicePlatform = 'android' | 'ios';

/** Identifies the notification behind a system alert, and the record that it opens. */
export interface AlertReference {
  organizationId: string;
  notificationId: string;
  notificationType: string;
  refId: string;
}

export interface PushGateway {
  registerDevice(token: string, platform: DevicePlatform): Promise<void>;
  send(
    memberId: string,
    title: string,
    body: string,
    ref: AlertReference,
  ): Promise<void>;
}

export interface PushGatewayOptions {
  /** Sends `POST /devices` with the current session. */
  postDevice(token: string, platform: DevicePlatform): Promise<void>;
  /** The Android notification channel's name, in the user's language. */
  getChannelName(): string;
}

export interface SystemAlerts {
  /**
   * Calls `listener` for each tapped alert, including the one that launched
   * the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (ref: AlertReference) => void): () => void;
  dismissAll(): Promise<void>;
}
