import {randomUUID} from 'node:crypto';

import type {AccountResponse} from '../../src/api/generated';
import {expect, scene} from './support';

scene('shell/account-loading', async ({page, business, network, openApp}) => {
  await network.holdRequests('GET /me');
  await openApp(business.admin);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
});

scene('shell/account-error', async ({page, business, network, openApp, t}) => {
  await network.failRequests('GET /me');
  await openApp(business.admin);
  await expect(page.getByText(t('common:states.errorTitle'))).toBeVisible();
});

scene('shell/switcher', async ({page, business, network, openApp, t}) => {
  await network.transformResponses('GET /me', (account: AccountResponse) => {
    const [first] = account.memberships;
    const buildMembership = (name: string, active: boolean) => ({
      ...first,
      active,
      role: 'employee',
      organization: {...first.organization, id: randomUUID(), name},
    });
    return {
      ...account,
      memberships: [
        first,
        buildMembership('Patil Events', true),
        buildMembership('Joshi Caterers', false),
      ],
    };
  });
  await openApp(business.admin);
  const {name} = business.admin.memberships[0].organization;
  await page.getByLabel(t('common:header.switchBusiness', {name})).click();
  await expect(page.getByRole('radio')).toHaveCount(3);
});

scene('shell/sign-out', async ({page, business, openApp, t}) => {
  await openApp(business.employee);
  await page.getByRole('tab', {name: t('navigation:tabs.Settings')}).click();
  await page.getByLabel(t('navigation:signOut.action')).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

scene('shell/crash', async ({page, business, network, openApp, t}) => {
  // The preview's crash reporter would fail the scene.
  await page.addInitScript(() => {
    window.reportError = () => {};
  });
  await network.transformResponses('GET /me', (account: AccountResponse) => ({
    ...account,
    memberships: [{...account.memberships[0], name: null}],
  }));
  await openApp(business.admin);
  await page.getByRole('tab', {name: t('navigation:tabs.Settings')}).click();
  await expect(page.getByText(t('errors:crash.message'))).toBeVisible();
});
