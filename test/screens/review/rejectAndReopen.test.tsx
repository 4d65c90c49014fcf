import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import {buildExpenseDetail} from '../../factories';
import {expectAccessibleControls, goBack} from '../../support';
import {waitForRoute} from '../../support/interactions';
import {pressWhenEnabled, renderReview} from './support';

const expense = buildExpenseDetail({amount: '500.00'});

const APPROVE_LABEL = /^Approve( ₹[\d,]+)?$/;

describe('rejection', () => {
  test.each([
    ['a blank reason', '   ', 'Give a reason for rejecting'],
    ['201 characters', 'x'.repeat(201), 'Use at most 200 characters'],
  ])('blocks %s', async (_name, reason, message) => {
    const {getBodies} = await renderReview([expense]);
    await pressWhenEnabled('Reject');
    fireEvent.changeText(screen.getByLabelText('Reason'), reason);

    await pressWhenEnabled('Reject expense');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(getBodies('reject')).toEqual([]);
  });

  test('sends a preset reason and returns to the queue', async () => {
    const {getBodies} = await renderReview([expense]);
    await pressWhenEnabled('Reject');
    await userEvent.press(
      screen.getByRole('radio', {name: 'Bill is not clear'}),
    );
    expectAccessibleControls();

    await pressWhenEnabled('Reject expense');

    await waitForRoute('ReviewQueue');
    expect(getBodies('reject')).toEqual([
      {version: 1, reason: 'Bill is not clear'},
    ]);
  });

  test('asks before leaving with a typed reason', async () => {
    await renderReview([expense]);
    await pressWhenEnabled('Reject');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong shop');
    await pressWhenEnabled('Close');

    await goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test.each(['approved', 'rejected'] as const)(
  'Reopen makes an expense that was %s reviewable again',
  async status => {
    await renderReview([{...expense, status}]);
    await pressWhenEnabled('Reopen');
    await screen.findByTestId('confirm-dialog');

    await userEvent.press(
      screen.getAllByRole('button', {name: 'Reopen'}).at(-1)!,
    );

    expect(
      await screen.findByRole('button', {name: APPROVE_LABEL}),
    ).toBeOnTheScreen();
    expect(screen.queryByText('This expense just changed')).toBeNull();
  },
);
