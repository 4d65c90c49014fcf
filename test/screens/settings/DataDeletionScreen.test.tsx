import {screen} from '@testing-library/react-native';

import {
  buildAccount,
  buildAdminMembership,
  buildDeletionRequest,
  buildEmployeeDashboard,
  buildEmployeeMembership,
  buildOrganization,
} from '../../factories';
import {createErrorReply, NETWORK_ERROR} from '../../fakes';
import {
  expectAccessibleControls,
  navigateTo,
  renderScreen,
  type RenderOptions,
} from '../../support';
import {
  fillField,
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';
import {addExpense, renderHome} from '../employee/support';

const CREATE_ROUTE = 'POST /deletion-requests';

const CLOSING_ACCOUNT = buildAccount({
  memberships: [
    buildAdminMembership({
      organization: buildOrganization({is_closing: true}),
      deletion_request: buildDeletionRequest({closes_business: true}),
    }),
  ],
});

function renderDeletion({routes, ...options}: RenderOptions = {}) {
  return renderScreen('DataDeletion', undefined, {
    ...options,
    routes: {[CREATE_ROUTE]: buildDeletionRequest(), ...routes},
  });
}

async function confirmRequest() {
  await pressButton('Request deletion');
  await pressDialogButton('Delete my data');
}

test.each(['admin', 'employee'] as const)(
  'every control has a role and a label for an %s',
  async role => {
    await renderDeletion({role});

    expectAccessibleControls();
  },
);

describe('an employee', () => {
  test.each([
    ['1800.00', /You still hold ₹1,800\./],
    ['-450.50', /owes you ₹450.50\. Collect/],
  ])('with a balance of %s is warned', async (balance, message) => {
    await renderDeletion({
      role: 'employee',
      routes: {'GET /dashboard/employee': buildEmployeeDashboard({balance})},
    });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('with an unsent expense is warned', async () => {
    const {setConnected} = await renderHome();
    await setConnected(false);
    await addExpense('250');

    await navigateTo('DataDeletion');

    expect(screen.getByText(/1 expense on this phone/)).toBeOnTheScreen();
  });

  test('who declines the confirmation sends nothing', async () => {
    const {api} = await renderDeletion({role: 'employee'});
    await pressButton('Request deletion');

    await pressDialogButton('Cancel');

    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('loses access after the request', async () => {
    const {api} = await renderDeletion({role: 'employee'});
    const membership = buildEmployeeMembership({
      active: false,
      deletion_request: buildDeletionRequest(),
    });
    api.on('GET /me', buildAccount({memberships: [membership]}));

    await confirmRequest();

    await waitForRoute('AccessEnded');
  });

  test('sees why a request failed', async () => {
    await renderDeletion({
      role: 'employee',
      routes: {[CREATE_ROUTE]: NETWORK_ERROR},
    });

    await confirmRequest();

    expect(await screen.findByText(/Could not connect/)).toBeOnTheScreen();
  });
});

test('an account without a business can cancel its request', async () => {
  const {api} = await renderDeletion({
    account: buildAccount({memberships: []}),
  });
  const request = buildDeletionRequest({member_id: null});
  api.on('GET /me', buildAccount({memberships: [], deletion_request: request}));

  await confirmRequest();

  expect(await screen.findByLabelText('Cancel deletion')).toBeOnTheScreen();
});

describe('the last admin', () => {
  const MISMATCH_MESSAGE = 'Type the business name exactly as shown';

  test('is offered an export first', async () => {
    await renderDeletion();

    await pressButton('Open Reports');

    await waitForRoute('Reports');
  });

  test('must type the name', async () => {
    const {api} = await renderDeletion();

    await pressButton('Close business');

    expect(await screen.findByText(MISMATCH_MESSAGE)).toBeOnTheScreen();
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  test('sees a wrong name refused beside the field', async () => {
    const reply = createErrorReply(422, 'validation_error', {
      field_errors: [{field: 'business_name', code: 'business_name_mismatch'}],
    });
    await renderDeletion({routes: {[CREATE_ROUTE]: reply}});
    await fillField('Business name', 'Sharma');

    await pressButton('Close business');

    expect(await screen.findByText(MISMATCH_MESSAGE)).toBeOnTheScreen();
  });

  test('closes the business with its name', async () => {
    const {api} = await renderDeletion();
    api.on('GET /me', CLOSING_ACCOUNT);
    await fillField('Business name', 'Sharma Electricals ');

    await pressButton('Close business');

    expect(await screen.findByText(/team has no access/)).toBeOnTheScreen();
    expect(api.getRequests(CREATE_ROUTE)[0].body.business_name).toBe(
      'Sharma Electricals',
    );
  });

  test('can cancel the closing', async () => {
    const {api} = await renderDeletion({
      account: CLOSING_ACCOUNT,
      routes: {'DELETE /deletion-requests/{id}': null},
    });
    api.on('GET /me', buildAccount());

    await pressButton('Cancel deletion');

    expect(await screen.findByLabelText('Close business')).toBeOnTheScreen();
  });
});
