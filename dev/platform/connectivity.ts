import type {Connectivity} from '../../src/platform/network';

/** Chromium's offline emulation resets `navigator.onLine` on reload, so tests also set this key. */
export const AIRPLANE_MODE_STORAGE_KEY = 'airplane-mode';

export const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = {signal: controller.signal};
    const notifyListener = (): void =>
      listener(
        navigator.onLine && !localStorage.getItem(AIRPLANE_MODE_STORAGE_KEY),
      );
    window.addEventListener('online', notifyListener, options);
    window.addEventListener('offline', notifyListener, options);
    notifyListener();
    return () => controller.abort();
  },
};
