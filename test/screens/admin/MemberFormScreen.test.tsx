import {screen} from '@testing-library/react-native';

import {ADMIN_ID, buildMemberDetail, EMPLOYEE_ID} from '../../factories';
import {createErrorReply, TIMEOUT} from '../../fakes';
import {
  expectAccessibleControls,
  goBack,
  navigateTo,
  renderScreen,
} from '../../support';
import {
  fillField,
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';

const THRESHOLD_LABEL = 'Low-balance alert (optional)';

async function renderFilledForm(role: 'admin' | 'employee' = 'employee') {
  const app = await renderScreen(
    'MemberForm',
    {role},
    {routes: {'POST /members': buildMemberDetail()}},
  );
  await fillField('Name', ' Imran Shaikh ');
  await fillField('E-mail', ' Imran@Example.com ');
  return app;
}

async function renderEditForm(fields = {}) {
  const member = buildMemberDetail(fields);
  const app = await renderScreen(
    'EmployeeDetail',
    {memberId: member.id},
    {
      routes: {
        'GET /members/{id}': member,
        'PATCH /members/{id}': member,
        'DELETE /members/{id}': null,
      },
    },
  );
  await navigateTo('MemberForm', {memberId: member.id});
  await screen.findByLabelText('Name');
  return app;
}

test('saving sends normalized fields and closes the form', async () => {
  const {api} = await renderFilledForm();
  await fillField('Phone (optional)', '98765 43210');

  await pressButton('Save and invite');

  await waitForRoute('Home');
  expect(api.getRequests('POST /members')[0].body).toMatchObject({
    name: 'Imran Shaikh',
    email: 'imran@example.com',
    phone: '9876543210',
    role: 'employee',
  });
});

test.each([
  ['', null],
  ['0', '0.00'],
])('the threshold "%s" is sent as %s', async (text, expectedThreshold) => {
  const {api} = await renderFilledForm();
  await fillField(THRESHOLD_LABEL, text);

  await pressButton('Save and invite');

  await waitForRoute('Home');
  expect(api.getRequests('POST /members')[0].body.threshold).toBe(
    expectedThreshold,
  );
});

test('a stored threshold of 0 is shown as 0', async () => {
  await renderEditForm({threshold: '0.00'});

  expect(screen.getByLabelText(THRESHOLD_LABEL)).toHaveDisplayValue('0');
});

test('an admin has no threshold field', async () => {
  await renderFilledForm('admin');

  expect(screen.queryByLabelText(THRESHOLD_LABEL)).toBeNull();
});

test('an empty form names its required fields', async () => {
  await renderScreen('MemberForm', {role: 'employee'});

  await pressButton('Save and invite');

  expect(await screen.findByText('Enter a name')).toBeVisible();
  expect(screen.getByText('Enter an e-mail address')).toBeVisible();
});

test('a duplicate address is reported on its field', async () => {
  const {api} = await renderFilledForm();
  api.on('POST /members', createErrorReply(409, 'email_taken'));

  await pressButton('Save and invite');

  await screen.findByText(/already uses this e-mail/);
  expect(screen.getByLabelText('E-mail').props.accessibilityHint).toMatch(
    /already uses/,
  );
});

test('a changed retry updates the member that a timed-out request stored', async () => {
  const {api} = await renderFilledForm();
  api.once('POST /members', TIMEOUT);
  api.on('POST /members', createErrorReply(409, 'id_conflict'));
  api.on('PATCH /members/{id}', buildMemberDetail());
  await pressButton('Save and invite');
  await screen.findByText(/taking too long/);
  await fillField('Name', 'Imran S');

  await pressButton('Save and invite');

  await waitForRoute('Home');
  expect(api.getRequests('PATCH /members/{id}')).toMatchObject([
    {
      path: `/members/${api.getRequests('POST /members')[0].body.id}`,
      body: {name: 'Imran S'},
    },
  ]);
});

test('changing the address of a joined employee warns about unsent expenses', async () => {
  const {api} = await renderEditForm();
  await fillField('E-mail', 'new@example.com');

  await pressButton('Save');

  expect(
    await screen.findByText(/ramesh@example.com loses access.*waiting to sync/),
  ).toBeVisible();
  expect(api.getRequests('PATCH /members/{id}')).toEqual([]);
});

test('changing only the case of the address saves without a warning', async () => {
  await renderEditForm();
  await fillField('E-mail', 'Ramesh@Example.com');

  await pressButton('Save');

  await waitForRoute('EmployeeDetail');
});

test("an admin's own address is read-only", async () => {
  await renderEditForm({id: ADMIN_ID, role: 'admin'});

  expect(screen.getByLabelText('E-mail').props.readOnly).toBe(true);
});

test('an employee with records cannot be deleted', async () => {
  await renderEditForm({has_records: true});

  expect(screen.queryByRole('button', {name: 'Delete employee'})).toBeNull();
});

test('deleting an employee without records returns to Home', async () => {
  const {api} = await renderEditForm({has_records: false});

  await pressButton('Delete employee');
  await pressDialogButton('Delete');

  await waitForRoute('Home');
  expect(api.getRequests('DELETE /members/{id}')).toMatchObject([
    {path: `/members/${EMPLOYEE_ID}`},
  ]);
});

test('leaving a filled form asks first', async () => {
  await renderFilledForm();

  await goBack();

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('every control has a role and a label', async () => {
  await renderEditForm({has_records: false});

  expectAccessibleControls();
});
