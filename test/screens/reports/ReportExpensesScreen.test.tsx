import {screen} from '@testing-library/react-native';

import {getMonthRange} from '../../../src/utils';
import {buildExpenseListItem, buildPage} from '../../factories';
import {createErrorReply} from '../../fakes';
import type {Reply} from '../../fakes/api';
import {
  expectAccessibleControls,
  getCurrentRoute,
  renderScreen,
} from '../../support';
import {pressButton} from '../../support/interactions';
import {REPORT} from './support';

function renderFuelExpenses(reply: Reply) {
  return renderScreen(
    'ReportExpenses',
    {
      title: 'Fuel',
      ...getMonthRange(),
      statuses: ['approved', 'pending'],
      category: 'fuel',
    },
    {routes: {'GET /expenses': reply, 'GET /reports': REPORT}},
  );
}

const FIRST_PAGE = buildPage([
  buildExpenseListItem({amount: '100.00', note: 'Diesel'}),
]);

test("shows the category's whole total above the loaded rows", async () => {
  await renderFuelExpenses(FIRST_PAGE);

  expect(await screen.findByText('Diesel')).toBeOnTheScreen();
  expect(await screen.findByText('₹450.50')).toBeOnTheScreen();
});

test('gives every control a role and a label', async () => {
  await renderFuelExpenses(FIRST_PAGE);

  await screen.findByText('Diesel');

  expectAccessibleControls();
});

test('leads back from an empty list', async () => {
  await renderFuelExpenses(buildPage());

  await pressButton('Back to the report');

  expect(getCurrentRoute()?.name).not.toBe('ReportExpenses');
});

test('offers Retry after a failure', async () => {
  await renderFuelExpenses(createErrorReply(500, 'internal_error'));

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
