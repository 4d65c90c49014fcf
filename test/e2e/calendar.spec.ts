import type {Page} from '@playwright/test';

import {formatFullDate} from '../../src/utils/dateFormat';
import {addDays, getMonthRange} from '../../src/utils/dates';
import {
  addMember,
  assignCash,
  expect,
  goOffline,
  goOnline,
  submitExpense,
  test,
} from './support';
import {getButton} from './support/controls';
import {fillExpenseForm, getSubmitButton} from './support/expenseForm';

const PAST_DATE = addDays(getMonthRange().from, -1);

function getPastDay(page: Page) {
  return page.getByRole('button', {
    name: new RegExp(`^${formatFullDate(PAST_DATE)}`),
  });
}

async function openPastDay(page: Page) {
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await getButton(page, 'Previous month').click();
  await getPastDay(page).click();
  return page;
}

/** The role query leaves out the rows of Home, which stays mounted behind the tab. */
function getVisibleRows(page: Page) {
  return page
    .getByRole('button')
    .and(page.getByTestId(/^(expense|cash|draft)-row$/));
}

test.describe('a day with records of two employees', () => {
  test.beforeEach(async ({admin, employee, createBill}) => {
    const colleague = await addMember(admin, {name: 'Sunil Patil'});
    await assignCash(admin, employee, {date: PAST_DATE});
    await submitExpense(employee, [await createBill()], {date: PAST_DATE});
    await submitExpense(colleague, [await createBill()], {
      amount: '450.50',
      date: PAST_DATE,
    });
  });

  test("shows the admin the whole team's totals and records", async ({
    admin,
    openApp,
  }) => {
    const page = await openPastDay(await openApp(admin));

    await expect(getPastDay(page)).toHaveAccessibleName(
      /Given ₹3,000, Spent ₹1,650.50$/,
    );
    await expect(getVisibleRows(page)).toHaveText([
      /Sunil Patil/,
      /Ramesh Kumar/,
      /Cash given/,
    ]);
  });

  test("scrolls a short screen to the selected day's records", async ({
    employee,
    openApp,
  }) => {
    const page = await openApp(employee);
    await page.setViewportSize({width: 320, height: 568});

    await openPastDay(page);

    await expect(getVisibleRows(page).first()).toBeInViewport({ratio: 0.5});
  });

  test('shows an employee only their own totals and records', async ({
    employee,
    openApp,
  }) => {
    const page = await openPastDay(await openApp(employee));

    await expect(getPastDay(page)).toHaveAccessibleName(
      /Given ₹3,000, Spent ₹1,200$/,
    );
    await expect(getVisibleRows(page)).toHaveText([/₹1,200/, /Cash given/]);
  });
});

test('lists an expense that was added offline under the selected day', async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  await assignCash(admin, employee);
  const page = await openPastDay(await openApp(employee));
  await goOffline(page);

  await fillExpenseForm(page, {amount: '250', jpegs: [await createBill()]});
  await getSubmitButton(page).click();

  await expect(getVisibleRows(page)).toHaveText([/₹250.*Waiting to sync/]);
  await goOnline(page);
  await expect(getPastDay(page)).toHaveAccessibleName(/Spent ₹250$/);
  await expect(getVisibleRows(page)).toHaveText([/₹250.*Pending/]);
});
