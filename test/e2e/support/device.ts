import type {Locator, Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {AIRPLANE_MODE_STORAGE_KEY} from '../../../dev/platform/connectivity';
import {DENIED_PERMISSIONS_STORAGE_KEY} from '../../../dev/platform/permissions';
import {
  ALERT_TAP_CHANNEL,
  PUSHES_STORAGE_KEY,
  type RecordedPush,
} from '../../../dev/platform/push';
import {
  KEY_VALUE_STORAGE_PREFIX,
  SECURE_STORAGE_PREFIX,
} from '../../../dev/platform/storage';
import type {Language} from '../../../src/api/generated';
import {saveSession} from '../../../src/services/sessionStorage';
import {saveLanguage} from '../../support/preferences';
import {getServerUrl, type Account} from './accounts';

export interface LaunchOptions {
  language?: Language;
  deniedPermissions?: ('camera' | 'notifications')[];
}

async function buildStorageItems(
  account: Account | null,
  {language, deniedPermissions = []}: LaunchOptions,
) {
  const items: Record<string, string> = {
    [DENIED_PERMISSIONS_STORAGE_KEY]: deniedPermissions.join(),
  };
  const createRecorder = (prefix: string) => ({
    getItem: async () => null,
    getAllKeys: async () => [],
    removeItem: async () => {},
    async setItem(key: string, value: string) {
      items[prefix + key] = value;
    },
  });
  if (account) {
    await saveSession(createRecorder(SECURE_STORAGE_PREFIX), {
      token: account.token,
      serverUrl: getServerUrl(),
      userId: null,
      organizationId: null,
    });
  }
  if (language) {
    await saveLanguage(createRecorder(KEY_VALUE_STORAGE_PREFIX), language);
  }
  return items;
}

/** Starts the app with the session of `account`, or at Sign-in when it is null. */
export async function launchApp(
  page: Page,
  account: Account | null,
  options: LaunchOptions = {},
) {
  await page.addInitScript(
    ({items, launchId}) => {
      // A reload is an app restart, which must keep what the app has stored since.
      if (!localStorage.getItem(launchId)) {
        Object.assign(localStorage, items, {[launchId]: 'done'});
      }
    },
    {items: await buildStorageItems(account, options), launchId: randomUUID()},
  );
  await page.goto('/');
}

/** Presses `trigger`, and answers the camera or gallery picker that it opens. */
export async function attachPhotos(trigger: Locator, ...jpegs: Buffer[]) {
  const [chooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await chooser.setFiles(
    jpegs.map((buffer, index) => ({
      name: `bill-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Presses `trigger`, and returns the file that the app shares. Text arrives as shared.txt. */
export async function receiveSharedFile(trigger: Locator) {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download'),
    trigger.click(),
  ]);
  return {fileName: download.suggestedFilename(), path: await download.path()};
}

const isAppAsset = (url: URL) => !url.pathname.startsWith('/api/');

/** Turns airplane mode on. The app's own files still load, as they do on a phone. */
export async function goOffline(page: Page) {
  await page.route(isAppAsset, async route =>
    route.fulfill({response: await route.fetch()}),
  );
  await page.context().setOffline(true);
  await page.evaluate(
    key => localStorage.setItem(key, 'on'),
    AIRPLANE_MODE_STORAGE_KEY,
  );
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await page.evaluate(key => {
    localStorage.removeItem(key);
    window.dispatchEvent(new Event('online'));
  }, AIRPLANE_MODE_STORAGE_KEY);
}

/** Returns the system alerts that this device has shown, oldest first. */
export async function getPushes(page: Page): Promise<RecordedPush[]> {
  const json = await page.evaluate(
    key => localStorage.getItem(key),
    PUSHES_STORAGE_KEY,
  );
  return JSON.parse(json ?? '[]');
}

export async function tapPush(page: Page, {ref}: RecordedPush) {
  await page.evaluate(
    ({channel, message}) => new BroadcastChannel(channel).postMessage(message),
    {channel: ALERT_TAP_CHANNEL, message: ref},
  );
}

/** Resolves once the app has read the notifications that predate its live connection. */
export async function waitUntilLive(page: Page) {
  await page.waitForFunction(() =>
    performance
      .getEntriesByType('resource')
      .some(({name}) => name.includes('/api/notifications')),
  );
}
