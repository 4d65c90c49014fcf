import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildOrganization, ORGANIZATION_ID} from '../../factories';
import {createErrorReply, createFakePlatform, TIMEOUT} from '../../fakes';
import {expectAccessibleControls, renderApp, renderScreen} from '../../support';
import {
  chooseOption,
  pressButton,
  waitForRoute,
} from '../../support/interactions';

const VERIFY_ROUTE = 'POST /subscriptions/verify';

async function renderExpired(platform = createFakePlatform()) {
  const app = await renderApp({
    platform,
    organization: {plan_status: 'expired'},
    routes: {[VERIFY_ROUTE]: buildOrganization({plan_status: 'active'})},
  });
  await waitForRoute('Subscribe');
  return app;
}

test('every control has a role and a label', async () => {
  await renderExpired();
  await screen.findByText('₹499 a month');

  expectAccessibleControls();
});

test('an admin can go on to their records', async () => {
  await renderExpired();

  await pressButton('Continue to my records');

  await waitForRoute('Home');
});

test('the chosen plan is bought for this business and verified', async () => {
  const {api, platform} = await renderExpired();
  const purchase = jest.spyOn(platform.billing, 'purchase');
  await chooseOption(/₹4,999 a year/);

  await pressButton('Subscribe');

  await waitForRoute('Home');
  expect(purchase).toHaveBeenCalledWith('rokad.yearly', ORGANIZATION_ID);
  expect(api.getRequests(VERIFY_ROUTE)[0].body).toEqual(
    platform.billing.receipts[0],
  );
});

test('a cancelled purchase shows no error', async () => {
  const {api, platform} = await renderExpired();
  platform.billing.outcome = 'cancellation';

  await pressButton('Subscribe');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(api.getRequests(VERIFY_ROUTE)).toEqual([]);
});

test('a failed purchase says so', async () => {
  const {platform} = await renderExpired();
  platform.billing.outcome = 'failure';

  await pressButton('Subscribe');

  expect(await screen.findByText(/did not go through/)).toBeOnTheScreen();
});

describe('a paid purchase whose verification failed', () => {
  async function payWithoutVerification() {
    const app = await renderExpired();
    app.api.once(VERIFY_ROUTE, TIMEOUT);
    await pressButton('Subscribe');
    await screen.findByText('Your payment is not confirmed yet');
    return app;
  }

  test('cannot be paid again', async () => {
    await payWithoutVerification();

    expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
  });

  test('is confirmed by a retry', async () => {
    await payWithoutVerification();

    await pressButton('Confirm payment');

    expect(await screen.findByText('Your plan is active')).toBeOnTheScreen();
  });

  test('is restored after a restart', async () => {
    const {restartApp} = await payWithoutVerification();
    await restartApp();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Your plan is active')).toBeOnTheScreen();
  });
});

test("restoring passes over another business's receipt", async () => {
  const {api, platform} = await renderExpired();
  platform.billing.receipts = [
    {store: 'play_store', receipt: 'foreign'},
    {store: 'play_store', receipt: 'own'},
  ];
  api.once(VERIFY_ROUTE, createErrorReply(409, 'receipt_in_use'));

  await pressButton('Restore purchase');

  expect(await screen.findByText('Your plan is active')).toBeOnTheScreen();
});

test('restoring says when nothing was bought', async () => {
  await renderExpired();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/no Rokad purchase/)).toBeOnTheScreen();
});

test('plans that failed to load can be retried', async () => {
  const platform = createFakePlatform();
  jest
    .spyOn(platform.billing, 'getProducts')
    .mockRejectedValueOnce(new Error('Store unavailable'));
  await renderExpired(platform);

  await pressButton('Retry');

  expect(await screen.findByText('₹499 a month')).toBeOnTheScreen();
});

test('nothing can be bought offline', async () => {
  const {setConnected} = await renderExpired();

  await setConnected(false);

  await screen.findByText('Go online to subscribe');
  expect(screen.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
});

test('without store billing, the admin writes to the operator', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const platform = createFakePlatform();
  platform.billing.products = [];
  await renderExpired(platform);

  await pressButton('Write an e-mail');

  expect(decodeURIComponent(openUrl.mock.lastCall![0])).toBe(
    `mailto:support@example.com?subject=Rokad plan for Sharma Electricals (${ORGANIZATION_ID})`,
  );
});

test('an active plan cannot be bought again', async () => {
  await renderScreen('Subscribe', undefined, {
    organization: {plan_status: 'active'},
  });

  expect(await screen.findByText(/renews until you cancel/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
});
