import {screen} from '@testing-library/react-native';

import {i18n} from '../../src/i18n';
import {
  buildExpenseDetail,
  buildExpenseEvent,
  buildNotification,
  buildPage,
  buildStatementLine,
} from '../factories';
import {renderScreen} from '../support';

const names = {member_name: 'Former employee'};
const actor = {actor_name: 'Former employee'};
const expense = buildExpenseDetail({...names, is_member_erased: true});
const routes = {
  'GET /expenses/{id}': expense,
  'GET /expenses/{id}/history': buildPage([buildExpenseEvent(actor)]),
  'GET /notifications': buildPage([
    buildNotification({type: 'expense_submitted', ...names, ...actor}),
  ]),
  'GET /reports/statement': {items: [buildStatementLine(names)]},
};

test.each([
  'ExpenseReview',
  'ExpenseHistory',
  'Notifications',
  'Statement',
] as const)('%s names an erased member in Hindi', async routeName => {
  const translation = i18n.t('members:status.formerEmployee', {lng: 'hi'});

  await renderScreen(
    routeName,
    {expenseId: expense.id},
    {language: 'hi', routes},
  );

  expect(await screen.findAllByText(new RegExp(translation))).not.toHaveLength(
    0,
  );
  expect(screen.queryByText(/Former employee/)).toBeNull();
});
