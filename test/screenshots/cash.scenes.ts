import type {Page} from '@playwright/test';

import {getButton} from '../e2e/support/controls';
import {buildCashAssignmentDetail, buildCashCorrection} from '../factories';
import {expect, goOffline, scene} from './support';

/** Keeps only cash in the timeline, so that a cash row is on screen in every business. */
const keepCashEntries = body => ({
  items: body.items.filter(item => item.kind === 'assignment'),
  next_cursor: null,
});

async function openAssignCash({page, business, openApp, t}, amount = '') {
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await getButton(page, t('cash:assign.action')).click();
  await page
    .getByRole('textbox', {name: t('common:fields.amount')})
    .fill(amount);
}

async function openCashDetail({page, business, network, openApp}) {
  await network.transformResponses(
    'GET /members/{id}/timeline',
    keepCashEntries,
  );
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await page.getByTestId('cash-row').first().click();
}

const submitForm = (page: Page) => page.getByRole('button').last().click();

scene('assign-cash/content', async context => {
  await openAssignCash(context, '3,000');
  await expect(context.page.getByRole('radio', {name: '₹3,000'})).toBeChecked();
});

scene('assign-cash/validation', async context => {
  await openAssignCash(context, '45,50');
  await submitForm(context.page);
  await expect(
    context.page.getByText(
      context.t('common:validation.amount.ambiguousGrouping'),
    ),
  ).toBeVisible();
});

scene('assign-cash/large-amount', async context => {
  await openAssignCash(context, '999999.50');
  await submitForm(context.page);
  await expect(context.page.getByTestId('confirm-dialog')).toBeVisible();
});

scene('assign-cash/offline', async context => {
  await openAssignCash(context, '500');
  await goOffline(context.page);
  await submitForm(context.page);
  await expect(
    context.page.getByText(context.t('errors:codes.network')).last(),
  ).toBeVisible();
});

scene('assign-cash/already-saved', async context => {
  const {page, network, t} = context;
  await network.failRequests('POST /cash-assignments', 409, 'id_conflict');
  await page.route('/api/cash-assignments/*', route =>
    route.fulfill({json: buildCashAssignmentDetail()}),
  );
  await openAssignCash(context, '500');
  await submitForm(page);
  await expect(getButton(page, t('cash:alreadySaved.open'))).toBeVisible();
});

scene('return-cash/over-balance', async context => {
  const {page, business, network, openApp, t} = context;
  await network.transformResponses('GET /members/{id}', body => ({
    ...body,
    balance: '420.00',
  }));
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await getButton(page, t('cash:return.action')).click();
  await page
    .getByRole('textbox', {name: t('common:fields.amount')})
    .fill('9,00,000');
  await expect(
    page.getByText(t('cash:return.overBalance', {amount: '₹420'})),
  ).toBeVisible();
});

scene('cash-detail/corrected', async context => {
  const {page, network, t} = context;
  await network.transformResponses('GET /cash-assignments/{id}', body => ({
    ...body,
    original_amount: '30000.00',
    corrections: [
      buildCashCorrection({previous_amount: '30000.00', amount: body.amount}),
    ],
  }));
  await openCashDetail(context);
  await expect(
    page.getByText(t('cash:detail.corrections'), {exact: true}),
  ).toBeAttached();
});

scene('cash-detail/loading', async context => {
  await context.network.holdRequests('GET /cash-assignments/{id}');
  await openCashDetail(context);
  await expect(context.page.getByRole('progressbar').last()).toBeVisible();
});

scene('cash-detail/error', async context => {
  await context.network.failRequests('GET /cash-assignments/{id}');
  await openCashDetail(context);
  await expect(
    getButton(context.page, context.t('common:actions.retry')),
  ).toBeVisible();
});

scene('cash-detail/employee', async ({page, business, network, openApp, t}) => {
  await network.transformResponses(
    'GET /members/{id}/timeline',
    keepCashEntries,
  );
  await network.transformResponses('GET /cash-assignments/{id}', body => ({
    ...body,
    confirmed_at: null,
  }));
  await openApp(business.employee);
  await page.getByTestId('cash-row').first().click();
  await expect(page.getByText(t('cash:detail.confirmHint'))).toBeVisible();
});

scene('correct-cash/content', async context => {
  const {page, t} = context;
  await openCashDetail(context);
  await getButton(page, t('cash:detail.correct')).click();
  await expect(page.getByText(t('cash:correct.cancelHint'))).toBeVisible();
});

scene('correct-cash/cancellation', async context => {
  const {page, t} = context;
  await openCashDetail(context);
  await getButton(page, t('cash:detail.correct')).click();
  await page.getByRole('textbox', {name: t('cash:correct.amount')}).fill('0');
  await submitForm(page);
  await expect(page.getByText(t('cash:correct.reasonRequired'))).toBeVisible();
});

scene('request-cash/form', async ({page, business, openApp, t}) => {
  await openApp(business.employee);
  await getButton(page, t('cash:request.action')).click();
  await page.getByRole('radio', {name: '₹2,000'}).click();
  await expect(page.getByText(t('cash:request.hint'))).toBeVisible();
});

scene('request-cash/open', async ({page, business, openApp, t}) => {
  await openApp(business.owedEmployee);
  await page.getByText(t('cash:request.waiting')).click();
  await expect(getButton(page, t('cash:request.cancel'))).toBeVisible();
});
