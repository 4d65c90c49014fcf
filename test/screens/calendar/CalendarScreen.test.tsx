import {screen, waitFor} from '@testing-library/react-native';

import {
  addMonths,
  formatFullDate,
  getMonthRange,
  getToday,
} from '../../../src/utils';
import {
  buildDailyTotal,
  buildExpenseEntry,
  buildPage,
  EMPLOYEE_NAME,
} from '../../factories';
import {createErrorReply} from '../../fakes';
import {
  expectAccessibleControls,
  getCurrentRoute,
  openTab,
  renderApp,
  type RenderOptions,
} from '../../support';
import {pressButton} from '../../support/interactions';
import {getLastQuery} from '../reports/support';

const TOTALS_ROUTE = 'GET /reports/calendar';
const LAST_MONTH = getMonthRange(addMonths(getToday(), -1));
const ROUTES = {
  [TOTALS_ROUTE]: {items: [buildDailyTotal()]},
  'GET /timeline': buildPage([buildExpenseEntry({note: 'Diesel'})]),
};

async function renderCalendar(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await openTab('Calendar');
  return app;
}

async function selectEndOfLastMonth() {
  await pressButton('Previous month');
  await pressButton(formatFullDate(LAST_MONTH.to));
}

test('shows what was given and spent under a day', async () => {
  await renderCalendar({routes: ROUTES});

  const day = await screen.findByRole('button', {
    name: `${formatFullDate(getToday())}, Given ₹3,000, Spent ₹1,200`,
  });

  expect(day).toHaveTextContent(/\+3k−1.2k$/);
});

test('marks a day that has only a return', async () => {
  const total = buildDailyTotal({
    assigned_total: '0.00',
    expense_total: '0.00',
    returned_total: '600.00',
  });

  await renderCalendar({routes: {[TOTALS_ROUTE]: {items: [total]}}});

  expect(
    await screen.findByRole('button', {name: /Returned ₹600$/}),
  ).toHaveTextContent(/•/);
});

test("names the employee in an admin's records, and offers no Add", async () => {
  await renderCalendar({routes: ROUTES});

  expect(await screen.findByTestId('expense-row')).toHaveTextContent(
    new RegExp(EMPLOYEE_NAME),
  );
  expect(screen.queryByRole('button', {name: /^Add expense/})).toBeNull();
});

test('gives every control a role and a label', async () => {
  await renderCalendar({role: 'employee', routes: ROUTES});

  await screen.findByText('Diesel');

  expectAccessibleControls();
});

test('loads the totals and records of another month', async () => {
  const {api} = await renderCalendar();

  await selectEndOfLastMonth();

  await waitFor(() =>
    expect(getLastQuery(api, 'GET /timeline')).toEqual({date: LAST_MONTH.to}),
  );
  expect(getLastQuery(api, TOTALS_ROUTE)).toEqual(LAST_MONTH);
});

test('selects today on returning to this month', async () => {
  await renderCalendar();
  await pressButton('Previous month');

  await pressButton('Next month');

  expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
});

test('starts an expense on the selected day', async () => {
  await renderCalendar({role: 'employee'});
  await selectEndOfLastMonth();

  await pressButton(/^Add expense on /);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ExpenseForm',
    params: {mode: 'create', date: LAST_MONTH.to},
  });
});

test('opens the statement of the visible month', async () => {
  await renderCalendar({role: 'employee'});
  await pressButton('Previous month');

  await pressButton(/^Statement, /);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Statement',
    params: LAST_MONTH,
  });
});

test('says that a day is empty', async () => {
  await renderCalendar();

  expect(await screen.findByText('Nothing on this day')).toBeOnTheScreen();
});

test('offers Retry when only the totals fail', async () => {
  await renderCalendar({
    routes: {
      ...ROUTES,
      [TOTALS_ROUTE]: createErrorReply(500, 'internal_error'),
    },
  });

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('says that another month needs a connection', async () => {
  const {setConnected} = await renderCalendar();
  await setConnected(false);

  await pressButton('Previous month');

  expect(await screen.findByText(/to see these dates/)).toBeOnTheScreen();
});

test('does not call a day empty when its records failed to load', async () => {
  await renderCalendar({
    routes: {'GET /timeline': createErrorReply(500, 'internal_error')},
  });

  await screen.findByRole('button', {name: 'Retry'});

  expect(screen.queryByText('Nothing on this day')).toBeNull();
});
