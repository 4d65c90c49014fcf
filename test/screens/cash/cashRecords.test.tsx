import {screen} from '@testing-library/react-native';

import {
  buildCashAssignmentDetail,
  buildCashCorrection,
  buildMemberDetail,
} from '../../factories';
import {createErrorReply, TIMEOUT} from '../../fakes';
import {
  expectAccessibleControls,
  renderScreen,
  type RenderOptions,
} from '../../support';
import {fillField, pressButton, waitForRoute} from '../../support/interactions';

const DETAIL_ROUTE = 'GET /cash-assignments/{id}';
const CONFIRM_ROUTE = 'POST /cash-assignments/{id}/confirm';
const CORRECT_ROUTE = 'POST /cash-assignments/{id}/correct';

async function renderCash(
  name: 'CashDetail' | 'CorrectCash',
  fields = {},
  options: RenderOptions = {},
) {
  const cash = buildCashAssignmentDetail(fields);
  const app = await renderScreen(
    name,
    {cashAssignmentId: cash.id},
    {
      ...options,
      routes: {
        [DETAIL_ROUTE]: cash,
        [CONFIRM_ROUTE]: cash,
        [CORRECT_ROUTE]: cash,
        ...options.routes,
      },
    },
  );
  return {...app, cash};
}

async function renderCorrection(amount: string, fields = {}) {
  const app = await renderCash('CorrectCash', fields);
  await fillField('Correct amount', amount);
  await fillField('Reason', 'Typed an extra zero');
  return app;
}

describe('Cash Detail', () => {
  test('a corrected record keeps its original amount and the reason', async () => {
    await renderCash('CashDetail', {
      amount: '300.00',
      corrections: [buildCashCorrection()],
    });

    expect(await screen.findByText('First recorded as ₹3,000')).toBeVisible();
    expect(screen.getByText('Typed an extra zero')).toBeVisible();
  });

  test('the employee confirms the amount that they saw', async () => {
    const {api} = await renderCash('CashDetail', {}, {role: 'employee'});

    await pressButton('I received this');

    await screen.findByText('Marked as received');
    expect(api.getRequests(CONFIRM_ROUTE)[0].body).toEqual({
      expected_amount: '3000.00',
    });
  });

  test.each([
    ['a return', {kind: 'return'}],
    ['a cancelled assignment', {amount: '0.00'}],
    ['a confirmed assignment', {confirmed_at: '2026-06-01T06:30:00Z'}],
  ])('the employee has no action on %s', async (_description, fields) => {
    await renderCash('CashDetail', fields, {role: 'employee'});

    await screen.findByText('Recorded by');

    expect(screen.queryByRole('button', {name: /received|Correct/})).toBeNull();
  });

  test("an erased employee's record cannot be corrected", async () => {
    await renderCash(
      'CashDetail',
      {},
      {routes: {'GET /members/{id}': buildMemberDetail({is_erased: true})}},
    );

    await screen.findByText(/data was deleted/);

    expect(screen.queryByRole('button', {name: 'Correct amount'})).toBeNull();
  });

  test('every control has a role and a label', async () => {
    await renderCash('CashDetail');

    await screen.findByText('Recorded by');

    expectAccessibleControls();
  });
});

describe('Correct Cash', () => {
  test('a reason is required', async () => {
    await renderCorrection('300');
    await fillField('Reason', '  ');

    await pressButton('Save correction');

    expect(
      await screen.findByText('Say why the amount is changing'),
    ).toBeVisible();
  });

  test('an amount between 0 and ₹1 is blocked', async () => {
    await renderCorrection('0.50');

    await pressButton('Save correction');

    expect(
      await screen.findByText('Enter 0 to cancel, or at least ₹1'),
    ).toBeVisible();
  });

  test('0 cancels the record', async () => {
    const {api} = await renderCorrection('0');

    await pressButton('Cancel this record');

    await waitForRoute('Home');
    expect(api.getRequests(CORRECT_ROUTE)[0].body).toMatchObject({
      amount: '0.00',
      expected_amount: '3000.00',
    });
  });

  test.each([
    ['assignment', '2000'],
    ['return', '4000'],
  ])(
    'a corrected %s that makes the balance negative warns first',
    async (kind, amount) => {
      const {api} = await renderCorrection(amount, {
        kind,
        member_balance: '400.00',
      });

      await pressButton('Save correction');

      expect(
        await screen.findByText(/will owe Ramesh Kumar ₹600/),
      ).toBeVisible();
      expect(api.getRequests(CORRECT_ROUTE)).toEqual([]);
    },
  );

  test('a conflict shows the current amount, which the next attempt expects', async () => {
    const {api, cash} = await renderCorrection('300');
    api.once(CORRECT_ROUTE, createErrorReply(409, 'amount_conflict'));
    api.on(DETAIL_ROUTE, {...cash, amount: '2500.00'});
    await pressButton('Save correction');
    await screen.findByText('Someone just corrected this to ₹2,500.');

    await pressButton('Save correction');

    await waitForRoute('Home');
    expect(
      api.getRequests(CORRECT_ROUTE).map(({body}) => body.expected_amount),
    ).toEqual(['3000.00', '2500.00']);
  });

  test('a correction whose response was lost is reported as saved', async () => {
    const {api, cash} = await renderCorrection('300');
    api.on(CORRECT_ROUTE, TIMEOUT);
    api.on(DETAIL_ROUTE, () => ({
      ...cash,
      amount: '300.00',
      corrections: [
        buildCashCorrection({id: api.getRequests(CORRECT_ROUTE)[0].body.id}),
      ],
    }));

    await pressButton('Save correction');

    expect(await screen.findByText('₹300 is already saved')).toBeVisible();
  });

  test('every control has a role and a label', async () => {
    await renderCorrection('300');

    expectAccessibleControls();
  });
});
