import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {
  createDeferredReply,
  createErrorReply,
  createFakePlatform,
  NETWORK_ERROR,
  TIMEOUT,
} from '../../fakes';
import {expectAccessibleControls, renderApp} from '../../support';
import {
  chooseOption,
  fillField,
  pressButton,
  waitForRoute,
} from '../../support/interactions';

const CODE_LABEL = '6-digit code';

function renderSignIn(routes = {}) {
  return renderApp({
    isSignedIn: false,
    routes: {
      'POST /auth/request': null,
      'POST /auth/verify': {token: 'token'},
      ...routes,
    },
  });
}

async function submitEmail(email = 'owner@example.com') {
  await fillField('E-mail', email);
  await pressButton('Send code');
}

async function renderCodeStep(routes = {}) {
  const app = await renderSignIn(routes);
  await submitEmail();
  await screen.findByText('We sent 6 digits to owner@example.com');
  return app;
}

describe('the e-mail step', () => {
  test('labels every control', async () => {
    await renderSignIn();

    expectAccessibleControls();
  });

  test('requests a code for the normalized address', async () => {
    const {api} = await renderSignIn();

    await submitEmail(' Owner@Example.com ');

    expect(api.getRequests('POST /auth/request')).toMatchObject([
      {body: {email: 'owner@example.com', language: 'en'}},
    ]);
  });

  test('blocks an incomplete address', async () => {
    const {api} = await renderSignIn();

    await submitEmail('owner@');

    expect(await screen.findByText(/like name@example/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/request')).toEqual([]);
  });

  test.each([
    [/too many codes/, createErrorReply(429, 'too_many_codes')],
    [/could not be sent/, createErrorReply(503, 'email_unavailable')],
    [/Could not connect/, NETWORK_ERROR],
  ])('keeps the address and says %s', async (message, reply) => {
    await renderSignIn({'POST /auth/request': reply});

    await submitEmail();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
  });

  test('requests the code in the chosen language', async () => {
    const {api} = await renderSignIn();
    await fillField('E-mail', 'owner@example.com');
    await pressButton('Language, English');
    await chooseOption(/हिन्दी|हिंदी/);

    await pressButton('कोड भेजें');

    expect(api.getRequests('POST /auth/request')[0].body.language).toBe('hi');
  });
});

describe('the code step', () => {
  test('labels every control', async () => {
    await renderCodeStep();

    expectAccessibleControls();
  });

  test('signs in when the sixth digit arrives', async () => {
    const {api} = await renderCodeStep();
    await fillField(CODE_LABEL, '४८२१९');

    await fillField(CODE_LABEL, '48219३');

    await waitForRoute('Home');
    expect(api.getRequests('POST /auth/verify')).toMatchObject([
      {body: {email: 'owner@example.com', code: '482193'}},
    ]);
  });

  test('ignores input while it verifies', async () => {
    const {reply} = createDeferredReply();
    const {api} = await renderCodeStep({'POST /auth/verify': reply});
    await fillField(CODE_LABEL, '482193');

    await fillField(CODE_LABEL, '111111');

    expect(await screen.findByText('Checking the code')).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('482193');
    expect(api.getRequests('POST /auth/verify')).toHaveLength(1);
  });

  test('clears a wrong code', async () => {
    await renderCodeStep({
      'POST /auth/verify': createErrorReply(400, 'invalid_code'),
    });

    await fillField(CODE_LABEL, '111111');

    expect(await screen.findByText(/code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  test('offers a new code at once after too many tries', async () => {
    const {api} = await renderCodeStep({
      'POST /auth/verify': createErrorReply(429, 'too_many_attempts'),
    });
    await fillField(CODE_LABEL, '111111');

    await pressButton('Resend code');

    expect(await screen.findByText(/New code sent/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/request')).toHaveLength(2);
  });

  test('retries the same code after a timeout', async () => {
    const {api} = await renderCodeStep();
    api.once('POST /auth/verify', TIMEOUT);
    await fillField(CODE_LABEL, '482193');

    await pressButton('Retry');

    await waitForRoute('Home');
  });

  test('does not spend the code twice after a keychain failure', async () => {
    const {api, platform} = await renderCodeStep();
    platform.secureStorage.setItem.mockRejectedValueOnce(new Error('Locked'));
    await fillField(CODE_LABEL, '482193');

    await pressButton('Retry');

    await waitForRoute('Home');
    expect(api.getRequests('POST /auth/verify')).toHaveLength(1);
  });

  test('counts time in the background towards the resend delay', async () => {
    await renderCodeStep();
    await screen.findByText(/^Resend in 0:\d\d$/);

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

    expect(await screen.findByText('Resend code')).toBeOnTheScreen();
  });

  test('returns to the typed address', async () => {
    await renderCodeStep();

    await pressButton('Change e-mail');

    expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
  });

  test("returns to the e-mail step on Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCodeStep();

    await act(async () => addListener.mock.lastCall![1]());

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });
});

describe('the server address', () => {
  async function submitAddress(address: string, healthReply: unknown) {
    const platform = createFakePlatform();
    Object.assign(platform.appInfo, {defaultServerUrl: '', allowsHttp: false});
    const routes = {'GET /health': healthReply, 'POST /auth/request': null};
    const app = await renderApp({isSignedIn: false, platform, routes});
    await pressButton('Enter server address');
    await fillField('Server address', address);
    await pressButton('Check and save');
    return app;
  }

  test('is asked for when the build has none, and then receives requests', async () => {
    const {api} = await submitAddress('Cash.Example.com/', {status: 'ok'});

    await submitEmail();

    expect(api.getRequests('POST /auth/request')).toMatchObject([
      {origin: 'https://cash.example.com'},
    ]);
  });

  test.each([
    ['our office', {status: 'ok'}, /Enter an address like/],
    ['http://cash.example.com', {status: 'ok'}, /must start with https/],
    ['cash.example.com', NETWORK_ERROR, /No Rokad server answered/],
    ['shop.example.com', {title: 'Shop'}, /No Rokad server answered/],
  ])('%s is refused', async (address, reply, message) => {
    await submitAddress(address, reply);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expectAccessibleControls();
  });

  test('can be reset to the default', async () => {
    const {api, platform} = await renderSignIn({'GET /health': {status: 'ok'}});
    await pressButton('Server address');
    await fillField('Server address', 'cash.example.com');
    await pressButton('Check and save');
    await waitForRoute('SignIn');
    await pressButton('Server address');

    await pressButton('Use the default server');
    await submitEmail();

    expect(api.getRequests('POST /auth/request')).toMatchObject([
      {origin: platform.appInfo.defaultServerUrl},
    ]);
  });
});

describe('after a restart', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  test('the code that was sent before it signs in', async () => {
    const {api, restartApp} = await renderCodeStep();
    await restartApp();

    await fillField(CODE_LABEL, '123456');

    await waitForRoute('Home');
    expect(api.getRequests('POST /auth/request')).toHaveLength(1);
  });

  test('an expired code is not asked for', async () => {
    const {restartApp} = await renderCodeStep();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * 60 * 1000);

    await restartApp();

    expect(screen.getByRole('button', {name: 'Send code'})).toBeOnTheScreen();
  });

  test('no address remains from a completed sign-in', async () => {
    const {platform} = await renderCodeStep();

    await fillField(CODE_LABEL, '123456');
    await waitForRoute('Home');

    expect(platform.keyValueStorage.items.has('pendingSignIn')).toBe(false);
  });
});
