import {screen, waitFor} from '@testing-library/react-native';

import {addDays, getToday} from '../../../src/utils';
import {
  buildCashAssignmentDetail,
  buildCashEntry,
  buildCashRequest,
  buildExpenseEntry,
  buildExpenseWrite,
} from '../../factories';
import {createDeferredReply, createErrorReply} from '../../fakes';
import {expectAccessibleControls, renderApp} from '../../support';
import {
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';
import {
  addExpense,
  DASHBOARD_ROUTE,
  renderHome,
  TIMELINE_ROUTE,
  triggerSwipeAction,
} from './support';

test('shows skeletons while it loads', async () => {
  const {reply} = createDeferredReply();

  await renderApp({
    role: 'employee',
    routes: {[DASHBOARD_ROUTE]: reply, [TIMELINE_ROUTE]: reply},
  });

  expect(await screen.findAllByRole('progressbar')).toHaveLength(2);
});

test.each([DASHBOARD_ROUTE, TIMELINE_ROUTE])(
  'offers a retry when %s fails',
  async route => {
    await renderApp({
      role: 'employee',
      routes: {[route]: createErrorReply(500, 'internal_error')},
    });

    expect(
      await screen.findByRole('button', {name: 'Retry'}),
    ).toBeOnTheScreen();
  },
);

test.each([
  ['no records', []],
  ['only cash', [buildCashEntry()]],
])('says "No expenses yet" with %s', async (_name, entries) => {
  await renderHome({entries});

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('gives every control a role and a label', async () => {
  await renderHome({entries: [buildExpenseEntry(), buildCashEntry()]});
  await screen.findByTestId('cash-row');

  expectAccessibleControls();
});

test('groups records by day', async () => {
  const yesterday = addDays(getToday(), -1);

  await renderHome({
    entries: [
      buildExpenseEntry(),
      buildExpenseEntry(),
      buildCashEntry({date: yesterday}),
    ],
  });

  expect(
    await screen.findAllByRole('heading', {name: /Today|Yesterday/}),
  ).toHaveLength(2);
});

test('explains a negative balance', async () => {
  await renderHome({dashboard: {balance: '-450.50'}});

  expect(screen.getByText('The business owes you ₹450.50')).toBeOnTheScreen();
});

test('warns of a low balance', async () => {
  await renderHome({dashboard: {is_low_balance: true}});

  expect(screen.getByText('Your cash is running low')).toBeOnTheScreen();
});

test.each([true, false])(
  'offers to ask for cash when is_low_balance is %s',
  async isLow => {
    await renderHome({dashboard: {is_low_balance: isLow}});

    await pressButton('Ask for cash');

    await waitForRoute('RequestCash');
  },
);

test.each([
  ['a sufficient balance', {}],
  ['a low balance', {is_low_balance: true}],
  ['an open cash request', {open_cash_request: buildCashRequest()}],
])('links to the statement with %s', async (_, dashboard) => {
  await renderHome({dashboard});

  await pressButton('Statement');

  await waitForRoute('Statement');
});

test('opens an open cash request', async () => {
  await renderHome({dashboard: {open_cash_request: buildCashRequest()}});

  await pressButton(/You asked for ₹2,000/);

  await waitForRoute('RequestCash');
});

test("shows a rejected expense's reason", async () => {
  await renderHome({
    entries: [
      buildExpenseEntry({
        status: 'rejected',
        reject_reason: 'Bill is not clear',
      }),
    ],
  });

  expect(await screen.findByText('Bill is not clear')).toBeOnTheScreen();
});

test('confirms the amount of cash that its row shows', async () => {
  const {api} = await renderHome({
    entries: [buildCashEntry({amount: '300.00'})],
  });
  api.on('POST /cash-assignments/{id}/confirm', buildCashAssignmentDetail());

  await pressButton('I received this');

  await screen.findByText('Marked as received');
  expect(api.getRequests('POST /cash-assignments/{id}/confirm')).toMatchObject([
    {body: {expected_amount: '300.00'}},
  ]);
});

test.each([
  ['confirmed', {confirmed_at: '2026-06-01T10:00:00Z'}],
  ['cancelled', {amount: '0.00'}],
  ['returned', {kind: 'return'}],
] as const)('asks for no confirmation of %s cash', async (_name, fields) => {
  await renderHome({entries: [buildCashEntry(fields)]});

  await screen.findByTestId('cash-row');

  expect(screen.queryByText('I received this')).not.toBeOnTheScreen();
});

test.each([
  ['pending', ['Repeat', 'Edit', 'Withdraw']],
  ['rejected', ['Repeat', 'Edit', 'Withdraw']],
  ['approved', ['Repeat']],
  ['withdrawn', ['Repeat']],
] as const)(
  'offers the swipe actions of a %s expense',
  async (status, expected) => {
    await renderHome({entries: [buildExpenseEntry({status})]});

    const row = await screen.findByTestId('expense-row');

    expect(row.props.accessibilityActions.map(({name}) => name)).toEqual(
      expected,
    );
  },
);

test('withdraws the version that the row shows', async () => {
  const {api} = await renderHome({entries: [buildExpenseEntry({version: 4})]});
  api.on('POST /expenses/{id}/withdraw', buildExpenseWrite());

  await triggerSwipeAction('expense-row', 'Withdraw');
  await pressDialogButton('Withdraw');

  await waitFor(() =>
    expect(api.getRequests('POST /expenses/{id}/withdraw')).toMatchObject([
      {body: {version: 4}},
    ]),
  );
});

test('hides the balance after sync while no draft waits', async () => {
  await renderHome();

  expect(screen.queryByText('After sync')).not.toBeOnTheScreen();
});

test('opens offline with the waiting draft and the balance after it', async () => {
  const {setConnected, restartApp} = await renderHome();
  await screen.findByText('No expenses yet');
  await setConnected(false);
  await addExpense('60');

  await restartApp();

  expect(await screen.findByTestId('draft-row')).toHaveTextContent(
    /Waiting to sync/,
  );
  expect(await screen.findByText('₹2,940')).toBeOnTheScreen();
});
