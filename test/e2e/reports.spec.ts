import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {addDays, getMonthRange, getToday} from '../../src/utils/dates';
import {
  addMember,
  assignCash,
  endTrial,
  expect,
  goOffline,
  receiveSharedFile,
  requestDeletion,
  reviewExpense,
  submitExpense,
  test as baseTest,
} from './support';
import {getButton} from './support/controls';
import {listArchive, parseTable, readWorkbook} from './support/exportFiles';

const LAST_MONTH_DATE = addDays(getMonthRange().from, -1);

/** This month has one expense in each status, and last month has one of ₹500. */
const test = baseTest.extend<{records: void}>({
  records: [
    async ({admin, employee, createBill}, provide) => {
      const colleague = await addMember(admin, {name: 'Sunil Patil'});
      const {data: site} = await admin.api.post('/sites', {
        id: randomUUID(),
        name: 'Baner flat',
      });
      const bills = [await createBill()];
      await assignCash(admin, employee, {date: LAST_MONTH_DATE});
      await assignCash(admin, colleague, {amount: '2000.00'});
      await submitExpense(employee, bills, {
        amount: '500.00',
        date: LAST_MONTH_DATE,
        note: 'Switches',
      });
      const approved = await submitExpense(employee, bills, {
        amount: '1200.00',
        note: '=2 bags cement',
        site_id: site.id,
      });
      await reviewExpense(admin, approved, 'approve');
      const rejected = await submitExpense(employee, bills, {
        amount: '900.00',
        note: 'Drill bits',
      });
      await reviewExpense(admin, rejected, 'reject', 'Bill is not clear');
      const {id, version} = await submitExpense(employee, bills, {
        amount: '80.00',
        category: 'travel',
      });
      await employee.api.post(`/expenses/${id}/withdraw`, {version});
      await submitExpense(colleague, bills, {
        amount: '2450.50',
        category: 'fuel',
        note: 'Diesel',
      });
      await provide();
    },
    {auto: true},
  ],
});

async function openReports(page: Page) {
  await page.getByRole('tab', {name: 'Reports'}).click();
  await expect(page.getByTestId('report-total')).toHaveText('₹3,650.50');
  return page;
}

async function chooseFilter(page: Page, name: string, option: string) {
  await page.getByRole('button', {name: new RegExp(`^${name}, `)}).click();
  await page.getByRole('radio', {name: option}).click();
}

async function exportExpenseRows(page: Page) {
  const {path} = await receiveSharedFile(getButton(page, 'Export to Excel'));
  return parseTable(readWorkbook(path).Expenses);
}

function getStatementFigures(page: Page) {
  return page
    .getByTestId(/^statement-(opening|given|returned|spent|closing)$/)
    .filter({visible: true});
}

test("exports this month's workbook with one row per expense and correct totals", async ({
  admin,
  openApp,
}) => {
  const page = await openReports(await openApp(admin));

  const rows = await exportExpenseRows(page);

  expect(rows.pop()).toMatchObject({
    Date: 'Total',
    Amount: 4630.5,
    Spent: 3650.5,
  });
  expect(rows.map(row => row.Date)).toEqual(
    Array(4).fill(`${getToday()} 00:00:00`),
  );
  expect(
    rows.sort((a, b) => Number(a.Amount) - Number(b.Amount)),
  ).toMatchObject([
    {
      Employee: 'Ramesh Kumar',
      Category: 'Travel',
      Amount: 80,
      Status: 'Withdrawn',
    },
    {
      Employee: 'Ramesh Kumar',
      Category: 'Materials',
      Amount: 900,
      Status: 'Rejected',
    },
    {
      Employee: 'Ramesh Kumar',
      Amount: 1200,
      Status: 'Approved',
      Note: '=2 bags cement',
    },
    {
      Employee: 'Sunil Patil',
      Category: 'Fuel',
      Amount: 2450.5,
      Status: 'Pending',
    },
  ]);
});

test('exports while the business is closing', async ({admin, openApp}) => {
  await requestDeletion(admin, 'Sharma Electricals');
  const page = await openReports(await openApp(admin));

  const rows = await exportExpenseRows(page);

  expect(rows.at(-1)).toMatchObject({Amount: 4630.5});
});

test('exports bills after the plan has expired', async ({admin, openApp}) => {
  await endTrial(admin);
  const page = await openApp(admin);
  await getButton(page, 'Continue to my records').click();
  await openReports(page);

  const {path} = await receiveSharedFile(
    page.getByRole('button', {name: 'Download bills'}),
  );

  expect(listArchive(path)).toHaveLength(4);
});

test('names the archived bills as the workbook does', async ({
  admin,
  openApp,
}) => {
  const page = await openReports(await openApp(admin));
  const rows = (await exportExpenseRows(page)).slice(0, -1);

  const {path} = await receiveSharedFile(
    page.getByRole('button', {name: 'Download bills'}),
  );

  expect(listArchive(path).sort()).toEqual(
    rows.map(row => row['Bill files']).sort(),
  );
});

test('says that export needs a connection', async ({admin, openApp}) => {
  const page = await openReports(await openApp(admin));
  await goOffline(page);

  await getButton(page, 'Export to Excel').click();

  await expect(
    page.getByText('Export needs an internet connection', {exact: true}),
  ).toBeVisible();
});

test('opens the expenses of a donut slice', async ({admin, openApp}) => {
  const page = await openReports(await openApp(admin));

  // The largest slice runs clockwise from the top, past the right edge.
  await page
    .getByTestId('category-donut')
    .locator('svg')
    .click({position: {x: 134, y: 72}});

  await expect(page.getByTestId('expense-row')).toHaveText([/Diesel/]);
});

test('lists the expenses that add up to a category', async ({
  admin,
  openApp,
}) => {
  const page = await openReports(await openApp(admin));

  await getButton(page, 'Materials, ₹1,200').click();

  await expect(page.getByTestId('expense-row')).toHaveText([/2 bags cement/]);
  await expect(page.getByTestId('selection-summary')).toContainText('₹1,200');
});

test('limits the totals and the workbook to a site', async ({
  admin,
  openApp,
}) => {
  const page = await openReports(await openApp(admin));

  await chooseFilter(page, 'Site', 'Baner flat');

  await expect(page.getByTestId('report-total')).toHaveText('₹1,200');
  expect(await exportExpenseRows(page)).toMatchObject([
    {Site: 'Baner flat'},
    {Amount: 1200},
  ]);
});

test("totals one employee's last month", async ({admin, openApp}) => {
  const page = await openReports(await openApp(admin));

  await chooseFilter(page, 'Employee', 'Ramesh Kumar');
  await chooseFilter(page, 'Dates', 'Last month');

  await expect(page.getByTestId('report-total')).toHaveText('₹500');
});

test('totals rejected and withdrawn expenses apart from what was spent', async ({
  admin,
  openApp,
}) => {
  const page = await openReports(await openApp(admin));

  await getButton(page, 'Status, All statuses').click();
  await page.getByRole('checkbox', {name: 'Approved'}).click();
  await page.getByRole('checkbox', {name: 'Pending'}).click();
  await getButton(page, 'Apply').click();

  await expect(page.getByTestId('report-total')).toHaveText('₹980');
  await expect(page.getByText('Not counted')).toBeVisible();
});

test("carries last month's cash into the team's statement", async ({
  admin,
  openApp,
}) => {
  const page = await openReports(await openApp(admin));

  await page.getByRole('button', {name: /^Statement, /}).click();

  await expect(getStatementFigures(page)).toHaveText([
    '₹2,500',
    '+₹2,000',
    '−₹3,650.50',
    '₹849.50',
  ]);
  await expect(page.getByTestId('statement-row')).toHaveText([
    /Ramesh Kumar.*₹1,300/,
    /Sunil Patil.*−₹450.50/,
  ]);
});

test('shows an employee only their own statement', async ({
  employee,
  openApp,
}) => {
  const page = await openApp(employee);

  await getButton(page, 'Statement').click();

  await expect(getStatementFigures(page)).toHaveText([
    '₹2,500',
    '₹0',
    '−₹1,200',
    '₹1,300',
  ]);
});
