import {screen, waitFor} from '@testing-library/react-native';

import {
  ADMIN_ID,
  buildAccount,
  buildAdminMembership,
  buildCashEntry,
  buildCashRequest,
  buildMember,
  buildMemberDetail,
  buildPage,
  buildStatementLine,
  createId,
  EMPLOYEE_ID,
} from '../../factories';
import {createErrorReply} from '../../fakes';
import {
  expectAccessibleControls,
  getCurrentRoute,
  renderScreen,
  type RenderOptions,
} from '../../support';
import {
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';

const DELETION_FIELDS = {
  active: false,
  deletion_due_at: '2030-02-10T06:30:00Z',
};

function renderDetail(fields = {}, options: RenderOptions = {}) {
  const member = buildMemberDetail(fields);
  return renderScreen(
    'EmployeeDetail',
    {memberId: member.id},
    {
      ...options,
      routes: {
        'GET /members/{id}': member,
        'PATCH /members/{id}': member,
        ...options.routes,
      },
    },
  );
}

test('a negative balance is explained, and nothing can be taken back', async () => {
  await renderDetail({balance: '-450.50'});

  expect(
    await screen.findByText('The business owes Ramesh Kumar ₹450.50'),
  ).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Take cash back'})).toBeNull();
});

test('the timeline marks cash that the employee has not confirmed', async () => {
  await renderDetail(
    {},
    {routes: {'GET /members/{id}/timeline': buildPage([buildCashEntry()])}},
  );

  expect(await screen.findByText('Not confirmed')).toBeVisible();
});

test("the statement card opens this employee's statement", async () => {
  const items = [buildStatementLine({returned_total: '600.00'})];
  await renderDetail({}, {routes: {'GET /reports/statement': {items}}});
  await screen.findByText('₹600');

  await pressButton(/statement/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Statement',
    params: {memberId: EMPLOYEE_ID},
  });
});

test('giving requested cash opens a prefilled form', async () => {
  await renderDetail({open_cash_request: buildCashRequest()});

  await pressButton('Give cash');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('2,000');
});

test('a cash request is declined after a confirmation', async () => {
  await renderDetail(
    {open_cash_request: buildCashRequest()},
    {
      routes: {
        'POST /cash-requests/{id}/decline': buildCashRequest({
          status: 'declined',
        }),
      },
    },
  );

  await pressButton('Decline');
  await pressDialogButton('Decline');

  expect(await screen.findByText('Request declined')).toBeVisible();
});

test('a refused invite names the daily limit', async () => {
  await renderDetail(
    {has_joined: false},
    {
      routes: {
        'POST /members/{id}/invite': createErrorReply(429, 'too_many_invites'),
      },
    },
  );

  await pressButton('Resend');

  expect(await screen.findByText(/daily limit is 3 invites/)).toBeVisible();
});

test('the shared invite names the address to sign in with', async () => {
  const {platform} = await renderDetail({has_joined: false});

  await pressButton('Share invite');

  expect(platform.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('sign in with ramesh@example.com'),
  );
});

test('deactivation warns about the cash still held', async () => {
  const {api} = await renderDetail();

  await pressButton('Deactivate');

  expect(await screen.findByText(/They still hold ₹3,000/)).toBeVisible();
  expect(api.getRequests('PATCH /members/{id}')).toEqual([]);
});

test('a deactivated employee can return cash but not receive it', async () => {
  await renderDetail({active: false});

  expect(
    await screen.findByRole('button', {name: 'Take cash back'}),
  ).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Assign cash'})).toBeNull();
});

test('a deletion request shows its deadline', async () => {
  await renderDetail(DELETION_FIELDS);

  expect(await screen.findByText(/deleted by 10 Feb 2030/)).toBeVisible();
});

test('the bills of an employee who asked for deletion can be downloaded', async () => {
  const {platform} = await renderDetail(DELETION_FIELDS);

  await pressButton('Download bills');

  await waitFor(() => expect(platform.sharing.shareFile).toHaveBeenCalled());
  expect(platform.files.downloadExport.mock.calls[0][0].url).toContain(
    `member=${EMPLOYEE_ID}`,
  );
});

test('reactivation says that it cancels a deletion request', async () => {
  await renderDetail(DELETION_FIELDS);

  await pressButton('Reactivate');

  expect(await screen.findByText(/cancels their request/)).toBeVisible();
});

test('an erased employee is read-only', async () => {
  await renderDetail({active: false, is_erased: true, email: null});

  await screen.findByText(/data was deleted/);

  expect(
    screen.queryByRole('button', {name: /Edit|Reactivate|cash/}),
  ).toBeNull();
});

test('the last admin cannot be deactivated', async () => {
  const account = buildAccount({
    memberships: [buildAdminMembership({is_last_admin: true})],
  });
  await renderDetail({id: ADMIN_ID, role: 'admin'}, {account});

  expect(
    await screen.findByRole('button', {name: 'Deactivate'}),
  ).toBeDisabled();
  expect(screen.getByText(/only admin who has signed in/)).toBeVisible();
});

test('an admin opened from the Admins list has no balance', async () => {
  const admin = buildMember({
    id: createId(),
    name: 'Priya Sharma',
    role: 'admin',
  });
  await renderScreen('Admins', undefined, {
    routes: {
      'GET /members': ({query}) =>
        buildPage(query.get('role') === 'admin' ? [admin] : []),
      'GET /members/{id}': buildMemberDetail(admin),
    },
  });

  await pressButton(/Priya Sharma/);

  await waitForRoute('EmployeeDetail');
  expect(await screen.findByRole('button', {name: 'Deactivate'})).toBeEnabled();
  expect(screen.queryByText('Balance')).toBeNull();
});

test('every control has a role and a label', async () => {
  await renderDetail({
    has_joined: false,
    open_cash_request: buildCashRequest(),
  });

  await screen.findByText('Balance');

  expectAccessibleControls();
});
