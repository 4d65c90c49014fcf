import {screen} from '@testing-library/react-native';

import {buildCashRequest, buildEmployeeDashboard} from '../../factories';
import {expectAccessibleControls, renderScreen} from '../../support';
import {
  fillField,
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';

function renderRequestCash(dashboard = {}) {
  return renderScreen('RequestCash', undefined, {
    role: 'employee',
    routes: {
      'GET /dashboard/employee': buildEmployeeDashboard(dashboard),
      'POST /cash-requests': buildCashRequest(),
      'POST /cash-requests/{id}/cancel': buildCashRequest({
        status: 'cancelled',
      }),
    },
  });
}

test('a request sends its amount and note', async () => {
  const {api} = await renderRequestCash();
  await fillField('Amount', '2000');
  await fillField('Note (optional)', 'Cement');

  await pressButton('Ask for ₹2,000');

  await waitForRoute('Home');
  expect(api.getRequests('POST /cash-requests')).toMatchObject([
    {body: {amount: '2000.00', note: 'Cement'}},
  ]);
});

test('a request that fails offline keeps its amount', async () => {
  const {setConnected} = await renderRequestCash();
  await fillField('Amount', '2000');
  await setConnected(false);

  await pressButton('Ask for ₹2,000');

  expect(await screen.findByText(/Could not connect/)).toBeVisible();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2000');
});

test('an open request replaces the form', async () => {
  await renderRequestCash({open_cash_request: buildCashRequest()});

  expect(
    await screen.findByRole('button', {name: 'Cancel request'}),
  ).toBeVisible();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('cancelling the open request shows the form again', async () => {
  const {api} = await renderRequestCash({
    open_cash_request: buildCashRequest(),
  });
  await pressButton('Cancel request');
  api.on('GET /dashboard/employee', buildEmployeeDashboard());

  await pressDialogButton('Cancel request');

  expect(await screen.findByLabelText('Amount')).toBeVisible();
});

test('every control has a role and a label', async () => {
  await renderRequestCash();

  await screen.findByLabelText('Amount');

  expectAccessibleControls();
});
