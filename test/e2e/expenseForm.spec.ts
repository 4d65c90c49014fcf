import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {
  assignCash,
  attachPhotos,
  expect,
  reviewExpense,
  submitExpense,
  test,
} from './support';
import {getButton} from './support/controls';
import {
  fillExpenseForm,
  getSubmitButton,
  listItems,
} from './support/expenseForm';

async function openEditForm(page: Page) {
  await page.getByTestId('expense-row').click();
  await getButton(page, 'Edit').click();
}

test.beforeEach(({admin, employee}) => assignCash(admin, employee));

test('blocks an expense without a photo', async ({
  employee,
  openApp,
  createBill,
}) => {
  const {id} = await submitExpense(employee, [await createBill()]);
  const page = await openApp(employee);
  await fillExpenseForm(page, {amount: '300', jpegs: []});

  await getSubmitButton(page).click();

  await expect(page.getByText('Add a bill photo')).toBeVisible();
  expect(await listItems(employee, '/expenses')).toMatchObject([{id}]);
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
  await expect(page.getByRole('textbox', {name: 'Amount'})).toHaveValue('450');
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
