import type {Page} from '@playwright/test';

import {
  assignCash,
  expect,
  receiveSharedFile,
  submitExpense,
  test,
} from './support';
import {getButton} from './support/controls';
import {
  fillExpenseForm,
  getSubmitButton,
  listItems,
} from './support/expenseForm';
import {parseTable, readWorkbook} from './support/exportFiles';

const AFTER_MIDNIGHT_IN_INDIA = '2026-04-01T00:30:00+05:30';

test.use({timezoneId: 'America/Toronto'});

test.beforeEach(({admin, employee}) => assignCash(admin, employee));

async function restartAt(page: Page, timestamp: string) {
  await page.clock.setSystemTime(timestamp);
  await page.reload();
  return page;
}

test('an expense that is saved again keeps its date in the list, the form and the workbook', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  await submitExpense(employee, [await createBill()], {date: '2026-06-01'});
  const page = await openApp(employee);
  await expect(page.getByRole('heading', {name: /\b1 Jun/})).toBeVisible();
  await page.getByTestId('expense-row').click();
  await getButton(page, 'Edit').click();
  await expect(
    page.getByRole('button', {name: /^Date, .*\b1 Jun/}),
  ).toBeVisible();

  await page.getByRole('textbox', {name: 'Note (optional)'}).fill('Wire');
  await getButton(page, 'Save changes').click();
  await page.getByText('Changes saved').waitFor();

  const adminPage = await restartAt(
    await openApp(admin),
    '2026-06-15T12:00:00Z',
  );
  await adminPage.getByRole('tab', {name: 'Reports'}).click();
  const {path} = await receiveSharedFile(
    getButton(adminPage, 'Export to Excel'),
  );
  expect(parseTable(readWorkbook(path).Expenses)[0]).toMatchObject({
    Date: '2026-06-01 00:00:00',
    Note: 'Wire',
  });
});

test.describe('at 00:30 on 1 April in India', () => {
  test("the default date is 1 April, and the expense is in April's report", async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    const page = await restartAt(
      await openApp(employee),
      AFTER_MIDNIGHT_IN_INDIA,
    );
    await fillExpenseForm(page, {amount: '600', jpegs: [await createBill()]});

    await getSubmitButton(page).click();

    await expect
      .poll(() => listItems(employee, '/expenses'))
      .toMatchObject([{date: '2026-04-01'}]);
    const adminPage = await restartAt(
      await openApp(admin),
      AFTER_MIDNIGHT_IN_INDIA,
    );
    await adminPage.getByRole('tab', {name: 'Reports'}).click();
    await expect(adminPage.getByTestId('report-total')).toHaveText('₹600');
  });

  test('2 April cannot be chosen', async ({employee, openApp}) => {
    const page = await restartAt(
      await openApp(employee),
      AFTER_MIDNIGHT_IN_INDIA,
    );
    await getButton(page, 'Add expense').click();

    await getButton(page, 'Date, Today').click();

    await expect(getButton(page, '1 Apr 2026')).toBeEnabled();
    await expect(getButton(page, '2 Apr 2026')).toBeDisabled();
  });
});
