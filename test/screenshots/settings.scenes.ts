import {NO_BILLING_STORAGE_KEY} from '../../dev/platform/billing';
import type {
  AccountResponse,
  OrganizationResponse,
} from '../../src/api/generated';
import {buildPage, buildSite, getTimestamp} from '../factories';
import {
  createBusiness,
  expect,
  goOffline,
  requestDeletion,
  scene,
  signIn,
  type Account,
  type SceneContext,
} from './support';

function pressButton({page}: SceneContext, name: string) {
  return page.getByRole('button', {name}).last().click();
}

async function openSettings(
  context: SceneContext,
  rowName?: string,
  account: Account = context.business.admin,
) {
  const {page, openApp, t} = context;
  await openApp(account);
  await page.getByRole('tab', {name: t('navigation:tabs.Settings')}).click();
  if (rowName) {
    await pressButton(context, rowName);
  }
}

function overrideMembership(
  {network}: SceneContext,
  organization: Partial<OrganizationResponse>,
  isLastAdmin = false,
) {
  return network.transformResponses('GET /me', (account: AccountResponse) => ({
    ...account,
    memberships: account.memberships.map(membership => ({
      ...membership,
      is_last_admin: isLastAdmin,
      organization: {...membership.organization, ...organization},
    })),
  }));
}

async function openExpiredPlan(context: SceneContext) {
  await overrideMembership(context, {plan_status: 'expired'});
  await context.openApp(context.business.admin);
  await expect(context.page.getByRole('radio')).toHaveCount(2);
}

function openSites(context: SceneContext) {
  return openSettings(context, context.t('navigation:titles.Sites'));
}

function openDeletion(context: SceneContext, account?: Account) {
  const rowName = context.t('navigation:titles.DataDeletion');
  return openSettings(context, rowName, account);
}

scene('settings/admin', context => openSettings(context));

scene('settings/employee', context =>
  openSettings(context, undefined, context.business.employee),
);

scene('settings/offline', async context => {
  await openSettings(context);
  await context.network.waitUntilIdle();
  await goOffline(context.page);
  await context.page.getByText(context.t('settings:language')).waitFor();
});

scene('settings/appearance', context =>
  openSettings(context, context.t('settings:appearance.title')),
);

scene('settings/profile', context =>
  openSettings(context, context.business.admin.email),
);

scene('settings/business-validation', async context => {
  const {page, t} = context;
  const name = t('settings:business.threshold');
  await openSettings(context, name);
  await page.getByRole('textbox', {name}).fill('45,50');
  await pressButton(context, t('common:actions.save'));
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('settings/sites', async context => {
  await context.network.transformResponses('GET /sites', ({items}) =>
    buildPage([...items, buildSite({name: 'Old godown', active: false})]),
  );
  await openSites(context);
});

scene('settings/sites-loading', async context => {
  await context.network.holdRequests('GET /sites');
  await openSites(context);
});

scene('settings/sites-empty', async context => {
  await context.network.transformResponses('GET /sites', () => buildPage());
  await openSites(context);
});

scene('settings/sites-error', async context => {
  await context.network.failRequests('GET /sites');
  await openSites(context);
});

scene('settings/site-validation', async context => {
  const {page, t} = context;
  await openSites(context);
  await pressButton(context, t('settings:sites.add'));
  await pressButton(context, t('common:actions.save'));
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('settings/site-edit', async context => {
  const {data} = await context.business.admin.api.get('/sites');
  await openSites(context);
  await pressButton(context, data.items[0].name);
});

scene('settings/plan-trial', async context => {
  await overrideMembership(context, {plan_status: 'trial'});
  await openSettings(context, context.t('plan:subscribe'));
});

scene('settings/plan-expired', openExpiredPlan);

scene('settings/plan-offline', async context => {
  await openExpiredPlan(context);
  await context.network.waitUntilIdle();
  await goOffline(context.page);
  await expect(context.page.getByText(context.t('plan:offline'))).toBeVisible();
});

scene('settings/plan-active', async context => {
  await overrideMembership(context, {
    plan_status: 'active',
    subscription_expires_at: getTimestamp(30),
  });
  await openSettings(context, context.t('plan:details'));
});

scene('settings/plan-contact', async context => {
  const {page, business, openApp, t} = context;
  await page.addInitScript(
    key => localStorage.setItem(key, 'on'),
    NO_BILLING_STORAGE_KEY,
  );
  await overrideMembership(context, {plan_status: 'expired'});
  await openApp(business.admin);
  await expect(page.getByText(t('plan:contact.title'))).toBeVisible();
});

scene('settings/plan-unverified', async context => {
  const {page, network, t} = context;
  await network.failRequests('POST /subscriptions/verify');
  await openExpiredPlan(context);
  await pressButton(context, t('plan:subscribe'));
  await expect(page.getByText(t('plan:unverified.title'))).toBeVisible();
});

scene('settings/deletion-member', context =>
  openDeletion(context, context.business.employee),
);

scene('settings/deletion-dialog', async context => {
  await openDeletion(context, context.business.employee);
  await pressButton(context, context.t('deletion:submit'));
  await expect(context.page.getByTestId('confirm-dialog')).toBeVisible();
});

scene('settings/deletion-account', async context => {
  await context.openApp(await signIn());
  await pressButton(context, context.t('navigation:titles.DataDeletion'));
});

scene('settings/closing', async context => {
  await overrideMembership(context, {}, true);
  await openDeletion(context);
});

scene('settings/closing-validation', async context => {
  const {page, t} = context;
  await overrideMembership(context, {}, true);
  await openDeletion(context);
  await pressButton(context, t('deletion:business.submit'));
  await page
    .getByText(t('errors:fields.business_name_mismatch'))
    .scrollIntoViewIfNeeded();
});

scene('settings/closing-requested', async context => {
  const admin = await createBusiness();
  await requestDeletion(admin, 'Sharma Electricals');
  await openSettings(context, context.t('deletion:openRequest'), admin);
});
