import {screen} from '@testing-library/react-native';

import {buildDuplicate, buildExpenseDetail, createId} from '../../factories';
import {createErrorReply} from '../../fakes';
import {expectAccessibleControls, navigateTo} from '../../support';
import {
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';
import {renderDetail, renderHome} from './support';

test('gives every control a role and a label', async () => {
  await renderDetail(buildExpenseDetail());

  expectAccessibleControls();
});

test('offers a retry when the expense does not load', async () => {
  const {api} = await renderHome();
  api.on('GET /expenses/{id}', createErrorReply(500, 'internal_error'));

  await navigateTo('ExpenseDetail', {expenseId: createId()});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('gives the reason of a rejection, and says that the amount is still held', async () => {
  await renderDetail(
    buildExpenseDetail({
      status: 'rejected',
      reject_reason: 'Bill is not clear',
    }),
  );

  expect(screen.getByText('Rejected: Bill is not clear')).toBeOnTheScreen();
  expect(
    screen.getByText('₹1,200 counts as still with you.'),
  ).toBeOnTheScreen();
});

test.each(['approved', 'withdrawn'] as const)(
  'hides the edit controls when %s',
  async status => {
    await renderDetail(buildExpenseDetail({status}));

    expect(
      screen.queryByRole('button', {name: /^(Edit|Withdraw)$/}),
    ).toBeNull();
  },
);

test('warns of a duplicate', async () => {
  await renderDetail(buildExpenseDetail({duplicates: [buildDuplicate()]}));

  expect(screen.getByText(/has the same photo/)).toBeOnTheScreen();
});

test('opens the history', async () => {
  await renderDetail(buildExpenseDetail());

  await pressButton(/^History/);

  await waitForRoute('ExpenseHistory');
});

test('repeats an expense that the home screen does not list', async () => {
  await renderDetail(buildExpenseDetail({note: 'Wire'}));

  await pressButton('Repeat');

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue(
    'Wire',
  );
});

test('says why a withdrawal failed', async () => {
  const {api} = await renderDetail(buildExpenseDetail());
  api.on(
    'POST /expenses/{id}/withdraw',
    createErrorReply(409, 'version_conflict'),
  );

  await pressButton('Withdraw');
  await pressDialogButton('Withdraw');

  expect(
    await screen.findByText(/Someone just changed this expense/),
  ).toBeOnTheScreen();
});
