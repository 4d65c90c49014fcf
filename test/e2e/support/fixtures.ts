import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import type {Account, Member} from './accounts';
import {renderBill, type CreateBill} from './bills';
import {launchApp, type LaunchOptions} from './device';
import {addMember, createBusiness} from './records';

interface TestFixtures {
  /** The admin of a new business, "Sharma Electricals". */
  admin: Member;
  /** Ramesh Kumar, who has joined the business of `admin` and holds no cash. */
  employee: Member;
  /** Opens the app on a device of its own: a separate browser context. */
  openApp(account: Account | null, options?: LaunchOptions): Promise<Page>;
  /** Fails the test when a page throws, or the app reports a crash. */
  watchErrors(context: BrowserContext): void;
}

export const test = baseTest.extend<TestFixtures, {createBill: CreateBill}>({
  admin: async ({}, provide) => provide(await createBusiness()),

  employee: async ({admin}, provide) => provide(await addMember(admin)),

  createBill: [
    async ({browser}, provide) => {
      let page: Promise<Page> | undefined;
      await provide(async amount => {
        page ??= browser.newPage();
        return renderBill(await page, amount);
      });
    },
    {scope: 'worker'},
  ],

  watchErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(context =>
      context.on('weberror', event => errors.push(event.error())),
    );
    expect(errors.map(error => error.stack ?? error.message)).toEqual([]);
  },

  openApp: async ({browser, watchErrors}, provide) => {
    const pages: Page[] = [];
    await provide(async (account, options) => {
      const context = await browser.newContext();
      watchErrors(context);
      const page = await context.newPage();
      pages.push(page);
      await launchApp(page, account, options);
      return page;
    });
    for (const page of pages) {
      await page.unrouteAll({behavior: 'ignoreErrors'});
      await page.context().close();
    }
  },
});
