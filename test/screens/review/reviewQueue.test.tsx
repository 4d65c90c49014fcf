import {act, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {
  buildAdminDashboard,
  buildExpenseDetail,
  buildExpenseListItem,
  buildNotification,
  buildPage,
} from '../../factories';
import {
  createDeferredReply,
  createErrorReply,
  NETWORK_ERROR,
} from '../../fakes';
import {
  expectAccessibleControls,
  getCurrentRoute,
  openTab,
  renderApp,
  type RenderOptions,
} from '../../support';
import {pressButton} from '../../support/interactions';

const APPROVAL_ROUTE = 'POST /expense-approvals';
const first = buildExpenseListItem({member_name: 'Sunil', amount: '500.00'});
const second = buildExpenseListItem({member_name: 'Meena', amount: '80.50'});
const flagged = buildExpenseListItem({is_possible_duplicate: true});

async function renderQueue(
  items = [first, second, flagged],
  options: RenderOptions = {},
) {
  const app = await renderApp({
    ...options,
    routes: {
      'GET /expenses': buildPage(items),
      [APPROVAL_ROUTE]: ({body}) => ({
        items: body.items.map(({id}) => ({id, outcome: 'approved'})),
      }),
      ...options.routes,
    },
  });
  await openTab('ReviewQueue');
  return app;
}

async function selectAll() {
  await pressButton('Select');
  await pressButton('Select all');
}

describe('list', () => {
  test('requests pending expenses, oldest first', async () => {
    const {api} = await renderQueue();

    await screen.findByText('3 pending · oldest first');

    const [{query}] = api.getRequests('GET /expenses');
    expect(query.toString()).toBe('status=pending&sort=oldest_submission');
  });

  test('a row shows the employee, amount, category and thumbnail', async () => {
    await renderQueue([first]);

    expect(await screen.findByLabelText('Bill photo')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Sunil · ₹500 · Materials · Today'}),
    ).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('flags a possible duplicate', async () => {
    await renderQueue();

    expect(await screen.findAllByText('Possible duplicate')).toHaveLength(1);
  });

  test('counts the pages that are not loaded', async () => {
    await renderQueue([], {
      routes: {
        'GET /dashboard': buildAdminDashboard({pending_count: 240}),
        'GET /expenses': ({query}) =>
          query.has('cursor')
            ? createDeferredReply().reply
            : buildPage([first], 'next'),
      },
    });

    expect(await screen.findByText(/^240 pending/)).toBeOnTheScreen();
  });

  test('a tap opens the expense', async () => {
    await renderQueue([first], {
      routes: {'GET /expenses/{id}': buildExpenseDetail({id: first.id})},
    });

    await pressButton(/Sunil/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ExpenseReview',
      params: {expenseId: first.id},
    });
  });

  test('an empty queue says so', async () => {
    await renderQueue([]);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  test('Retry loads the queue after a failure', async () => {
    const {api} = await renderQueue([], {
      routes: {'GET /expenses': createErrorReply(500, 'internal_error')},
    });
    await screen.findByText('Could not load this');
    api.on('GET /expenses', buildPage([first]));

    await pressButton('Retry');

    expect(await screen.findByText('Sunil')).toBeOnTheScreen();
  });

  test('says that review needs a connection when opened offline', async () => {
    const {setConnected} = await renderApp();
    await setConnected(false);

    await openTab('ReviewQueue');

    expect(
      await screen.findByText('Review needs a connection.'),
    ).toBeOnTheScreen();
  });
});

describe('Select mode', () => {
  test('approves only the ticked expenses', async () => {
    const {api} = await renderQueue();
    await pressButton('Select');
    await userEvent.press(screen.getByRole('checkbox', {name: /Meena/}));
    expectAccessibleControls();

    await pressButton('Approve 1 · ₹80.50');

    await screen.findByText('1 of 1 approved');
    expect(api.getRequests(APPROVAL_ROUTE)[0].body).toEqual({
      items: [{id: second.id, version: 1}],
    });
  });

  test('Select all leaves out a flagged duplicate', async () => {
    await renderQueue();

    await selectAll();

    expect(
      screen.getByRole('button', {name: 'Approve 2 · ₹580.50'}),
    ).toBeEnabled();
    expect(screen.getByRole('checkbox', {name: /duplicate/})).toBeDisabled();
  });

  test('Select all stops at 100 expenses and names the limit', async () => {
    await renderQueue(Array.from({length: 101}, () => buildExpenseListItem()));

    await selectAll();

    expect(screen.getByText('100 selected')).toBeOnTheScreen();
    expect(screen.getByText(/at most 100 expenses/)).toBeOnTheScreen();
  });

  test('sends the version that was selected, not a later one', async () => {
    const {api, receiveNotification} = await renderQueue([first]);
    await selectAll();
    api.on(
      'GET /expenses',
      buildPage([{...first, amount: '5000.00', version: 2}]),
    );
    await receiveNotification(buildNotification());
    await screen.findByText('₹5,000');

    await pressButton(/^Approve 1/);

    expect(api.getRequests(APPROVAL_ROUTE)[0].body.items).toEqual([
      {id: first.id, version: 1},
    ]);
  });

  test('states why an expense was skipped', async () => {
    const items = [
      {id: first.id, outcome: 'approved'},
      {id: second.id, outcome: 'version_conflict'},
    ];
    await renderQueue([first, second], {routes: {[APPROVAL_ROUTE]: {items}}});
    await selectAll();

    await pressButton(/^Approve 2/);

    expect(await screen.findByText('1 of 2 approved')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: /Changed after you selected it/}),
    ).toHaveTextContent(/Meena/);
  });

  test('a failed approval keeps the selection', async () => {
    await renderQueue([first], {routes: {[APPROVAL_ROUTE]: NETWORK_ERROR}});
    await selectAll();

    await pressButton(/^Approve 1/);

    expect(await screen.findByText(/Could not connect/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  test('the hardware back button leaves Select mode', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderQueue();
    await selectAll();
    const [, handleBackPress] = addListener.mock.lastCall!;

    await act(async () => expect(handleBackPress()).toBe(true));

    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
