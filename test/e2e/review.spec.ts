import type {ExpenseWriteResponse} from '../../src/api/generated';
import {
  assignCash,
  endTrial,
  expect,
  getPushes,
  goOffline,
  reviewExpense,
  submitExpense,
  test,
  waitUntilLive,
} from './support';
import {getButton} from './support/controls';
import {
  editAmount,
  getStatus,
  getVisibleText,
  openExpense,
  openQueue,
} from './support/review';

let expense: ExpenseWriteResponse;
let bill: Buffer;

test.beforeEach(async ({admin, employee, createBill}) => {
  await assignCash(admin, employee, {amount: '3000.00'});
  bill = await createBill();
  expense = await submitExpense(employee, [bill], {amount: '1200.00'});
});

test('a rejection needs a reason, then restores the balance and notifies the employee', async ({
  admin,
  employee,
  openApp,
}) => {
  const employeePage = await openApp(employee);
  await waitUntilLive(employeePage);
  await expect(getVisibleText(employeePage, '₹1,800').first()).toBeVisible();
  const page = await openApp(admin);
  await openExpense(page, '₹1,200');
  await getButton(page, 'Reject').click();

  await getButton(page, 'Reject expense').click();
  await expect(page.getByText('Give a reason for rejecting')).toBeVisible();
  expect(await getStatus(admin, expense)).toBe('pending');
  await page.getByRole('textbox', {name: 'Reason'}).fill('Wrong shop');
  await getButton(page, 'Reject expense').click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await getStatus(admin, expense)).toBe('rejected');
  await expect(getVisibleText(employeePage, '₹1,800')).toHaveCount(0);
  expect((await admin.api.get(`/members/${employee.id}`)).data.balance).toBe(
    '3000.00',
  );
  await expect
    .poll(async () => (await getPushes(employeePage)).map(({body}) => body))
    .toContain(
      'Anil Sharma rejected your ₹1,200 for Materials. Reason: Wrong shop',
    );
});

test('a preset reason reaches the employee in their own language', async ({
  admin,
  employee,
  openApp,
}) => {
  await reviewExpense(admin, expense, 'reject', 'Bill is not clear');

  const page = await openApp(employee, {language: 'hi'});

  await expect(page.getByTestId('expense-row')).toContainText('बिल साफ़ नहीं है');
});

test('Approve returns to the queue', async ({admin, openApp}) => {
  const page = await openApp(admin);
  await openExpense(page, '₹1,200');

  await getButton(page, 'Approve').click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await getStatus(admin, expense)).toBe('approved');
});

test('an edit just before approval gets 409, and the admin sees the new amount', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  const edited = await submitExpense(employee, [await createBill()], {
    amount: '500.00',
  });
  const page = await openApp(admin);
  await openExpense(page, '₹500');
  await page.route('**/approve', async route => {
    await editAmount(employee, edited, '5000.00');
    await route.continue();
  });
  const response = page.waitForResponse('**/approve');

  await getButton(page, 'Approve').click();

  expect((await response).status()).toBe(409);
  await expect(page.getByText('Amount: ₹500 → ₹5,000')).toBeVisible();
  expect(await getStatus(admin, edited)).toBe('pending');
});

test('an edit that arrives live is approved only after it is acknowledged', async ({
  admin,
  employee,
  openApp,
}) => {
  const page = await openApp(admin);
  await openExpense(page, '₹1,200');
  await editAmount(employee, expense, '1250.00');
  await expect(getButton(page, 'Approve')).toBeHidden();

  await getButton(page, 'Continue with ₹1,250').click();
  await getButton(page, 'Approve').click();

  await expect(page.getByText('₹1,250 approved')).toBeVisible();
});

test('the open queue gains a new expense, after the older one', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  const page = await openApp(admin);
  await openQueue(page);
  await expect(page.getByText('1 pending · oldest first')).toBeVisible();

  await submitExpense(employee, [await createBill()], {
    amount: '80.00',
    date: '2020-01-01',
  });

  await expect(getButton(page, / · Materials · /)).toHaveText([
    /₹1,200/,
    /₹80/,
  ]);
});

test('"Approve and next" moves to the next expense without deciding it', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  const next = await submitExpense(employee, [await createBill()], {
    amount: '80.00',
    note: 'Auto fare',
  });
  const page = await openApp(admin);
  await openExpense(page, '₹1,200');
  await expect(page.getByText('1 of 2')).toBeVisible();

  await getButton(page, 'Approve and next').dblclick();

  await expect(page.getByText('Auto fare')).toBeVisible();
  expect(await getStatus(admin, expense)).toBe('approved');
  expect(await getStatus(admin, next)).toBe('pending');
});

test('bulk approval skips a duplicate and an expense edited after selection', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  const edited = await submitExpense(employee, [await createBill()], {
    amount: '80.00',
  });
  const duplicate = await submitExpense(employee, [bill], {amount: '300.00'});
  const page = await openApp(admin);
  await openQueue(page);
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await editAmount(employee, edited, '800.00');

  await getButton(page, 'Approve 2 · ₹1,280').click();

  await expect(page.getByText('1 of 2 approved')).toBeVisible();
  await expect(page.getByText('Changed after you selected it')).toBeVisible();
  expect(
    await Promise.all(
      [expense, edited, duplicate].map(item => getStatus(admin, item)),
    ),
  ).toEqual(['approved', 'pending', 'pending']);
});

test('a repeated bill photo is flagged and can be compared', async ({
  admin,
  employee,
  openApp,
}) => {
  await submitExpense(employee, [bill], {amount: '300.00'});
  const page = await openApp(admin);
  await openExpense(page, '₹300');

  await getButton(page, 'Compare').click();

  await expect(page.getByText('Same bill photo')).toBeVisible();
  await expect(getVisibleText(page, '₹1,200')).toBeVisible();
  await expect(getVisibleText(page, '₹300')).toBeVisible();
});

test('the history shows who changed what', async ({
  admin,
  employee,
  openApp,
}) => {
  await editAmount(employee, expense, '1030.00');
  const page = await openApp(admin);
  await openExpense(page, '₹1,030');

  await getButton(page, 'History, Edited once').click();

  await expect(page.getByText('Amount: ₹1,200 → ₹1,030')).toBeVisible();
  await expect(getVisibleText(page, /^Ramesh Kumar · Today/)).toHaveCount(2);
});

test('Reopen sets an approved expense back to pending', async ({
  admin,
  openApp,
}) => {
  await reviewExpense(admin, expense, 'approve');
  const page = await openApp(admin);
  await getButton(page, /^Notifications/).click();
  await getButton(page, /New expense/).click();
  await getButton(page, 'Reopen').click();

  await page
    .getByTestId('confirm-dialog')
    .getByRole('button', {name: 'Reopen'})
    .click();

  await expect(getButton(page, 'Approve')).toBeEnabled();
  expect(await getStatus(admin, expense)).toBe('pending');
});

test('a double tap enlarges the bill in the viewer', async ({
  admin,
  openApp,
}) => {
  const page = await openApp(admin);
  await openExpense(page, '₹1,200');
  await getButton(page, 'Open bill photo 1 of 1').click();
  const photo = page.getByRole('img', {name: 'Bill photo 1 of 1'}).first();
  const getWidth = async () => (await photo.boundingBox())?.width;
  await expect.poll(getWidth).toBe(390);

  await expect(async () => {
    await page.mouse.dblclick(195, 420, {delay: 30});
    await expect.poll(getWidth, {timeout: 3000}).toBeGreaterThan(780);
  }).toPass();
});

test('review says that it needs a connection', async ({admin, openApp}) => {
  const page = await openApp(admin);
  await openExpense(page, '₹1,200');

  await goOffline(page);

  await expect(
    getVisibleText(page, 'Review needs a connection.'),
  ).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeDisabled();
});

test('approval after the trial has ended leads to Subscribe', async ({
  admin,
  openApp,
}) => {
  const page = await openApp(admin);
  await openExpense(page, '₹1,200');
  await page.route('**/approve', async route => {
    await endTrial(admin);
    await route.continue();
  });

  await getButton(page, 'Approve').click();

  await expect(
    page.getByRole('heading', {name: 'Subscribe', exact: true}),
  ).toBeVisible();
  expect(await getStatus(admin, expense)).toBe('pending');
});
