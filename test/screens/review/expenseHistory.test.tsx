import {screen} from '@testing-library/react-native';

import type {ExpenseChange} from '../../../src/api/generated';
import {buildExpenseEvent, buildPage, createId} from '../../factories';
import {createErrorReply} from '../../fakes';
import type {Reply} from '../../fakes/api';
import {expectAccessibleControls, renderScreen} from '../../support';

const renderHistory = (reply: Reply) =>
  renderScreen(
    'ExpenseHistory',
    {expenseId: createId()},
    {role: 'employee', routes: {'GET /expenses/{id}/history': reply}},
  );

test('a rejection shows who made it and why', async () => {
  await renderHistory(
    buildPage([
      buildExpenseEvent({
        action: 'rejected',
        actor_name: 'Anil',
        reason: 'Torn',
      }),
    ]),
  );

  expect(await screen.findByText('Reason: Torn')).toBeOnTheScreen();
  expect(screen.getByText(/^Anil · Today, /)).toBeOnTheScreen();
  expectAccessibleControls();
});

test('an edit lists each field with its old and new value', async () => {
  const changes: ExpenseChange[] = [
    {field: 'amount', before: '1300.00', after: '1030.50'},
    {field: 'category', before: 'tools', after: 'fuel'},
    {field: 'date', before: '2020-06-01', after: '2020-06-02'},
    {field: 'note', before: '', after: 'Diesel'},
    {field: 'site', before: 'Baner', after: null},
    {field: 'photos', before: '1', after: '2'},
  ];

  await renderHistory(
    buildPage([buildExpenseEvent({action: 'edited', changes})]),
  );

  const lines = await screen.findAllByText(/→/);
  expect(lines.map(line => line.props.children)).toEqual([
    'Amount: ₹1,300 → ₹1,030.50',
    'Category: Tools → Fuel',
    'Date: 1 Jun 2020 → 2 Jun 2020',
    'Note: none → “Diesel”',
    'Site: Baner → none',
    'Bill photos: 1 → 2',
  ]);
});

test('a failed load offers Retry', async () => {
  await renderHistory(createErrorReply(500, 'internal_error'));

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
