import {screen, userEvent} from '@testing-library/react-native';

import type {ExpenseDetailResponse} from '../../../src/api/generated';
import {
  buildExpenseListItem,
  buildNotification,
  buildPage,
} from '../../factories';
import {renderScreen, type RenderOptions} from '../../support';

/** The decision buttons start disabled. */
export async function pressWhenEnabled(name: string | RegExp) {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

/** Opens the first of `expenses` for review, on a fake server that holds them all. */
export async function renderReview(
  expenses: ExpenseDetailResponse[],
  options: RenderOptions = {},
) {
  const stored = new Map(expenses.map(expense => [expense.id, expense]));

  function updateExpense(id: string, fields: Partial<ExpenseDetailResponse>) {
    const previous = stored.get(id)!;
    const updated = {...previous, ...fields, version: previous.version + 1};
    stored.set(id, updated);
    return updated;
  }

  const app = await renderScreen(
    'ExpenseReview',
    {expenseId: expenses[0].id},
    {
      ...options,
      routes: {
        'GET /expenses': () =>
          buildPage(
            [...stored.values()]
              .filter(({status}) => status === 'pending')
              .map(({id}) => buildExpenseListItem({id})),
          ),
        'GET /expenses/{id}': ({params}) => stored.get(params.id),
        'POST /expenses/{id}/approve': ({params}) =>
          updateExpense(params.id, {status: 'approved'}),
        'POST /expenses/{id}/reject': ({params}) =>
          updateExpense(params.id, {status: 'rejected'}),
        'POST /expenses/{id}/reopen': ({params}) =>
          updateExpense(params.id, {status: 'pending'}),
        ...options.routes,
      },
    },
  );

  return {
    ...app,
    updateExpense,
    /** Changes the open expense on the server, and announces it on the live connection. */
    async pushUpdate(fields: Partial<ExpenseDetailResponse>) {
      updateExpense(expenses[0].id, fields);
      await app.receiveNotification(
        buildNotification({type: 'expense_updated'}),
      );
    },
    getBodies: (action: 'approve' | 'reject' | 'reopen') =>
      app.api
        .getRequests(`POST /expenses/{id}/${action}`)
        .map(({body}) => body),
  };
}
