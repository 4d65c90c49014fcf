import {screen, waitFor} from '@testing-library/react-native';

import {addMonths, getMonthRange, getToday} from '../../../src/utils';
import {buildStatementLine, createId} from '../../factories';
import {createErrorReply} from '../../fakes';
import {expectAccessibleControls, renderScreen} from '../../support';
import {pressButton} from '../../support/interactions';
import {getLastQuery, pressOption} from './support';

const STATEMENT_ROUTE = 'GET /reports/statement';
const LAST_MONTH = getMonthRange(addMonths(getToday(), -1));
const OWED_LINE = buildStatementLine({
  member_id: createId(),
  member_name: 'Sunil Patil',
  opening_balance: '100.00',
  assigned_total: '2000.00',
  returned_total: '100.00',
  expense_total: '2450.50',
  closing_balance: '-450.50',
});
const TEAM_OPTIONS = {
  routes: {[STATEMENT_ROUTE]: {items: [buildStatementLine(), OWED_LINE]}},
};
const EMPLOYEE_OPTIONS = {
  role: 'employee' as const,
  routes: {[STATEMENT_ROUTE]: {items: [OWED_LINE]}},
};

test('adds up every employee for an admin', async () => {
  await renderScreen('Statement', {}, TEAM_OPTIONS);

  expect(await screen.findByTestId('statement-opening')).toHaveTextContent(
    '₹100',
  );
  expect(screen.getByTestId('statement-given')).toHaveTextContent('+₹5,000');
  expect(screen.getByTestId('statement-returned')).toHaveTextContent('−₹100');
  expect(screen.getByTestId('statement-spent')).toHaveTextContent('−₹3,650.50');
  expect(screen.getByTestId('statement-closing')).toHaveTextContent(
    '₹1,349.50',
  );
});

test("an employee's row names each amount behind what is left", async () => {
  await renderScreen('Statement', {}, TEAM_OPTIONS);

  expect(
    await screen.findByText(
      'Had ₹100 · Given ₹2,000 · Returned ₹100 · Spent ₹2,450.50',
    ),
  ).toBeOnTheScreen();
});

test('gives every control a role and a label', async () => {
  await renderScreen('Statement', {}, TEAM_OPTIONS);

  await screen.findByText('Sunil Patil');

  expectAccessibleControls();
});

test("opens one employee's statement for the same range", async () => {
  const {api} = await renderScreen('Statement', LAST_MONTH, TEAM_OPTIONS);

  await pressButton(/Sunil Patil/);

  await waitFor(() =>
    expect(getLastQuery(api, STATEMENT_ROUTE)).toEqual({
      ...LAST_MONTH,
      member: OWED_LINE.member_id,
    }),
  );
});

test('explains a negative balance to the employee', async () => {
  await renderScreen('Statement', {}, EMPLOYEE_OPTIONS);

  expect(
    await screen.findByText('The business owes you ₹450.50'),
  ).toBeOnTheScreen();
});

test('dates the debt of a past range', async () => {
  await renderScreen('Statement', {}, EMPLOYEE_OPTIONS);

  await pressButton(/^Dates, /);
  await pressOption('radio', /^Last month/);

  expect(
    await screen.findByText(/^The business owed ₹450.50 on /),
  ).toBeOnTheScreen();
});

test('offers an employee neither colleagues nor export', async () => {
  await renderScreen('Statement', {}, EMPLOYEE_OPTIONS);

  await screen.findByTestId('statement-closing');

  expect(screen.queryByRole('button', {name: /^Employee, |Export/})).toBeNull();
});

test('explains an empty statement', async () => {
  await renderScreen('Statement', {});

  expect(await screen.findByText('Nothing to show yet')).toBeOnTheScreen();
});

test('offers Retry after a failure', async () => {
  const reply = createErrorReply(500, 'internal_error');

  await renderScreen('Statement', {}, {routes: {[STATEMENT_ROUTE]: reply}});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
