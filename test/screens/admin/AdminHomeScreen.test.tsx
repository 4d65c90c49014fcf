import {screen} from '@testing-library/react-native';

import {
  buildAdminDashboard,
  buildCashRequest,
  buildMember,
  buildPage,
  createId,
} from '../../factories';
import {createErrorReply} from '../../fakes';
import {
  expectAccessibleControls,
  goBack,
  renderApp,
  type RenderOptions,
} from '../../support';
import {fillField, pressButton, waitForRoute} from '../../support/interactions';

function renderHome(
  members = [buildMember()],
  dashboard = {},
  options: RenderOptions = {},
) {
  return renderApp({
    ...options,
    routes: {
      'GET /dashboard': buildAdminDashboard({
        employee_count: members.length,
        ...dashboard,
      }),
      'GET /members': buildPage(members),
      ...options.routes,
    },
  });
}

test('an empty business shows the first step and its trial days', async () => {
  await renderHome([], {}, {organization: {trial_days_remaining: 14}});

  expect(await screen.findByText('Add your first employee')).toBeVisible();
  expect(screen.getByText('14 days left')).toBeVisible();
});

test('the total is split into cash with staff and cash owed', async () => {
  await renderHome(undefined, {
    total_cash_out: '18449.50',
    held_total: '18900.00',
    owed_total: '450.50',
  });

  expect(await screen.findByText('₹18,449.50')).toBeVisible();
  expect(screen.getByText('₹18,900')).toBeVisible();
  expect(screen.getByText('₹450.50')).toBeVisible();
});

test('the review card opens the queue', async () => {
  await renderHome(undefined, {pending_count: 4});

  await pressButton(/4 expenses to review/);

  await waitForRoute('ReviewQueue');
});

test.each([
  ['Low', {is_low_balance: true}],
  ['Not joined', {has_joined: false}],
  ['Deactivated', {active: false}],
  ['2 pending', {pending_count: 2}],
  ['Asked for ₹2,000', {open_cash_request: buildCashRequest()}],
  ['Former employee', {active: false, is_erased: true}],
])('an employee row shows "%s"', async (text, fields) => {
  await renderHome([buildMember(fields)]);

  expect(await screen.findByText(text)).toBeVisible();
});

test('a new employee shows both "Low" and "Not joined"', async () => {
  await renderHome([buildMember({is_low_balance: true, has_joined: false})]);

  expect(await screen.findByText('Low')).toBeVisible();
  expect(screen.getByText(/^Not joined/)).toBeVisible();
});

test('a short list has no search field', async () => {
  await renderHome();

  await screen.findByText('Ramesh Kumar');

  expect(screen.queryByLabelText('Search employees')).toBeNull();
});

test('search finds an employee who is not on the loaded page', async () => {
  const match = buildMember({id: createId(), name: 'Zoya Khan'});
  const {api} = await renderHome(undefined, {employee_count: 80});
  await screen.findByText('Ramesh Kumar');
  api.on('GET /members', ({query}) =>
    buildPage(query.get('search') === 'zoya' ? [match] : []),
  );

  await fillField('Search employees', ' zoya ');

  expect(await screen.findByText('Zoya Khan')).toBeVisible();
  expect(screen.queryByText('Ramesh Kumar')).toBeNull();
});

test('search filters the loaded employees while offline', async () => {
  const members = [
    buildMember(),
    buildMember({id: createId(), name: 'Zoya Khan'}),
  ];
  const {setConnected} = await renderHome(members, {employee_count: 80});
  await screen.findByText('Ramesh Kumar');
  await setConnected(false);

  await fillField('Search employees', 'KHAN');

  expect(await screen.findByText('Zoya Khan')).toBeVisible();
  expect(screen.queryByText('Ramesh Kumar')).toBeNull();
});

test('adding an employee on an expired plan opens Subscribe', async () => {
  await renderHome(undefined, {}, {organization: {plan_status: 'expired'}});
  await waitForRoute('Subscribe');
  await goBack();

  await pressButton('Add employee');

  await waitForRoute('Subscribe');
});

test('a closing business shows a banner and no way to add', async () => {
  await renderHome(undefined, {}, {organization: {is_closing: true}});

  await screen.findByText('Ramesh Kumar');

  expect(screen.getByText('This business is being closed')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Add employee'})).toBeNull();
});

test('Retry loads the screen after a failure', async () => {
  const {api} = await renderHome(
    undefined,
    {},
    {routes: {'GET /dashboard': createErrorReply(500, 'internal_error')}},
  );
  await screen.findByText('Could not load this');
  api.on('GET /dashboard', buildAdminDashboard({employee_count: 1}));

  await pressButton('Retry');

  expect(await screen.findByText('Ramesh Kumar')).toBeVisible();
});

test('every control has a role and a label', async () => {
  await renderHome(undefined, {pending_count: 1, employee_count: 80});

  await screen.findByText('Ramesh Kumar');

  expectAccessibleControls();
});
