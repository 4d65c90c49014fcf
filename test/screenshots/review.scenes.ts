import type {ExpenseListItem} from '../../src/api/generated';
import {
  addMember,
  assignCash,
  createBusiness,
  endTrial,
  expect,
  goOffline,
  reviewExpense,
  scene,
  submitExpense,
  type Member,
  type SceneContext,
} from './support';

const getButton = ({page}: SceneContext, name: string) =>
  page.getByRole('button', {name, exact: true});

const getQueueRows = ({page}: SceneContext) =>
  page.getByRole('button', {name: / · ₹[\d,.]+ · /});

async function openQueue(
  context: SceneContext,
  admin = context.business.admin,
) {
  await context.openApp(admin);
  await selectReviewTab(context);
}

async function selectReviewTab({page, t}: SceneContext) {
  const name = new RegExp(`^${t('navigation:tabs.ReviewQueue')}`);
  await page.getByRole('tab', {name}).click();
}

async function openExpense(context: SceneContext, admin?: Member) {
  await openQueue(context, admin);
  await getQueueRows(context).first().click();
}

async function openPendingExpense(context: SceneContext, admin?: Member) {
  await openExpense(context, admin);
  await expect(
    getButton(context, context.t('review:decision.approve')),
  ).toBeEnabled();
}

async function openHistory(context: SceneContext, admin?: Member) {
  await openExpense(context, admin);
  const name = context.t('review:facts.history');
  await context.page.getByRole('button', {name}).click();
}

async function openViewer(context: SceneContext, admin?: Member) {
  await openPendingExpense(context, admin);
  await context.page.locator('[role=button]:has(img):visible').first().click();
  await expect(
    getButton(context, context.t('common:actions.close')),
  ).toBeVisible();
}

/** Creates a business of the scene's own, with one pending expense. */
async function createPendingExpense({createBill, business}: SceneContext) {
  const admin = await createBusiness();
  const employee = await addMember(admin, {name: business.employee.name});
  await assignCash(admin, employee);
  const bill = await createBill('500.00');
  const expense = await submitExpense(employee, [bill], {amount: '500.00'});
  const editExpense = (version: number) =>
    employee.api.put(`/expenses/${expense.id}`, {
      version,
      amount: '5000.00',
      category: 'tools',
      date: expense.date,
      note: 'Hammer drill',
      photo_ids: expense.photos.map(({id}) => id),
    });
  return {admin, employee, bill, expense, editExpense};
}

/** Opens the later of two expenses with one bill, and returns the earlier one. */
async function openDuplicate(context: SceneContext) {
  const {admin, employee, bill, expense} = await createPendingExpense(context);
  await submitExpense(employee, [bill], {amount: '500.00', note: 'Wire'});
  await openQueue(context, admin);
  await getQueueRows(context).last().click();
  return expense;
}

async function selectAll(context: SceneContext) {
  await openQueue(context);
  await getButton(context, context.t('review:queue.select')).click();
  await getButton(context, context.t('review:queue.selectAll')).click();
}

const expectText = ({page}: SceneContext, text: string) =>
  expect(page.getByText(text).last()).toBeVisible();

scene('review/queue', async context => {
  await openQueue(context);
  await expect(getQueueRows(context).first()).toBeVisible();
});

scene('review/queue-empty', async context => {
  await openQueue(context, await createBusiness());
  await expectText(context, context.t('review:queue.emptyTitle'));
});

scene('review/queue-offline', async context => {
  await openQueue(context);
  await expect(getQueueRows(context).first()).toBeVisible();
  await goOffline(context.page);
  await expectText(context, context.t('review:offline'));
});

scene('review/queue-selecting', selectAll);

scene('review/queue-results', async context => {
  const {page} = context;
  const outcomes = ['approved', 'version_conflict', 'approved', 'not_pending'];
  await page.route('/api/expense-approvals', route => {
    const items: ExpenseListItem[] = route.request().postDataJSON().items;
    return route.fulfill({
      json: {
        items: items.map(({id}, index) => ({
          id,
          outcome: outcomes[index % outcomes.length],
        })),
      },
    });
  });
  await selectAll(context);
  await page
    .getByRole('button', {name: / · ₹[\d,.]+$/})
    .last()
    .click();
  await expectText(context, context.t('review:results.skipped'));
});

scene('review/expense', openPendingExpense);

scene('review/expense-offline', async context => {
  await openPendingExpense(context);
  await goOffline(context.page);
  await expectText(context, context.t('review:offline'));
});

scene('review/expense-photo-error', async context => {
  await context.network.failRequests('GET /photos/{id}');
  await openPendingExpense(context);
});

scene('review/expense-changed', async context => {
  const {admin, expense, editExpense} = await createPendingExpense(context);
  await openPendingExpense(context, admin);
  await editExpense(expense.version);
  await expectText(context, context.t('review:changes.title'));
});

scene('review/expense-plan-expired', async context => {
  const {admin} = await createPendingExpense(context);
  await openPendingExpense(context, admin);
  await endTrial(admin);
  await getButton(context, context.t('review:decision.approve')).click();
  await expect(
    context.page.getByRole('heading', {
      name: context.t('navigation:titles.Subscribe'),
      exact: true,
    }),
  ).toBeVisible();
  await getButton(context, context.t('common:actions.back')).click();
  await expectText(context, context.t('review:planExpired'));
});

async function openRejectedExpense(context: SceneContext) {
  await context.network.transformResponses('GET /expenses/{id}', expense => ({
    ...expense,
    status: 'rejected',
    reject_reason: context.t('review:reject.presets.unclear'),
  }));
  await openExpense(context);
  await expectText(context, context.t('review:decision.rejectReason'));
}

scene('review/expense-rejected', openRejectedExpense);

scene('review/reopen-dialog', async context => {
  await openRejectedExpense(context);
  await getButton(context, context.t('review:decision.reopen')).click();
  await expectText(context, context.t('review:decision.reopenTitle'));
});

async function openRejectSheet(context: SceneContext) {
  await openPendingExpense(context);
  await getButton(context, context.t('review:decision.reject')).click();
}

scene('review/reject-preset', async context => {
  await openRejectSheet(context);
  await context.page.getByRole('radio').first().click();
});

scene('review/reject-validation', async context => {
  await openRejectSheet(context);
  await getButton(context, context.t('review:reject.submit')).click();
  await expectText(context, context.t('review:reject.reasonRequired'));
});

scene('review/duplicate-notice', async context => {
  await openDuplicate(context);
  await expect(
    getButton(context, context.t('review:decision.reject')),
  ).toBeEnabled();
});

scene('review/duplicate-comparison', async context => {
  await openDuplicate(context);
  await getButton(context, context.t('review:duplicate.compare')).click();
  await expectText(context, context.t('review:duplicate.advice'));
});

scene('review/duplicate-comparison-loading', async context => {
  const {id} = await openDuplicate(context);
  await context.network.holdRequests(`GET /expenses/${id}`);
  await getButton(context, context.t('review:duplicate.compare')).click();
  await expect(context.page.getByRole('progressbar').last()).toBeVisible();
});

scene('review/duplicate-comparison-error', async context => {
  const {id} = await openDuplicate(context);
  await context.network.failRequests(`GET /expenses/${id}`);
  await getButton(context, context.t('review:duplicate.compare')).click();
  await expectText(context, context.t('common:states.errorTitle'));
});

scene('review/history', async context => {
  const {admin, expense, editExpense} = await createPendingExpense(context);
  const reason = context.t('review:reject.presets.mismatch');
  const rejected = await reviewExpense(admin, expense, 'reject', reason);
  const {data: edited} = await editExpense(rejected.version);
  const approved = await reviewExpense(admin, edited, 'approve');
  await reviewExpense(admin, approved, 'reopen');
  await openHistory(context, admin);
  await expectText(context, context.t('review:history.actions.reopened'));
});

scene('review/viewer', openViewer);

scene('review/viewer-error', async context => {
  const {createBill, network, t} = context;
  const admin = await createBusiness();
  const {photos} = await submitExpense(await addMember(admin), [
    await createBill(),
    await createBill(),
  ]);
  await network.failRequests(`GET /photos/${photos[1].id}`);
  await openViewer(context, admin);
  await getButton(context, t('review:photos.next')).click();
  await expectText(context, t('review:photos.loadFailed'));
});

const QUERY_SCREENS = [
  {name: 'queue', route: 'GET /expenses', open: openQueue},
  {name: 'expense', route: 'GET /expenses/{id}', open: openExpense},
  {name: 'history', route: 'GET /expenses/{id}/history', open: openHistory},
];

for (const {name, route, open} of QUERY_SCREENS) {
  scene(`review/${name}-loading`, async context => {
    await context.network.holdRequests(route);
    await open(context);
    await expect(context.page.getByRole('progressbar').last()).toBeVisible();
  });

  scene(`review/${name}-error`, async context => {
    await context.network.failRequests(route);
    await open(context);
    await expectText(context, context.t('common:states.errorTitle'));
  });
}
