import {
  endTrial,
  expect,
  receiveSharedFile,
  requestDeletion,
  submitExpense,
  test,
} from './support';
import {
  confirmDialog,
  fillField,
  getButton,
  openSettingsRow,
} from './support/controls';
import {listItems} from './support/expenseForm';
import {parseTable, readWorkbook} from './support/exportFiles';

const BUSINESS_NAME = 'Sharma Electricals';

test.describe('settings', () => {
  test('save the default threshold', async ({admin, openApp}) => {
    const page = await openApp(admin);
    await openSettingsRow(page, 'Low-balance alert, ₹500');
    await fillField(page, 'Low-balance alert', 'Rs 1,200/-');

    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Low-balance alert, ₹1,200')).toBeVisible();
  });

  test('turn e-mail alerts off', async ({employee, openApp}) => {
    const page = await openApp(employee);
    await page.getByRole('tab', {name: 'Settings'}).click();

    await page.getByRole('switch', {name: 'E-mail alerts'}).click();

    await expect
      .poll(async () => (await employee.api.get('/me')).data.memberships)
      .toMatchObject([{email_alerts: false}]);
  });

  test('add a site, then rename and archive it', async ({admin, openApp}) => {
    const page = await openApp(admin);
    await openSettingsRow(page, 'Sites');
    await getButton(page, 'Add site').click();
    await fillField(page, 'Site name', 'Green Park');
    await getButton(page, 'Save').click();

    await page.getByRole('button', {name: 'Green Park'}).click();
    await fillField(page, 'Site name', 'Green Park B');
    await getButton(page, 'Archive').click();

    await expect(page.getByRole('heading', {name: 'Archived'})).toBeVisible();
    expect(await listItems(admin, '/sites')).toMatchObject([
      {name: 'Green Park B', active: false},
    ]);
  });
});

test.describe('after the trial', () => {
  test('the admin sees the subscribe screen and can still export', async ({
    admin,
    employee,
    openApp,
    createBill,
  }) => {
    await submitExpense(employee, [await createBill()]);
    await endTrial(admin);
    const page = await openApp(admin);
    await expect(page.getByRole('heading', {name: 'Subscribe'})).toBeVisible();

    await getButton(page, 'Continue to my records').click();
    await page.getByRole('tab', {name: 'Reports'}).click();
    const file = await receiveSharedFile(getButton(page, 'Export to Excel'));

    expect(parseTable(readWorkbook(file.path).Expenses)).toMatchObject([
      {Amount: 1200},
      {Date: 'Total'},
    ]);
  });

  test('a purchase activates the plan', async ({admin, openApp}) => {
    await endTrial(admin);
    const page = await openApp(admin);

    await getButton(page, 'Subscribe').click();

    await page.getByRole('tab', {name: 'Settings'}).click();
    await expect(page.getByText('Plan active')).toBeVisible();
  });

  test('a purchase that the server never received is restored', async ({
    admin,
    openApp,
  }) => {
    await endTrial(admin);
    const page = await openApp(admin);
    await page.route('/api/subscriptions/verify', route => route.abort(), {
      times: 1,
    });
    await getButton(page, 'Subscribe').click();
    await getButton(page, 'Confirm payment').waitFor();
    await getButton(page, 'Continue to my records').click();
    await openSettingsRow(page, 'Subscribe');

    await getButton(page, 'Restore purchase').click();

    await expect(page.getByText('Your plan is active')).toBeVisible();
    const {data} = await admin.api.get('/organization');
    expect(data.plan_status).toBe('active');
  });
});

test.describe('data deletion', () => {
  test("ends an employee's access and tells the admin", async ({
    admin,
    employee,
    openApp,
  }) => {
    const page = await openApp(employee);
    await openSettingsRow(page, 'Request data deletion');
    await getButton(page, 'Request deletion').click();

    await confirmDialog(page, 'Delete my data');

    await expect(
      page.getByText('Your data will be deleted', {exact: true}),
    ).toBeVisible();
    expect(await listItems(admin, '/notifications')).toMatchObject([
      {type: 'deletion_requested'},
    ]);
  });

  test('by the last admin closes the business for its employees', async ({
    admin,
    employee,
    openApp,
  }) => {
    const employeePage = await openApp(employee);
    await employeePage.getByText('No expenses yet').waitFor();
    const page = await openApp(admin);
    await openSettingsRow(page, 'Request data deletion');
    await fillField(page, 'Business name', BUSINESS_NAME);

    await getButton(page, 'Close business').click();

    await expect(getButton(page, 'Cancel deletion')).toBeVisible();
    await expect(
      employeePage.getByText('This business is closing'),
    ).toBeVisible();
  });

  test('of a business can be cancelled, which restores access', async ({
    admin,
    employee,
    openApp,
  }) => {
    await requestDeletion(admin, BUSINESS_NAME);
    const employeePage = await openApp(employee);
    await employeePage.getByText('This business is closing').waitFor();
    const page = await openApp(admin);
    await openSettingsRow(page, 'Your deletion request');

    await getButton(page, 'Cancel deletion').click();
    await page.getByText('Deletion cancelled').waitFor();
    await getButton(employeePage, 'Check again').click();

    await expect(employeePage.getByText('No expenses yet')).toBeVisible();
  });
});
