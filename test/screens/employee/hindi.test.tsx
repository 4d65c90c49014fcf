import {screen} from '@testing-library/react-native';

import {buildExpenseDetail} from '../../factories';
import {renderScreen} from '../../support';

test('a rejected expense is in Hindi, with its preset reason', async () => {
  const expense = buildExpenseDetail({
    status: 'rejected',
    reject_reason: 'Bill is not clear',
  });

  await renderScreen(
    'ExpenseDetail',
    {expenseId: expense.id},
    {role: 'employee', language: 'hi', routes: {'GET /expenses/{id}': expense}},
  );

  expect(await screen.findByText('नामंज़ूर: बिल साफ़ नहीं है')).toBeOnTheScreen();
});
