import type {Page} from '@playwright/test';
import axios from 'axios';

import {
  addMember,
  assignCash,
  createEmail,
  endTrial,
  expect,
  getLastCode,
  getServerUrl,
  goOffline,
  goOnline,
  inviteMember,
  receiveSharedFile,
  requestDeletion,
  submitExpense,
  test,
  type Account,
} from './support';
import {confirmDialog, getButton} from './support/controls';
import {fillExpenseForm, getSubmitButton} from './support/expenseForm';
import {parseTable, readWorkbook} from './support/exportFiles';

const BUSINESS_NAME = 'Sharma Electricals';

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

async function openSettingsRow(page: Page, name: string) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await getButton(page, name).click();
}

async function requestCode(page: Page, email: string) {
  await fillField(page, 'E-mail', email);
  await getButton(page, 'Send code').click();
  await page.getByText('Enter your code').waitFor();
  return getLastCode(email);
}

async function signInOnDevice(page: Page, email: string) {
  await fillField(page, '6-digit code', await requestCode(page, email));
}

async function signOutOnDevice(page: Page) {
  await openSettingsRow(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Send code').waitFor();
}

async function submitBusinessForm(page: Page, name: string) {
  await fillField(page, 'Business name', name);
  await fillField(page, 'Your name', 'Anil Sharma');
  await getButton(page, 'Create business').click();
}

async function getSessionStatus({api}: Account) {
  return (await api.get('/me', {validateStatus: null})).status;
}

async function listItems({api}: Account, path: string) {
  return (await api.get(path)).data.items;
}

test.describe('sign-in', () => {
  test('leads a new user to an empty business with 14 trial days', async ({
    openApp,
  }) => {
    const page = await openApp(null);
    await signInOnDevice(page, createEmail());

    await submitBusinessForm(page, BUSINESS_NAME);

    await expect(page.getByText('Add your first employee')).toBeVisible();
    await expect(page.getByText('14 days left')).toBeVisible();
  });

  test('leads an invited employee to their home, whatever the case of the address', async ({
    admin,
    openApp,
  }) => {
    const {email} = await inviteMember(admin);
    const page = await openApp(null);

    await signInOnDevice(page, email!.toUpperCase());

    await expect(page.getByText('No expenses yet')).toBeVisible();
  });

  test('accepts the right code after a wrong one', async ({openApp}) => {
    const page = await openApp(null);
    const code = await requestCode(page, createEmail());
    await page.keyboard.type(code === '000000' ? '111111' : '000000');
    await page.getByText(/code is wrong/).waitFor();

    await page.keyboard.type(code);

    await expect(page.getByText('Set up your business')).toBeVisible();
  });

  test('in Hindi gives a Hindi e-mail and Hindi screens', async ({openApp}) => {
    const email = createEmail();
    const page = await openApp(null);
    await getButton(page, 'Language, English').click();
    await page.getByRole('radio').last().click();

    await fillField(page, 'ई-मेल', email);
    await getButton(page, 'कोड भेजें').click();
    await page.getByText('अपना कोड डालें').waitFor();
    await fillField(page, '6 अंकों का कोड', await getLastCode(email));

    await expect(page.getByText('अपना बिज़नेस सेट करें')).toBeVisible();
    const {data} = await axios.get(`${getServerUrl()}/dev/email-subjects`, {
      params: {email},
      proxy: false,
    });
    expect(data.items).toEqual([expect.stringContaining('कोड')]);
  });

  test('keeps a server address that answers', async ({openApp}) => {
    const page = await openApp(null);
    await getButton(page, 'Server address').click();
    await fillField(page, 'Server address', ` ${getServerUrl()}/ `);

    await getButton(page, 'Check and save').click();

    await expect(page.getByText('Server address saved')).toBeVisible();
  });
});

test.describe('sign-out', () => {
  test('revokes the session', async ({admin, openApp}) => {
    const page = await openApp(admin);

    await signOutOnDevice(page);

    await expect.poll(() => getSessionStatus(admin)).toBe(401);
  });

  test('while offline revokes the session after a restart and a reconnect', async ({
    admin,
    openApp,
  }) => {
    const page = await openApp(admin);
    await page.getByText('Add your first employee').waitFor();
    await goOffline(page);
    await signOutOnDevice(page);
    await page.reload();
    await getButton(page, 'Send code').waitFor();
    expect(await getSessionStatus(admin)).toBe(200);

    await goOnline(page);

    await expect.poll(() => getSessionStatus(admin)).toBe(401);
  });
});

test("a shared phone keeps a user's draft from the next user, and sends it when they return", async ({
  admin,
  employee,
  openApp,
  createBill,
}) => {
  const colleague = await addMember(admin, {name: 'Sunil Patil'});
  await assignCash(admin, employee);
  const page = await openApp(employee);
  await page.getByText('₹3,000').first().waitFor();
  await goOffline(page);
  await fillExpenseForm(page, {amount: '777', jpegs: [await createBill()]});
  await getSubmitButton(page).click();
  await page.getByText('Waiting to sync').first().waitFor();
  await employee.api.post('/auth/logout');
  await goOnline(page);

  await signInOnDevice(page, colleague.email);
  await page.getByText('No expenses yet').waitFor();
  await expect(page.getByText(/₹777/)).toHaveCount(0);
  await signOutOnDevice(page);
  expect(await listItems(admin, '/expenses')).toEqual([]);
  await signInOnDevice(page, employee.email);

  await expect
    .poll(() => listItems(admin, '/expenses'))
    .toMatchObject([{member_id: employee.id, amount: '777.00'}]);
});

test('an employee creates their own business and switches back', async ({
  employee,
  openApp,
}) => {
  const page = await openApp(employee);
  await getButton(page, `${BUSINESS_NAME}, switch business`).click();
  await getButton(page, 'Create a business').click();
  await submitBusinessForm(page, 'Kumar Events');
  await page.getByText('Add your first employee').waitFor();

  await getButton(page, 'Kumar Events, switch business').click();
  await page.getByRole('radio', {name: BUSINESS_NAME}).click();

  await expect(page.getByText('No expenses yet')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(3);
});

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
