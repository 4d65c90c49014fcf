/** When this item is set, the app has no default server, as in a release built without one. */
export const NO_DEFAULT_SERVER_STORAGE_KEY = 'no-default-server';
