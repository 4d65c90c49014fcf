import type {Page} from '@playwright/test';

import {
  assignCash,
  attachPhotos,
  expect,
  getPushes,
  submitExpense,
  tapPush,
  test,
  waitUntilLive,
} from './support';

async function addExpense(page: Page, amount: string, bill: Buffer) {
  await page.getByRole('button', {name: 'Add expense'}).first().click();
  await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
  await attachPhotos(page.getByRole('button', {name: 'Camera'}), bill);
  await expect(page.getByRole('button', {name: /^Remove/})).toBeVisible();
  await page.getByRole('radio', {name: 'Materials'}).click();
  await page.getByRole('button', {name: /^Submit/}).click();
}

async function getPushBodies(page: Page) {
  return (await getPushes(page)).map(({body}) => body);
}

test('an added expense is pending, lowers the balance and is pushed to the admin', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  await assignCash(admin, employee, {amount: '3000.00'});
  const adminPage = await openApp(admin);
  await waitUntilLive(adminPage);
  const page = await openApp(employee);

  await addExpense(page, '1200', await createBill());

  await expect(page.getByTestId('expense-row')).toContainText('Pending');
  await expect(page.getByText('₹1,800', {exact: true}).first()).toBeVisible();
  await expect
    .poll(() => getPushBodies(adminPage))
    .toEqual(['Ramesh Kumar spent ₹1,200 on Materials']);
});

test('crossing the threshold alerts the admin and the employee once', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  await assignCash(admin, employee, {amount: '700.00'});
  const adminPage = await openApp(admin);
  const page = await openApp(employee);
  await Promise.all([adminPage, page].map(waitUntilLive));

  await addExpense(page, '250', await createBill());
  await expect(page.getByTestId('expense-row')).toHaveCount(1);
  await addExpense(page, '50', await createBill());

  await expect
    .poll(() => getPushBodies(adminPage))
    .toContain('Ramesh Kumar spent ₹50 on Materials');
  for (const [member, device, body] of [
    [admin, adminPage, 'Ramesh Kumar has ₹450 left'],
    [employee, page, 'You have ₹450 left'],
  ] as const) {
    const {data} = await member.api.get('/notifications');
    expect(data.items.filter(({type}) => type === 'low_balance')).toHaveLength(
      1,
    );
    await expect
      .poll(async () =>
        (await getPushBodies(device)).filter(text => text.endsWith('left')),
      )
      .toEqual([body]);
  }
});

test('a tap on a push opens the expense', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  const page = await openApp(admin);
  await waitUntilLive(page);
  await submitExpense(employee, [await createBill()], {note: 'Copper wire'});
  await expect.poll(() => getPushes(page)).toHaveLength(1);

  await tapPush(page, (await getPushes(page))[0]);

  await expect(
    page.getByRole('heading', {name: 'Review expense'}),
  ).toBeVisible();
  await expect(page.getByText('Copper wire')).toBeVisible();
});

test('the open list gains an alert while notifications are denied', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  const page = await openApp(admin, {deniedPermissions: ['notifications']});
  await page.getByRole('button', {name: 'Notifications'}).click();
  await expect(page.getByText('Phone alerts are off')).toBeVisible();

  await submitExpense(employee, [await createBill()]);

  await expect(
    page.getByText('Ramesh Kumar spent ₹1,200 on Materials'),
  ).toBeVisible();
});

test('"Mark all read" clears the unread count', async ({
  admin,
  employee,
  openApp,
}) => {
  await assignCash(admin, employee, {amount: '100.00'});
  await assignCash(admin, employee, {amount: '200.00'});
  const page = await openApp(employee);
  await page.getByRole('button', {name: 'Notifications, 2 unread'}).click();

  await page.getByRole('button', {name: 'Mark all read'}).click();

  await page.getByRole('button', {name: 'Back'}).click();
  await expect(
    page.getByRole('button', {name: 'Notifications', exact: true}),
  ).toBeVisible();
});
