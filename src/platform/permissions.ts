export interface Permissions {
  /** Prompts when the system allows it, and resolves to whether access is granted. */
  requestCamera(): Promise<boolean>;
  requestNotifications(): Promise<boolean>;
  checkNotifications(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
