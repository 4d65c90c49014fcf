import type {Page} from '@playwright/test';

import {getMonthRange} from '../../src/utils/dates';
import {
  createBusiness,
  expect,
  getLatestMaterialsDate,
  goOffline,
  scene,
  type SceneContext,
} from './support';

/** Finds a pill, a total or a row, whose accessible name is "label, value". */
function getLabelledButton(page: Page, label: string) {
  return page.getByRole('button', {name: new RegExp(`^${label}, `)});
}

async function openReports(
  {page, business, openApp, t}: SceneContext,
  admin = business.admin,
) {
  await openApp(admin);
  await page.getByRole('tab', {name: t('navigation:tabs.Reports')}).click();
}

async function openLoadedReports(context: SceneContext) {
  const {page, business, t} = context;
  await openReports(context);
  if ((await getLatestMaterialsDate(business)) < getMonthRange().from) {
    await getLabelledButton(page, t('reports:range.name')).click();
    await page.getByRole('radio', {name: t('reports:range.lastMonth')}).click();
  }
  await expect(page.getByTestId('category-donut').locator('svg')).toBeVisible();
}

async function openFilter(context: SceneContext, name: string) {
  await openLoadedReports(context);
  await getLabelledButton(context.page, name).click();
}

async function openStatement(context: SceneContext) {
  await openReports(context);
  await getLabelledButton(
    context.page,
    context.t('reports:statement.link'),
  ).click();
}

function waitForRetry({page, t}: SceneContext) {
  return expect(
    page.getByRole('button', {name: t('common:actions.retry')}),
  ).toBeVisible();
}

function waitForSkeleton({page, t}: SceneContext) {
  return expect(
    page.getByRole('progressbar', {name: t('common:states.loading')}),
  ).toBeVisible();
}

scene('reports/content', openLoadedReports);

scene('reports/scrolled', async context => {
  await openLoadedReports(context);
  await context.page
    .getByText(context.t('reports:export.limits'))
    .scrollIntoViewIfNeeded();
});

scene('reports/loading', async context => {
  await context.network.holdRequests('GET /reports');
  await openReports(context);
  await waitForSkeleton(context);
});

scene('reports/error', async context => {
  await context.network.failRequests('GET /reports');
  await openReports(context);
  await waitForRetry(context);
});

scene('reports/empty', async context => {
  await openReports(context, await createBusiness());
  await expect(
    context.page.getByText(context.t('reports:empty.title')),
  ).toBeVisible();
});

scene('reports/offline', async context => {
  const {page, t} = context;
  await openLoadedReports(context);
  await context.network.waitUntilIdle();
  await goOffline(page);
  await expect(
    page.getByText(t('common:states.offlineCached')).last(),
  ).toBeVisible();
  await page.getByRole('button', {name: t('reports:export.workbook')}).click();
  await expect(
    page.getByText(t('reports:export.offline'), {exact: true}),
  ).toBeVisible();
});

scene('reports/export-limit', async context => {
  const {page, network, t} = context;
  await network.failRequests('GET /reports/export', 413, 'export_too_large');
  await openLoadedReports(context);
  await page.getByRole('button', {name: t('reports:export.workbook')}).click();
  await expect(
    page.getByText(t('errors:codes.export_too_large')),
  ).toBeVisible();
});

scene('reports/rejected-only', async context => {
  const {page, t} = context;
  await openFilter(context, t('reports:filters.status'));
  await page
    .getByRole('checkbox', {name: t('reports:filters.allStatuses')})
    .click();
  await page.getByRole('checkbox', {name: t('common:status.rejected')}).click();
  await page.getByRole('button', {name: t('reports:filters.apply')}).click();
  await expect(
    page.getByText(t('reports:totals.notSpent'), {exact: true}),
  ).toBeVisible();
});

scene('reports/status-validation', async context => {
  const {page, t} = context;
  await openFilter(context, t('reports:filters.status'));
  await page
    .getByRole('checkbox', {name: t('reports:filters.allStatuses')})
    .click();
  await page.getByRole('button', {name: t('reports:filters.apply')}).click();
  await expect(
    page.getByText(t('reports:filters.statusRequired')),
  ).toBeVisible();
});

scene('reports/employee-sheet', context =>
  openFilter(context, context.t('common:role.employee')),
);

scene('reports/site-sheet', context =>
  openFilter(context, context.t('common:fields.site')),
);

scene('reports/range-sheet', context =>
  openFilter(context, context.t('reports:range.name')),
);

for (const picker of ['anyMonth', 'custom'] as const) {
  scene(`reports/range-${picker}`, async context => {
    const {page, t} = context;
    await openFilter(context, t('reports:range.name'));
    await page.getByRole('radio', {name: t(`reports:range.${picker}`)}).click();
  });
}

scene('reports/expenses', async context => {
  await openFilter(context, context.t('common:category.materials'));
  await expect(context.page.getByTestId('expense-row').first()).toBeVisible();
});

scene('reports/expenses-empty', async context => {
  await context.network.transformResponses('GET /expenses', page => ({
    ...page,
    items: [],
    next_cursor: null,
  }));
  await openFilter(context, context.t('common:category.materials'));
  await expect(
    context.page.getByText(context.t('reports:empty.title')),
  ).toBeVisible();
});

scene('reports/expenses-loading', async context => {
  await openLoadedReports(context);
  await context.network.holdRequests('GET /expenses');
  await getLabelledButton(
    context.page,
    context.t('common:category.materials'),
  ).click();
  await waitForSkeleton(context);
});

scene('reports/expenses-error', async context => {
  await openLoadedReports(context);
  await context.network.failRequests('GET /expenses');
  await getLabelledButton(
    context.page,
    context.t('common:category.materials'),
  ).click();
  await waitForRetry(context);
});

scene('reports/statement-everyone', async context => {
  await openStatement(context);
  await expect(context.page.getByTestId('statement-closing')).toBeVisible();
});

scene('reports/statement-employees', async context => {
  await openStatement(context);
  await context.page
    .getByText(context.t('reports:statement.employees'))
    .evaluate(heading => heading.scrollIntoView());
});

scene('reports/statement-own', async ({page, business, openApp, t}) => {
  await openApp(business.owedEmployee);
  await page.getByRole('tab', {name: t('navigation:tabs.Calendar')}).click();
  await getLabelledButton(page, t('reports:statement.link')).click();
  await expect(page.getByTestId('statement-closing')).toBeVisible();
});

scene('reports/statement-loading', async context => {
  await context.network.holdRequests('GET /reports/statement');
  await openStatement(context);
  await waitForSkeleton(context);
});

scene('reports/statement-error', async context => {
  await context.network.failRequests('GET /reports/statement');
  await openStatement(context);
  await waitForRetry(context);
});

scene('reports/statement-empty', async context => {
  await context.network.transformResponses('GET /reports/statement', () => ({
    items: [],
  }));
  await openStatement(context);
  await expect(
    context.page.getByText(context.t('reports:statement.emptyTitle')),
  ).toBeVisible();
});
