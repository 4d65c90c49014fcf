import type {Page} from '@playwright/test';

import {
  assignCash,
  createEmail,
  endTrial,
  expect,
  inviteMember,
  signIn,
  signInMember,
  test,
} from './support';
import {confirmDialog, getButton, openEmployee} from './support/controls';

async function submitMemberForm(page: Page, name: string, email: string) {
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await getButton(page, 'Save and invite').click();
}

async function openAdmins(page: Page) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('button', {name: /^Admins/}).click();
}

test('a new employee appears with ₹0 and the low badge', async ({
  admin,
  openApp,
}) => {
  const page = await openApp(admin);

  await getButton(page, 'Add employee').click();
  await submitMemberForm(page, 'Imran Shaikh', createEmail());

  const row = page.getByRole('button', {name: /Imran Shaikh/});
  await expect(row.getByText('₹0', {exact: true})).toBeVisible();
  await expect(row.getByText('Low', {exact: true})).toBeVisible();
});

test('an address in another case is refused as a duplicate, and signs in as that employee', async ({
  admin,
  openApp,
}) => {
  const email = createEmail('worker');
  await inviteMember(admin, {email});
  const page = await openApp(admin);

  await getButton(page, 'Add employee').click();
  await submitMemberForm(
    page,
    'Second Worker',
    ` ${email.replace('worker', 'Worker').replace('example', 'Example')} `,
  );
  const employeePage = await openApp(
    await signIn(email.replace('worker', 'WORKER')),
  );

  await expect(
    page.getByText(/already uses this e-mail address/),
  ).toBeVisible();
  await expect(employeePage.getByText('No expenses yet')).toBeVisible();
});

test("an employee's own threshold replaces the default", async ({
  admin,
  employee,
  openApp,
}) => {
  await assignCash(admin, employee, {amount: '100.00'});
  const page = await openEmployee(await openApp(admin), employee);

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: /Low-balance alert/}).fill('0');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Alert at ₹0 or less')).toBeVisible();
  await expect(page.getByText('Low', {exact: true})).toHaveCount(0);
});

test('a changed address revokes the old account', async ({
  admin,
  employee,
  openApp,
}) => {
  const page = await openEmployee(await openApp(admin), employee);

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(createEmail());
  await getButton(page, 'Save').click();
  await confirmDialog(page, 'Change e-mail');

  await expect(getButton(page, 'Share invite')).toBeVisible();
  expect((await employee.api.get('/me')).data.memberships).toEqual([]);
});

test('an invite can be sent again', async ({admin, openApp}) => {
  const member = await inviteMember(admin);
  const page = await openEmployee(await openApp(admin), member);

  await getButton(page, 'Resend').click();

  await expect(page.getByText('Invite sent again')).toBeVisible();
});

test('a deactivated employee loses access and keeps their balance', async ({
  admin,
  employee,
  openApp,
}) => {
  await assignCash(admin, employee);
  const page = await openEmployee(await openApp(admin), employee);

  await getButton(page, 'Deactivate').click();
  await expect(page.getByText(/They still hold ₹3,000/)).toBeVisible();
  await confirmDialog(page, 'Deactivate');
  await expect(getButton(page, 'Reactivate')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', {name: /Ramesh Kumar/})).toContainText(
    /₹3,000.*Deactivated/,
  );
  await expect(employee.api.get('/dashboard/employee')).rejects.toThrow(
    'member_inactive',
  );
});

test('a reactivated employee has access again', async ({
  admin,
  employee,
  openApp,
}) => {
  await admin.api.patch(`/members/${employee.id}`, {active: false});
  const page = await openEmployee(await openApp(admin), employee);

  await getButton(page, 'Reactivate').click();
  await confirmDialog(page, 'Reactivate');

  await expect(getButton(page, 'Assign cash')).toBeVisible();
  expect((await employee.api.get('/dashboard/employee')).status).toBe(200);
});

test('an employee without records can be deleted', async ({
  admin,
  employee,
  openApp,
}) => {
  const page = await openEmployee(await openApp(admin), employee);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Delete employee').click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('Add your first employee')).toBeVisible();
});

test('an added admin signs in to Admin Home', async ({admin, openApp}) => {
  const email = createEmail('partner');
  const page = await openApp(admin);
  await openAdmins(page);

  await getButton(page, 'Add admin').click();
  await submitMemberForm(page, 'Priya Sharma', email);
  await expect(page.getByRole('button', {name: /Priya Sharma/})).toContainText(
    'Not joined',
  );

  const partnerPage = await openApp(await signInMember(email));
  await expect(partnerPage.getByText('Total cash out')).toBeVisible();
});

test('the last admin who has joined cannot be deactivated', async ({
  admin,
  openApp,
}) => {
  await inviteMember(admin, {name: 'Priya Sharma', role: 'admin'});
  const page = await openApp(admin);
  await openAdmins(page);

  await page.getByText('You', {exact: true}).click();

  await expect(getButton(page, 'Deactivate')).toBeDisabled();
});

test('a plan that expires under an open form leads to Subscribe and back', async ({
  admin,
  employee,
  openApp,
}) => {
  const page = await openEmployee(await openApp(admin), employee);
  await getButton(page, 'Assign cash').click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('700');
  await endTrial(admin);

  await getButton(page, 'Assign ₹700').click();
  await expect(
    page.getByRole('heading', {name: 'Subscribe', exact: true}),
  ).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('textbox', {name: 'Amount'})).toHaveValue('700');
});
