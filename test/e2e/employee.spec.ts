import type {Page} from '@playwright/test';

import {
  addMember,
  assignCash,
  expect,
  getPushes,
  goOffline,
  goOnline,
  reviewExpense,
  submitExpense,
  test,
} from './support';
import {confirmDialog, getButton} from './support/controls';
import {
  fillExpenseForm,
  getSubmitButton,
  listItems,
} from './support/expenseForm';

function getBalanceCard(page: Page) {
  return page.getByText('Cash with you', {exact: true}).locator('..');
}

test.describe('with ₹3,000', () => {
  test.beforeEach(({admin, employee}) => assignCash(admin, employee));

  test('sends an offline expense after reconnecting, and notifies the admin', async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    const adminPage = await openApp(admin);
    const page = await openApp(employee);
    await expect(getBalanceCard(page)).toContainText('₹3,000');
    await goOffline(page);
    await fillExpenseForm(page, {amount: '1200', jpegs: [await createBill()]});
    await getSubmitButton(page).click();
    await expect(page.getByTestId('draft-row')).toContainText(
      'Waiting to sync',
    );

    await goOnline(page);

    await expect(page.getByTestId('expense-row')).toContainText('Pending');
    await expect(getBalanceCard(page)).toContainText('₹1,800');
    await expect.poll(() => getPushes(adminPage)).toHaveLength(1);
  });

  test('opens offline with the last home screen', async ({
    employee,
    openApp,
    createBill,
  }) => {
    await submitExpense(employee, [await createBill()], {note: 'Wire'});
    const page = await openApp(employee);
    await expect(getBalanceCard(page)).toContainText('₹1,800');
    await expect(page.getByTestId('expense-row')).toBeVisible();
    await goOffline(page);

    await page.reload();

    await expect(page.getByText(/You are offline/)).toBeVisible();
    await expect(getBalanceCard(page)).toContainText('₹1,800');
    await expect(page.getByTestId('expense-row')).toContainText('Wire');
  });

  test('hides the edit controls of an approved expense', async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    const expense = await submitExpense(employee, [await createBill()]);
    await reviewExpense(admin, expense, 'approve');
    const page = await openApp(employee);

    await page.getByTestId('expense-row').click();

    await expect(getButton(page, 'Repeat')).toBeVisible();
    await expect(getButton(page, 'Edit')).toBeHidden();
    await expect(getButton(page, 'Withdraw')).toBeHidden();
  });

  test("shows none of a colleague's expenses", async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    const colleague = await addMember(admin, {name: 'Sunil Patil'});
    const bill = await createBill();
    await submitExpense(colleague, [bill], {amount: '777.00', note: 'Diesel'});
    await submitExpense(employee, [bill], {note: 'Wire'});
    const colleaguePage = await openApp(colleague);
    const page = await openApp(employee);
    await expect(colleaguePage.getByTestId('expense-row')).toHaveText([
      /Diesel/,
    ]);

    await expect(page.getByTestId('expense-row')).toHaveText([/Wire/]);
    await page.getByRole('tab', {name: 'Calendar'}).click();
    await page.getByRole('button', {name: /Wire/}).last().click();
    await expect(getButton(page, 'Repeat')).toBeVisible();

    await expect(page.getByText(/Diesel|Sunil|777|duplicate/)).toHaveCount(0);
  });

  test('records one expense when Submit is tapped twice on a slow network', async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    const page = await openApp(employee);
    let releaseRequests!: () => void;
    const release = new Promise<void>(resolve => {
      releaseRequests = resolve;
    });
    await page.route('/api/expenses', route =>
      release.then(() => route.continue()),
    );
    await fillExpenseForm(page, {amount: '1200', jpegs: [await createBill()]});

    await getSubmitButton(page).dblclick();
    await expect(page.getByTestId('draft-row')).toHaveCount(1);
    releaseRequests();

    await expect(getBalanceCard(page)).toContainText('₹1,800');
    expect(await listItems(admin, '/expenses')).toHaveLength(1);
    expect(await listItems(admin, '/notifications')).toHaveLength(1);
  });

  test('attaches exactly three photos after a failed upload is retried', async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    const page = await openApp(employee);
    let uploadCount = 0;
    await page.route('/api/expenses/*/photos', route =>
      ++uploadCount === 1 ? route.continue() : route.abort(),
    );
    const jpegs = [await createBill(), await createBill(), await createBill()];
    await fillExpenseForm(page, {amount: '1200', jpegs});
    await getSubmitButton(page).click();
    await expect(getButton(page, 'Retry upload')).toBeVisible({
      timeout: 40_000,
    });
    await page.unroute('/api/expenses/*/photos');

    await getButton(page, 'Retry upload').click();

    await expect(page.getByTestId('expense-row')).toContainText('Pending');
    const expenses = await listItems(admin, '/expenses');
    const {data} = await admin.api.get(`/expenses/${expenses[0].id}`);
    expect(expenses).toHaveLength(1);
    expect(data.photos).toHaveLength(3);
  });

  test('restores the balance when an expense is withdrawn', async ({
    employee,
    openApp,
    createBill,
  }) => {
    await submitExpense(employee, [await createBill()]);
    const page = await openApp(employee);
    await page.getByTestId('expense-row').click();

    await getButton(page, 'Withdraw').click();
    await confirmDialog(page, 'Withdraw');
    await expect(page.getByText(/You withdrew this/)).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(page.getByTestId('expense-row')).toContainText('Withdrawn');
    await expect(getBalanceCard(page)).toContainText('₹3,000');
  });

  test('confirms cash from its row on the home screen', async ({
    employee,
    openApp,
  }) => {
    const page = await openApp(employee);

    await getButton(page, 'I received this').click();

    await expect(page.getByTestId('cash-row')).toContainText('Received');
  });
});

test('warns of an overspend, shows it in red, and settles at ₹0', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  await assignCash(admin, employee, {amount: '2000.00'});
  const page = await openApp(employee);
  await expect(getBalanceCard(page)).toContainText('₹2,000');
  await fillExpenseForm(page, {amount: '2750', jpegs: [await createBill()]});

  await getSubmitButton(page).click();
  await expect(page.getByTestId('confirm-dialog')).toContainText(
    'will owe you ₹750',
  );
  await getButton(page, 'Submit anyway').click();
  await expect(getBalanceCard(page).getByText('−₹750')).toHaveCSS(
    'color',
    'rgb(198, 40, 40)',
  );
  const [expense] = await listItems(admin, '/expenses');
  await reviewExpense(admin, expense, 'approve');
  await assignCash(admin, employee, {amount: '750.00'});

  await expect(getBalanceCard(page)).toHaveText('Cash with you₹0');
});
