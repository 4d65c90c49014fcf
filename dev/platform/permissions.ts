import type {Permissions} from '../../src/platform/permissions';

/** Holds a comma-separated list, such as "camera,notifications". */
export const DENIED_PERMISSIONS_STORAGE_KEY = 'denied-permissions';

async function checkPermission(name: string): Promise<boolean> {
  return !localStorage.getItem(DENIED_PERMISSIONS_STORAGE_KEY)?.includes(name);
}

export const permissions: Permissions = {
  requestCamera: () => checkPermission('camera'),
  requestNotifications: () => checkPermission('notifications'),
  checkNotifications: () => checkPermission('notifications'),
  // Acts as a user who grants everything in the system settings.
  openSystemSettings: async () =>
    localStorage.removeItem(DENIED_PERMISSIONS_STORAGE_KEY),
};
