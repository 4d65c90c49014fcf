import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {assignCash, expect, test, type Member} from './support';
import {confirmDialog, getButton, openEmployee} from './support/controls';

async function getBalance(employee: Member) {
  return (await employee.api.get('/dashboard/employee')).data.balance;
}

async function listAlertTypes(member: Member) {
  const {data} = await member.api.get('/notifications');
  return data.items.map(({type}) => type);
}

function requestCash(employee: Member) {
  return employee.api.post('/cash-requests', {
    id: randomUUID(),
    amount: '2000.00',
  });
}

async function openCashForm(page: Page, buttonName: string, amount: string) {
  await getButton(page, buttonName).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
}

test('assigning cash raises the balance, clears the low badge and alerts the employee', async ({
  admin,
  employee,
  openApp,
}) => {
  const page = await openEmployee(await openApp(admin), employee);

  await openCashForm(page, 'Assign cash', '3000');
  await getButton(page, 'Assign ₹3,000').click();
  await expect(page.getByTestId('cash-row')).toContainText('+₹3,000');
  await getButton(page, 'Back').click();

  const row = page.getByRole('button', {name: /Ramesh Kumar/});
  await expect(row).toContainText('₹3,000');
  await expect(row).not.toContainText('Low');
  expect(await listAlertTypes(employee)).toEqual(['cash_assigned']);
});

test('a double tap on a slow network assigns once', async ({
  admin,
  employee,
  openApp,
}) => {
  const page = await openEmployee(await openApp(admin), employee);
  let releaseRequests = () => {};
  const release = new Promise<void>(resolve => (releaseRequests = resolve));
  await page.route('**/api/cash-assignments', route =>
    release.then(() => route.continue()),
  );
  await openCashForm(page, 'Assign cash', '3000');

  await getButton(page, 'Assign ₹3,000').dblclick();
  releaseRequests();

  await expect(page.getByTestId('cash-row')).toHaveCount(1);
  expect(await getBalance(employee)).toBe('3000.00');
  expect(await listAlertTypes(employee)).toEqual(['cash_assigned']);
});

test('a changed retry after a lost response records the cash once', async ({
  admin,
  employee,
  openApp,
}) => {
  const page = await openEmployee(await openApp(admin), employee);
  await page.route('**/api/cash-assignments/*', route => route.abort());
  await page.route(
    '**/api/cash-assignments',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await openCashForm(page, 'Assign cash', '3000');
  await getButton(page, 'Assign ₹3,000').click();
  await expect(page.getByText(/Could not connect/)).toBeVisible();
  await page.getByRole('textbox', {name: 'Amount'}).fill('4000');
  await page.route('**/api/cash-assignments', async route => {
    await page.unroute('**/api/cash-assignments/*');
    await route.continue();
  });

  await getButton(page, 'Assign ₹4,000').click();

  await expect(page.getByText('₹3,000 is already saved')).toBeVisible();
  expect(await getBalance(employee)).toBe('3000.00');
});

test('a mistyped assignment is corrected, and its original stays visible', async ({
  admin,
  employee,
  openApp,
}) => {
  await assignCash(admin, employee, {amount: '30000.00'});
  const page = await openEmployee(await openApp(admin), employee);
  await page.getByTestId('cash-row').click();

  await openCashForm(page, 'Correct amount', '3000');
  await page.getByRole('textbox', {name: 'Reason'}).fill('Extra zero');
  await getButton(page, 'Save correction').click();

  await expect(page.getByText('First recorded as ₹30,000')).toBeVisible();
  expect(await getBalance(employee)).toBe('3000.00');
});

test('cash that is taken back lowers the balance', async ({
  admin,
  employee,
  openApp,
}) => {
  await assignCash(admin, employee);
  const page = await openEmployee(await openApp(admin), employee);

  await openCashForm(page, 'Take cash back', '600');
  await getButton(page, 'Take back ₹600').click();

  await expect(page.getByText('Cash returned')).toBeVisible();
  expect(await getBalance(employee)).toBe('2400.00');
});

test('more than the balance cannot be taken back', async ({
  admin,
  employee,
  openApp,
}) => {
  await assignCash(admin, employee);
  const page = await openEmployee(await openApp(admin), employee);

  await openCashForm(page, 'Take cash back', '3000.01');
  await getButton(page, 'Take back ₹3,000.01').click();

  await expect(
    page.getByText(/more than the cash they have left/),
  ).toBeVisible();
  expect(await getBalance(employee)).toBe('3000.00');
});

test('the admin sees that the employee confirmed the cash', async ({
  admin,
  employee,
  openApp,
}) => {
  await assignCash(admin, employee);
  const employeePage = await openApp(employee);

  await employeePage.getByTestId('cash-row').click();
  await expect(employeePage.getByText('Recorded by')).toBeVisible();
  await getButton(employeePage, 'I received this').click();
  await expect(employeePage.getByText('Marked as received')).toBeVisible();

  const adminPage = await openEmployee(await openApp(admin), employee);
  await expect(adminPage.getByTestId('cash-row')).toContainText('Received');
});

test('the admin gives the cash that an employee asked for', async ({
  admin,
  employee,
  openApp,
}) => {
  const employeePage = await openApp(employee);
  await openCashForm(employeePage, 'Ask for cash', '2000');
  await getButton(employeePage, 'Ask for ₹2,000').click();
  const page = await openApp(admin);

  await page.getByText('Asked for ₹2,000').click();
  await getButton(page, 'Give cash').click();
  await getButton(page, 'Assign ₹2,000').click();

  await expect(page.getByTestId('cash-row')).toContainText('+₹2,000');
  await expect(page.getByText('Asked for ₹2,000')).toHaveCount(0);
});

test('a declined request alerts the employee and gives nothing', async ({
  admin,
  employee,
  openApp,
}) => {
  await requestCash(employee);
  const page = await openEmployee(await openApp(admin), employee);

  await getButton(page, 'Decline').click();
  await confirmDialog(page, 'Decline');

  await expect(page.getByText('Request declined')).toBeVisible();
  expect(await listAlertTypes(employee)).toEqual(['cash_request_declined']);
});

test('an employee who cancels their request can ask again', async ({
  employee,
  openApp,
}) => {
  await requestCash(employee);
  const page = await openApp(employee);

  await page.getByRole('button', {name: /You asked for/}).click();
  await getButton(page, 'Cancel request').click();
  await confirmDialog(page, 'Cancel request');

  await expect(page.getByRole('textbox', {name: 'Amount'})).toBeVisible();
});
