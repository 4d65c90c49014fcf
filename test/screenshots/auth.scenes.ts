import {NO_DEFAULT_SERVER_STORAGE_KEY} from '../../dev/platform/defaultServer';
import type {AccountResponse} from '../../src/api/generated';
import {buildDeletionRequest} from '../factories';
import {
  createEmail,
  expect,
  goOffline,
  scene,
  signIn,
  type SceneContext,
} from './support';

async function submitEmail({page, openApp, t}: SceneContext, email: string) {
  await openApp(null);
  await page.getByLabel(t('common:fields.email'), {exact: true}).fill(email);
  await page.getByRole('button', {name: t('auth:email.submit')}).click();
}

async function enterCode(context: SceneContext, code: string) {
  await submitEmail(context, createEmail('owner'));
  await context.page.getByLabel(context.t('auth:code.label')).fill(code);
}

async function openServerAddress({page, openApp, t}: SceneContext) {
  await openApp(null);
  const name = t('navigation:titles.ServerAddress');
  await page.getByRole('button', {name}).click();
  return page.getByRole('textbox', {name});
}

scene('auth/email', async ({page, openApp, t}) => {
  await openApp(null);
  await expect(page.getByText(t('auth:email.title'))).toBeVisible();
});

scene('auth/email-validation', async context => {
  await submitEmail(context, 'owner@');
  await expect(context.page.getByRole('alert')).toBeVisible();
});

scene('auth/email-error', async context => {
  const {page, network} = context;
  await network.failRequests('POST /auth/request', 503, 'email_unavailable');
  await submitEmail(context, createEmail());
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('auth/email-offline', async ({page, openApp, t}) => {
  await openApp(null);
  await page
    .getByLabel(t('common:fields.email'), {exact: true})
    .fill(createEmail());
  await goOffline(page);
  await page.getByRole('button', {name: t('auth:email.submit')}).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('auth/language', async ({page, openApp, t}) => {
  await openApp(null);
  await page.getByRole('button', {name: t('settings:language')}).click();
  await expect(page.getByRole('radio')).toHaveCount(2);
});

scene('auth/code', context => enterCode(context, '482'));

scene('auth/code-verifying', async context => {
  await context.network.holdRequests('POST /auth/verify');
  await enterCode(context, '482193');
});

scene('auth/code-wrong', async context => {
  await context.network.failRequests('POST /auth/verify', 400, 'invalid_code');
  await enterCode(context, '482193');
  await expect(context.page.getByRole('alert')).toBeVisible();
});

scene('auth/code-error', async context => {
  await context.network.failRequests('POST /auth/verify');
  await enterCode(context, '482193');
  await expect(context.page.getByRole('alert')).toBeVisible();
});

scene('auth/no-server', async ({page, openApp, t}) => {
  await page.addInitScript(
    key => localStorage.setItem(key, 'on'),
    NO_DEFAULT_SERVER_STORAGE_KEY,
  );
  await openApp(null);
  await expect(page.getByText(t('auth:server.missingTitle'))).toBeVisible();
});

scene('auth/server-address-validation', async context => {
  const {page, t} = context;
  await (await openServerAddress(context)).fill('our office');
  await page.getByRole('button', {name: t('auth:server.submit')}).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

scene('auth/create-business', async ({page, openApp, t}) => {
  await openApp(await signIn());
  await expect(page.getByText(t('auth:create.title'))).toBeVisible();
});

scene('auth/create-business-validation', async ({page, openApp, t}) => {
  await openApp(await signIn());
  await page.getByRole('button', {name: t('auth:create.submit')}).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
});

for (const reason of ['deactivated', 'deletion', 'closing'] as const) {
  scene(`auth/access-${reason}`, async context => {
    const {page, business, network, openApp, t} = context;
    await network.transformResponses('GET /me', (account: AccountResponse) => ({
      ...account,
      memberships: account.memberships.map(membership => ({
        ...membership,
        active: false,
        deletion_request: reason === 'deletion' ? buildDeletionRequest() : null,
        organization: {
          ...membership.organization,
          is_closing: reason === 'closing',
        },
      })),
    }));
    await openApp(business.employee);
    await expect(
      page.getByText(t(`auth:access.${reason}.title`)),
    ).toBeVisible();
  });
}
