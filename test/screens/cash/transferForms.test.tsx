import {screen, userEvent} from '@testing-library/react-native';

import {getToday} from '../../../src/utils';
import {
  buildAccount,
  buildAdminMembership,
  buildCashAssignment,
  buildCashAssignmentDetail,
  buildCashRequest,
  buildMemberDetail,
  buildOrganization,
  EMPLOYEE_ID,
} from '../../factories';
import {createDeferredReply, createErrorReply, TIMEOUT} from '../../fakes';
import {expectAccessibleControls, goBack, renderScreen} from '../../support';
import {
  fillField,
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';

const ASSIGN_ROUTE = 'POST /cash-assignments';
const LOOKUP_ROUTE = 'GET /cash-assignments/{id}';

async function renderForm(
  name: 'AssignCash' | 'ReturnCash',
  amount: string,
  params = {},
  member = {},
) {
  const app = await renderScreen(
    name,
    {memberId: EMPLOYEE_ID, ...params},
    {
      routes: {
        'GET /members/{id}': buildMemberDetail(member),
        [ASSIGN_ROUTE]: buildCashAssignment(),
        'POST /cash-returns': buildCashAssignment({kind: 'return'}),
        [LOOKUP_ROUTE]: createErrorReply(404, 'not_found'),
      },
    },
  );
  await fillField('Amount', amount);
  return app;
}

describe('Assign Cash', () => {
  test('sends the amount with today as the date', async () => {
    const {api} = await renderForm('AssignCash', 'Rs 24,999.99/-');

    await pressButton('Assign ₹24,999.99');

    await waitForRoute('Home');
    expect(api.getRequests(ASSIGN_ROUTE)).toMatchObject([
      {body: {member_id: EMPLOYEE_ID, amount: '24999.99', date: getToday()}},
    ]);
  });

  test('a quick amount shows the resulting balance', async () => {
    await renderForm('AssignCash', '');

    await userEvent.press(screen.getByRole('radio', {name: '₹2,000'}));

    expect(await screen.findByText('Balance will be ₹5,000')).toBeVisible();
  });

  test.each([
    ['0.99', 'Enter at least ₹1'],
    ['10,00,000.01', 'Enter at most ₹10,00,000'],
    ['45,50', /Check the commas/],
  ])('%s is blocked inline', async (amount, message) => {
    const {api} = await renderForm('AssignCash', amount);

    await pressButton(/^Assign/);

    expect(await screen.findByText(message)).toBeVisible();
    expect(api.getRequests(ASSIGN_ROUTE)).toEqual([]);
  });

  test('₹25,000 is not sent unless it is confirmed', async () => {
    const {api} = await renderForm('AssignCash', '25000');

    await pressButton('Assign ₹25,000');
    await pressDialogButton('Cancel');

    expect(api.getRequests(ASSIGN_ROUTE)).toEqual([]);
  });

  test('a second tap sends no second request', async () => {
    const {api} = await renderForm('AssignCash', '500');
    api.on(ASSIGN_ROUTE, createDeferredReply().reply);

    await pressButton('Assign ₹500');
    await pressButton('Assign ₹500');

    expect(api.getRequests(ASSIGN_ROUTE)).toHaveLength(1);
  });

  test('a changed retry after a timeout keeps the record id', async () => {
    const {api} = await renderForm('AssignCash', '500');
    api.once(ASSIGN_ROUTE, TIMEOUT);
    await pressButton('Assign ₹500');
    await screen.findByText(/taking too long/);
    await fillField('Amount', '700');

    await pressButton('Assign ₹700');

    await waitForRoute('Home');
    const [first, second] = api.getRequests(ASSIGN_ROUTE);
    expect(second.body.id).toBe(first.body.id);
  });

  test('an id conflict leads to the stored record', async () => {
    const {api} = await renderForm('AssignCash', '700');
    api.on(ASSIGN_ROUTE, createErrorReply(409, 'id_conflict'));
    api.on(LOOKUP_ROUTE, buildCashAssignmentDetail({amount: '500.00'}));
    await pressButton('Assign ₹700');
    await screen.findByText('₹500 is already saved');

    await pressButton('Open this record');

    await waitForRoute('CashDetail');
  });

  test('each attempt on an expired plan opens Subscribe and keeps the form', async () => {
    const {api} = await renderForm('AssignCash', '700');
    const organization = buildOrganization({plan_status: 'expired'});
    api.on(
      'GET /me',
      buildAccount({memberships: [buildAdminMembership({organization})]}),
    );
    api.on(ASSIGN_ROUTE, createErrorReply(402, 'plan_expired'));
    await pressButton('Assign ₹700');
    await waitForRoute('Subscribe');
    await goBack();

    await pressButton('Assign ₹700');

    await waitForRoute('Subscribe');
  });

  test('an open request is fulfilled by the assignment', async () => {
    const request = buildCashRequest();
    const {api} = await renderForm(
      'AssignCash',
      '1500',
      {cashRequestId: request.id},
      {open_cash_request: request},
    );

    await pressButton('Assign ₹1,500');

    await waitForRoute('Home');
    expect(api.getRequests(ASSIGN_ROUTE)[0].body.cash_request_id).toBe(
      request.id,
    );
  });

  test('cash for a request that has closed is sent alone, after a confirmation', async () => {
    const {api} = await renderForm('AssignCash', '1500', {
      cashRequestId: buildCashRequest().id,
    });

    await pressButton('Assign ₹1,500');
    await pressDialogButton('Assign ₹1,500');

    await waitForRoute('Home');
    expect(
      api.getRequests(ASSIGN_ROUTE)[0].body.cash_request_id,
    ).toBeUndefined();
  });

  test('every control has a role and a label', async () => {
    await renderForm('AssignCash', '');

    expectAccessibleControls();
  });
});

describe('Take cash back', () => {
  test('one tap selects the whole balance', async () => {
    const {api} = await renderForm('ReturnCash', '');

    await userEvent.press(screen.getByRole('radio', {name: 'All ₹3,000'}));
    await pressButton('Take back ₹3,000');

    await waitForRoute('Home');
    expect(api.getRequests('POST /cash-returns')[0].body.amount).toBe(
      '3000.00',
    );
  });

  test('an amount above the balance shows the limit', async () => {
    await renderForm('ReturnCash', '3000.01');

    expect(await screen.findByText('They have only ₹3,000 left')).toBeVisible();
  });

  test('a return whose response was lost is reported as saved', async () => {
    const {api} = await renderForm('ReturnCash', '3000');
    api.on('POST /cash-returns', TIMEOUT);
    api.on(LOOKUP_ROUTE, buildCashAssignmentDetail({kind: 'return'}));

    await pressButton('Take back ₹3,000');

    expect(await screen.findByText('₹3,000 is already saved')).toBeVisible();
  });
});
