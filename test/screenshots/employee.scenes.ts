import {confirmDialog, getButton} from '../e2e/support/controls';
import {
  addMember,
  assignCash,
  attachPhotos,
  createBusiness,
  expect,
  goOffline,
  scene,
} from './support';
import type {SceneContext} from './support/scene';

const DASHBOARD_ROUTE = 'GET /dashboard/employee';
const TIMELINE_ROUTE = 'GET /members/{id}/timeline';

async function openHome({page, business, openApp}: SceneContext) {
  await openApp(business.employee);
  await expect(page.getByTestId('expense-row').first()).toBeVisible();
}

async function openForm({page, t}: SceneContext) {
  await getButton(page, t('expense:actions.add')).click();
  await expect(getButton(page, t('expense:photos.camera'))).toBeVisible();
}

async function fillForm(context: SceneContext, amount: string, photoCount = 1) {
  const {page, t, createBill} = context;
  await openForm(context);
  await page
    .getByRole('textbox', {name: t('common:fields.amount')})
    .fill(amount);
  await page.getByRole('radio', {name: t('common:category.food')}).click();
  const jpegs = await Promise.all(
    Array.from({length: photoCount}, () => createBill()),
  );
  await attachPhotos(getButton(page, t('expense:photos.gallery')), ...jpegs);
  await expect(
    getButton(page, t('expense:photos.view', {position: photoCount})),
  ).toBeVisible();
}

function submitForm({page, t}: SceneContext, formattedAmount: string) {
  const name = t('expense:form.submitAmount', {amount: formattedAmount});
  return getButton(page, name).click();
}

async function addDraft(context: SceneContext, amount: string) {
  await fillForm(context, amount);
  await submitForm(context, `₹${amount}`);
  await expect(
    context.page.getByTestId('draft-row').filter({hasText: `₹${amount}`}),
  ).toBeVisible();
}

/** Leaves one draft that the server refused and one that it could not take. */
async function addUnsentDrafts(context: SceneContext) {
  const {page, network, t} = context;
  await openHome(context);
  await network.failRequests('POST /expenses', 415, 'unsupported_photo');
  await addDraft(context, '60');
  await expect(page.getByText(t('sync:status.refused'))).toBeVisible();
  await network.failRequests('POST /expenses', 503, 'service_unavailable');
  await addDraft(context, '25');
  await expect(getButton(page, t('sync:retryUpload'))).toBeVisible();
}

async function openExpense(context: SceneContext, overrides: object) {
  await context.network.transformResponses('GET /expenses/{id}', body => ({
    ...body,
    duplicates: [],
    ...overrides,
  }));
  await openHome(context);
  await context.page.getByTestId('expense-row').first().click();
  await expect(
    getButton(context.page, context.t('expense:actions.repeat')),
  ).toBeVisible();
}

async function openEditForm(context: SceneContext, overrides: object) {
  const {page, t} = context;
  await openExpense(context, overrides);
  await getButton(page, t('common:actions.edit')).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
}

const REJECTION = {status: 'rejected', reject_reason: 'Bill is not clear'};

scene('employee/home-content', openHome);

scene('employee/home-negative', async ({page, business, openApp}) => {
  await openApp(business.owedEmployee);
  await expect(page.getByTestId('expense-row').first()).toBeVisible();
});

scene('employee/home-empty', async ({page, openApp, t}) => {
  await openApp(await addMember(await createBusiness()));
  await expect(page.getByText(t('expense:home.emptyTitle'))).toBeVisible();
});

scene('employee/home-first-cash', async ({page, openApp, t}) => {
  const admin = await createBusiness();
  const employee = await addMember(admin);
  await assignCash(admin, employee, {note: 'For the week'});
  await openApp(employee);
  await expect(getButton(page, t('cash:detail.confirm'))).toBeVisible();
});

scene(
  'employee/home-loading',
  async ({page, business, network, openApp, t}) => {
    await network.holdRequests(DASHBOARD_ROUTE);
    await network.holdRequests(TIMELINE_ROUTE);
    await openApp(business.employee);
    await expect(getButton(page, t('expense:actions.add'))).toBeVisible();
  },
);

scene('employee/home-error', async ({page, business, network, openApp, t}) => {
  await network.failRequests(DASHBOARD_ROUTE);
  await network.failRequests(TIMELINE_ROUTE);
  await openApp(business.employee);
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
});

scene('employee/home-offline-draft', async context => {
  await openHome(context);
  await goOffline(context.page);
  await addDraft(context, '60');
});

scene('employee/home-unsent', addUnsentDrafts);

scene('employee/home-swipe', async context => {
  const {page, t} = context;
  await openHome(context);
  const row = page
    .getByTestId('expense-row')
    .filter({hasText: t('common:status.pending')})
    .first();
  await row.hover();
  const {x, y, width} = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 20, {steps: 10});
  await page.mouse.up();
  await expect(getButton(page, t('expense:actions.withdraw'))).toBeVisible();
  await expect(row).toBeVisible();
});

scene('employee/sync-offline', async context => {
  const {page, t} = context;
  await openHome(context);
  await goOffline(page);
  await addDraft(context, '60');
  await page.getByTestId('draft-row').click();
  await expect(page.getByText(t('sync:offline'))).toBeVisible();
  await expect(page.getByText(t('expense:form.savedOffline'))).toBeHidden();
});

scene('employee/sync-unsent', async context => {
  const {page, t} = context;
  await addUnsentDrafts(context);
  await getButton(page, t('expense:home.view')).click();
  await expect(page.getByText(t('sync:explanation'))).toBeVisible();
});

scene('employee/sync-empty', async context => {
  const {page, t} = context;
  await openHome(context);
  await goOffline(page);
  await addDraft(context, '60');
  await page.getByTestId('draft-row').click();
  await getButton(page, t('common:actions.discard')).click();
  await confirmDialog(page, t('common:actions.discard'));
  await expect(page.getByText(t('sync:emptyTitle'))).toBeVisible();
});

scene('employee/form-empty', async context => {
  await openHome(context);
  await openForm(context);
});

scene('employee/form-discard', async context => {
  const {page, t} = context;
  await openHome(context);
  await fillForm(context, '120');
  await getButton(page, t('common:actions.back')).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

scene('employee/form-filled', async context => {
  await openHome(context);
  await fillForm(context, '120');
});

scene('employee/form-validation', async context => {
  const {page, t} = context;
  await openHome(context);
  await openForm(context);
  await getButton(page, t('expense:form.submit')).click();
  await expect(page.getByText(t('expense:photos.required'))).toBeVisible();
});

scene('employee/form-overspend', async context => {
  await context.openApp(context.business.owedEmployee);
  await expect(context.page.getByTestId('expense-row').first()).toBeVisible();
  await fillForm(context, '2750', 3);
  await submitForm(context, '₹2,750');
  await expect(context.page.getByTestId('confirm-dialog')).toBeVisible();
});

scene('employee/form-camera-denied', async context => {
  const {page, business, openApp, t} = context;
  await openApp(business.employee, {deniedPermissions: ['camera']});
  await openForm(context);
  await getButton(page, t('expense:photos.camera')).click();
  await expect(page.getByText(t('expense:photos.deniedTitle'))).toBeVisible();
});

scene('employee/form-resubmit', context => openEditForm(context, REJECTION));

scene('employee/form-edit-offline', async context => {
  const {page, t} = context;
  await openEditForm(context, {status: 'pending'});
  await goOffline(page);
  await expect(page.getByText(t('expense:form.offline'))).toBeVisible();
});

scene('employee/form-conflict', async context => {
  const {page, network, t} = context;
  await openEditForm(context, {status: 'pending'});
  await network.failRequests('PUT /expenses/{id}', 409, 'version_conflict');
  await network.transformResponses('GET /expenses/{id}', body => ({
    ...body,
    ...REJECTION,
    version: body.version + 1,
  }));
  await getButton(page, t('expense:form.saveChanges')).click();
  await expect(
    page.getByText(t('errors:codes.version_conflict')),
  ).toBeVisible();
});

scene('employee/detail-rejected', context => openExpense(context, REJECTION));

scene('employee/detail-approved', context =>
  openExpense(context, {status: 'approved'}),
);

scene('employee/detail-duplicate', context =>
  openExpense(context, {
    status: 'pending',
    duplicates: [{match: 'photo', amount: '1200.00', date: '2026-06-03'}],
  }),
);

scene('employee/detail-withdraw', async context => {
  const {page, t} = context;
  await openExpense(context, {status: 'pending'});
  await getButton(page, t('expense:actions.withdraw')).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

scene('employee/detail-loading', async context => {
  await context.network.holdRequests('GET /expenses/{id}');
  await openHome(context);
  await context.page.getByTestId('expense-row').first().click();
  await expect(context.page.getByRole('progressbar').first()).toBeVisible();
});

scene('employee/detail-error', async context => {
  const {page, network, t} = context;
  await network.failRequests('GET /expenses/{id}');
  await openHome(context);
  await page.getByTestId('expense-row').first().click();
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
});
