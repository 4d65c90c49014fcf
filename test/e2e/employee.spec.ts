import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {
  addMember,
  assignCash,
  attachPhotos,
  expect,
  getPushes,
  goOffline,
  goOnline,
  launchApp,
  reviewExpense,
  submitExpense,
  test,
  type Member,
} from './support';
import {fillExpenseForm, getSubmitButton} from './support/expenseForm';

function getButton(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

function getBalanceCard(page: Page) {
  return page.getByText('Cash with you', {exact: true}).locator('..');
}

async function listItems(member: Member, path: string) {
  return (await member.api.get(path)).data.items;
}

async function openEditForm(page: Page) {
  await page.getByTestId('expense-row').click();
  await getButton(page, 'Edit').click();
}

test.describe('with ₹3,000', () => {
  test.beforeEach(({admin, employee}) => assignCash(admin, employee));

  test('blocks an expense without a photo', async ({employee, openApp}) => {
    const page = await openApp(employee);
    await fillExpenseForm(page, {amount: '300', jpegs: []});

    await getSubmitButton(page).click();

    await expect(page.getByText('Add a bill photo')).toBeVisible();
    expect(await listItems(employee, '/expenses')).toEqual([]);
  });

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

  test('keeps the form and asks for another photo when one is unreadable', async ({
    employee,
    openApp,
  }) => {
    const page = await openApp(employee);
    await fillExpenseForm(page, {amount: '450', jpegs: []});
    const heicHeader = Buffer.from(
      '\0\0\0\x18ftypheic\0\0\0\0mif1heic',
      'latin1',
    );

    await attachPhotos(getButton(page, 'Gallery'), heicHeader);

    await expect(page.getByText(/Add another photo/)).toBeVisible();
    await expect(page.getByRole('textbox', {name: 'Amount'})).toHaveValue(
      '450',
    );
  });

  test('keeps the submit button on a small phone while the note is typed', async ({
    employee,
    openApp,
  }) => {
    const page = await openApp(employee);
    // The height that a 320 x 568 phone has left above its keyboard.
    await page.setViewportSize({width: 320, height: 310});
    await getButton(page, 'Add expense').click();
    const note = page.getByRole('textbox', {name: 'Note (optional)'});

    await note.click();
    await note.fill('Wire and conduit');

    await expect(note).toBeInViewport();
    await expect(getSubmitButton(page)).toBeInViewport({ratio: 1});
  });

  test('repeats an expense with a new photo', async ({
    employee,
    openApp,
    createBill,
  }) => {
    const fields = {amount: '80.00', category: 'travel', note: 'Auto'} as const;
    await submitExpense(employee, [await createBill()], fields);
    const page = await openApp(employee);
    await page.getByTestId('expense-row').click();
    await getButton(page, 'Repeat').click();
    await attachPhotos(getButton(page, 'Camera'), await createBill());
    await expect(getButton(page, 'View photo 1')).toBeVisible();

    await getSubmitButton(page).click();

    await expect
      .poll(() => listItems(employee, '/expenses'))
      .toMatchObject([fields, fields]);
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
    await page
      .getByTestId('confirm-dialog')
      .getByRole('button', {name: 'Withdraw'})
      .click();
    await expect(page.getByText(/You withdrew this/)).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(page.getByTestId('expense-row')).toContainText('Withdrawn');
    await expect(getBalanceCard(page)).toContainText('₹3,000');
  });

  test('resubmits a rejected expense with a replaced photo', async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    const expense = await submitExpense(employee, [await createBill()]);
    await reviewExpense(admin, expense, 'reject', 'Bill is not clear');
    const page = await openApp(employee);
    await openEditForm(page);
    await getButton(page, 'Remove photo 1').click();
    await attachPhotos(getButton(page, 'Camera'), await createBill());
    await expect(getButton(page, 'View photo 1')).toBeVisible();

    await getButton(page, 'Resubmit').click();

    await expect(page.getByText('Sent for review again')).toBeVisible();
    const {data} = await admin.api.get(`/expenses/${expense.id}`);
    expect(data.status).toBe('pending');
    expect(data.photos).toHaveLength(1);
    expect(data.photos[0].id).not.toBe(expense.photos[0].id);
  });

  test('saves the chosen site on an expense', async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    await admin.api.post('/sites', {id: randomUUID(), name: 'Baner flat'});
    const page = await openApp(employee);
    await fillExpenseForm(page, {amount: '300', jpegs: [await createBill()]});
    await getButton(page, 'Site, No site').click();
    await page.getByRole('radio', {name: 'Baner flat'}).click();

    await getSubmitButton(page).click();

    await expect(page.getByTestId('expense-row')).toContainText('Baner flat');
  });

  test('confirms cash from its row on the home screen', async ({
    employee,
    openApp,
  }) => {
    const page = await openApp(employee);

    await getButton(page, 'I received this').click();

    await expect(page.getByTestId('cash-row')).toContainText('Received');
  });

  test('keeps the date of an expense that is saved again in another time zone', async ({
    browser,
    watchErrors,
    employee,
    createBill,
  }) => {
    const date = '2026-06-01';
    await submitExpense(employee, [await createBill()], {date});
    const context = await browser.newContext({timezoneId: 'America/Toronto'});
    watchErrors(context);
    const page = await context.newPage();
    await launchApp(page, employee);
    await expect(page.getByRole('heading', {name: /\b1 Jun/})).toBeVisible();
    await openEditForm(page);
    await expect(
      page.getByRole('button', {name: /^Date, .*\b1 Jun/}),
    ).toBeVisible();

    await page.getByRole('textbox', {name: 'Note (optional)'}).fill('Wire');
    await getButton(page, 'Save changes').click();

    await expect
      .poll(() => listItems(employee, '/expenses'))
      .toMatchObject([{date, note: 'Wire'}]);
    await context.close();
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
  await expect(page.getByTestId('confirm-dialog')).toContainText('−₹750');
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

test.describe('amount entry', () => {
  for (const [text, expected] of [
    ['25,000', '25000.00'],
    ['1,25,000.50', '125000.50'],
    ['Rs 500/-', '500.00'],
    ['१२५०.५०', '1250.50'],
  ]) {
    test(`saves "${text}" as ${expected}`, async ({
      admin,
      employee,
      openApp,
      createBill,
    }) => {
      await assignCash(admin, employee, {amount: '200000.00'});
      const page = await openApp(employee);
      await fillExpenseForm(page, {amount: text, jpegs: [await createBill()]});

      await getSubmitButton(page).click();

      await expect
        .poll(() => listItems(admin, '/expenses'))
        .toMatchObject([{amount: expected}]);
    });
  }

  for (const [text, message] of [
    ['45,50', 'Use a dot for paise'],
    ['10,00,000.01', 'Enter at most ₹10,00,000'],
  ]) {
    test(`blocks "${text}" and says why`, async ({
      employee,
      openApp,
      createBill,
    }) => {
      const page = await openApp(employee);
      await fillExpenseForm(page, {amount: text, jpegs: [await createBill()]});

      await getSubmitButton(page).click();

      await expect(page.getByText(message)).toBeVisible();
      expect(await listItems(employee, '/expenses')).toEqual([]);
    });
  }
});
