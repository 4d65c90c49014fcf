import type {Page} from '@playwright/test';
import axios from 'axios';

import {
  addMember,
  assignCash,
  createEmail,
  expect,
  getLastCode,
  getServerUrl,
  goOffline,
  goOnline,
  inviteMember,
  test,
  type Account,
} from './support';
import {
  confirmDialog,
  fillField,
  getButton,
  openSettingsRow,
} from './support/controls';
import {
  fillExpenseForm,
  getSubmitButton,
  listItems,
} from './support/expenseForm';

const BUSINESS_NAME = 'Sharma Electricals';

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
  await getButton(page, 'Create business').click();
}

async function getSessionStatus({api}: Account) {
  return (await api.get('/me', {validateStatus: null})).status;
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
