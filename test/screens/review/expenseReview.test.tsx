import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {
  buildAccount,
  buildAdminMembership,
  buildDuplicate,
  buildExpenseDetail,
  buildOrganization,
  buildPhoto,
} from '../../factories';
import {
  createDeferredReply,
  createErrorReply,
  NETWORK_ERROR,
} from '../../fakes';
import {expectAccessibleControls, getCurrentRoute, goBack} from '../../support';
import {waitForRoute} from '../../support/interactions';
import {pressWhenEnabled, renderReview} from './support';

const expense = buildExpenseDetail({amount: '500.00'});

const APPROVE_LABEL = /^Approve( ₹[\d,]+)?$/;

describe('content', () => {
  test('shows the facts and the balance', async () => {
    await renderReview([
      {...expense, note: 'Wire', site_name: 'Baner flat', edit_count: 1},
    ]);

    await screen.findByText('Has ₹1,800 left');

    for (const text of [
      '₹500',
      'Materials',
      'Today',
      'Baner flat',
      'Wire',
      'Edited once',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expectAccessibleControls();
  });

  test('shows the position in the queue', async () => {
    await renderReview([expense, buildExpenseDetail()]);

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test('explains a negative balance', async () => {
    await renderReview([{...expense, member_balance: '-450.50'}]);

    expect(await screen.findByText('Is owed ₹450.50')).toBeOnTheScreen();
  });

  test('a tap on a photo opens the viewer at that photo', async () => {
    await renderReview([{...expense, photos: [buildPhoto(), buildPhoto()]}]);

    await pressWhenEnabled('Open bill photo 2 of 2');

    expect(getCurrentRoute()).toMatchObject({
      name: 'PhotoViewer',
      params: {initialIndex: 1},
    });
  });

  test.each([
    ['a withdrawn expense', {status: 'withdrawn'}, /withdrew this expense/],
    ['an erased member', {is_member_erased: true, photos: []}, /was deleted/],
  ])('offers no action for %s', async (_name, fields, message) => {
    await renderReview([{...expense, ...fields} as typeof expense]);

    await screen.findByText(message);

    expect(screen.queryByRole('button', {name: /Approve|Reopen/})).toBeNull();
  });
});

describe('approval', () => {
  test('sends the version on screen and returns to the queue', async () => {
    const {getBodies} = await renderReview([{...expense, version: 3}]);

    await pressWhenEnabled(APPROVE_LABEL);

    await waitForRoute('ReviewQueue');
    expect(getBodies('approve')).toEqual([{version: 3}]);
  });

  test('a second tap sends no second request', async () => {
    const {getBodies} = await renderReview([expense], {
      routes: {'POST /expenses/{id}/approve': createDeferredReply().reply},
    });
    await pressWhenEnabled(APPROVE_LABEL);

    await userEvent.press(screen.getByRole('button', {name: APPROVE_LABEL}));

    expect(getBodies('approve')).toHaveLength(1);
  });

  test('"Approve and next" shows the next expense', async () => {
    await renderReview([expense, buildExpenseDetail({note: 'Diesel'})]);

    await pressWhenEnabled('Approve and next');

    expect(await screen.findByText('Diesel')).toBeOnTheScreen();
    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  test('"Approve and next" waits for no request after the approval', async () => {
    const next = buildExpenseDetail({note: 'Diesel'});
    const {api} = await renderReview([expense, next]);
    await waitFor(() =>
      expect(
        api.getRequests('GET /expenses/{id}').map(({path}) => path),
      ).toContain(`/expenses/${next.id}`),
    );
    api.on('GET /expenses/{id}', createDeferredReply().reply);

    await pressWhenEnabled('Approve and next');

    expect(await screen.findByText('Diesel')).toBeOnTheScreen();
  });

  test('a response that arrives after leaving does not navigate', async () => {
    const approval = createDeferredReply();
    await renderReview([expense], {
      routes: {'POST /expenses/{id}/approve': approval.reply},
    });
    await pressWhenEnabled(APPROVE_LABEL);
    await goBack();

    approval.resolve({...expense, status: 'approved', version: 2});

    await screen.findByText('₹500 approved');
    expect(getCurrentRoute()?.name).toBe('Home');
  });

  test('a failure stays on the expense and states the cause', async () => {
    await renderReview([expense], {
      routes: {'POST /expenses/{id}/approve': NETWORK_ERROR},
    });

    await pressWhenEnabled(APPROVE_LABEL);

    expect(await screen.findByText(/Could not connect/)).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('ExpenseReview');
  });

  test('is disabled offline', async () => {
    const {setConnected} = await renderReview([expense]);
    await screen.findByRole('button', {name: APPROVE_LABEL, disabled: false});

    await setConnected(false);

    expect(screen.getByText('Review needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: APPROVE_LABEL})).toBeDisabled();
  });

  test('a 402 opens Subscribe, which stays reachable from the expense', async () => {
    const organization = buildOrganization({plan_status: 'expired'});
    const {api} = await renderReview([expense], {
      routes: {
        'POST /expenses/{id}/approve': createErrorReply(402, 'plan_expired'),
      },
    });
    await screen.findByText('Has ₹1,800 left');
    api.on(
      'GET /me',
      buildAccount({memberships: [buildAdminMembership({organization})]}),
    );
    await pressWhenEnabled(APPROVE_LABEL);
    await waitForRoute('Subscribe');
    await goBack();

    await pressWhenEnabled('Subscribe');

    await waitForRoute('Subscribe');
  });
});

describe('a change while the expense is open', () => {
  test('replaces Approve with the new amount to acknowledge', async () => {
    const {pushUpdate} = await renderReview([expense]);
    await screen.findByText('₹500');

    await pushUpdate({amount: '5000.00'});

    expect(await screen.findByText('Amount: ₹500 → ₹5,000')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Continue with ₹5,000'}),
    ).toBeEnabled();
    expect(screen.queryByRole('button', {name: APPROVE_LABEL})).toBeNull();
  });

  test('is approved with its new version once acknowledged', async () => {
    const {pushUpdate, getBodies} = await renderReview([expense]);
    await screen.findByText('₹500');
    await pushUpdate({amount: '5000.00'});
    await pressWhenEnabled('Continue with ₹5,000');

    await pressWhenEnabled(APPROVE_LABEL);

    expect(getBodies('approve')).toEqual([{version: 2}]);
  });

  test('is shown after a 409', async () => {
    const {updateExpense} = await renderReview([expense], {
      routes: {
        'POST /expenses/{id}/approve': createErrorReply(
          409,
          'version_conflict',
        ),
      },
    });
    await screen.findByText('₹500');
    updateExpense(expense.id, {photos: [buildPhoto()]});

    await pressWhenEnabled(APPROVE_LABEL);

    expect(
      await screen.findByText('Bill photos were changed'),
    ).toBeOnTheScreen();
  });

  test('shows the decision of another admin', async () => {
    const {pushUpdate} = await renderReview([expense]);
    await screen.findByText('₹500');

    await pushUpdate({status: 'approved'});

    expect(
      await screen.findByText('Status: Pending → Approved'),
    ).toBeOnTheScreen();
  });

  test('keeps a typed rejection reason', async () => {
    const {pushUpdate} = await renderReview([expense]);
    await pressWhenEnabled('Reject');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong shop');
    await pushUpdate({amount: '5000.00'});
    await pressWhenEnabled('Continue with ₹5,000');

    await pressWhenEnabled('Reject');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Wrong shop');
  });
});

describe('duplicates', () => {
  const other = buildExpenseDetail({amount: '700.00', status: 'approved'});
  const duplicates = [buildDuplicate({id: other.id}), buildDuplicate()];

  test('Compare shows both expenses and marks the equal fields', async () => {
    await renderReview([{...expense, duplicates}, other]);

    await pressWhenEnabled('Compare');

    expect(await screen.findByText('Same bill photo')).toBeOnTheScreen();
    expect(screen.getByText('₹700')).toBeOnTheScreen();
    expect(screen.getAllByText('Same').length).toBeGreaterThanOrEqual(3);
    expectAccessibleControls();
  });

  test('the comparison opens the other expense', async () => {
    await renderReview([{...expense, duplicates}, other]);
    await pressWhenEnabled('Compare');

    await pressWhenEnabled('Open other');

    expect(getCurrentRoute()?.params).toEqual({expenseId: other.id});
  });

  test('Approve repeats the amount below a duplicate notice', async () => {
    await renderReview([{...expense, duplicates}]);

    expect(
      await screen.findByRole('button', {name: 'Approve ₹500'}),
    ).toBeOnTheScreen();
  });

  test('further matches appear on request', async () => {
    await renderReview([{...expense, duplicates}]);

    await pressWhenEnabled('Show 1 more');

    expect(screen.getAllByRole('button', {name: 'Compare'})).toHaveLength(2);
  });
});
