import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {
  buildAccount,
  buildAdminMembership,
  buildOrganization,
  buildPage,
  buildSite,
} from '../../factories';
import {NETWORK_ERROR} from '../../fakes';
import {
  expectAccessibleControls,
  goBack,
  renderScreen,
  type RenderOptions,
} from '../../support';
import {
  chooseOption,
  fillField,
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';

function renderSettings(options?: RenderOptions) {
  return renderScreen('Tabs', {screen: 'Settings'}, options);
}

describe('Settings', () => {
  test.each(['admin', 'employee'] as const)(
    'labels every control for an %s',
    async role => {
      await renderSettings({role});

      expectAccessibleControls();
    },
  );

  test.each([
    ['1 day left', {trial_days_remaining: 1}],
    ['Your free trial has ended', {plan_status: 'expired'}],
    [
      'Paid until 5 Mar 2030',
      {plan_status: 'active', subscription_expires_at: '2030-03-05T06:00:00Z'},
    ],
  ] as const)('shows the plan as "%s"', async (text, organization) => {
    await renderSettings({role: 'employee', organization});

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('offers an employee no business control', async () => {
    await renderSettings({role: 'employee'});

    expect(screen.queryByText(/^(Subscribe|Sites|Admins)$/)).toBeNull();
  });

  test.each([
    ['admin', 'Admins', 'Admins'],
    ['admin', 'Subscribe', 'Subscribe'],
    ['employee', 'Statement', 'Statement'],
    ['employee', 'Waiting to sync, None', 'SyncQueue'],
  ] as const)('takes an %s from %s to %s', async (role, label, routeName) => {
    await renderSettings({role});

    await pressButton(label);

    await waitForRoute(routeName);
  });

  test('counts only the sites in use', async () => {
    const sites = [buildSite(), buildSite({active: false})];

    await renderSettings({routes: {'GET /sites': buildPage(sites)}});

    expect(await screen.findByLabelText('Sites, 1')).toBeOnTheScreen();
  });

  test('changes the language at once', async () => {
    await renderSettings();
    await pressButton('Language, English');

    await chooseOption(/हिन्दी|हिंदी/);

    expect(await screen.findByText('यह फ़ोन')).toBeOnTheScreen();
  });

  test('changes the appearance', async () => {
    await renderSettings();
    await pressButton('Appearance, System');

    await chooseOption('Dark');

    expect(screen.getByLabelText('Appearance, Dark')).toBeOnTheScreen();
  });

  test('turns e-mail alerts off', async () => {
    const membership = buildAdminMembership({email_alerts: false});
    const {api} = await renderSettings({
      routes: {'PATCH /membership': membership},
    });
    api.on('GET /me', buildAccount({memberships: [membership]}));

    await userEvent.press(screen.getByRole('switch', {name: 'E-mail alerts'}));

    await waitFor(() =>
      expect(api.getRequests('PATCH /membership')).toMatchObject([
        {body: {email_alerts: false}},
      ]),
    );
  });

  test('turns e-mail alerts back on when the change fails', async () => {
    await renderSettings({routes: {'PATCH /membership': NETWORK_ERROR}});

    await userEvent.press(screen.getByRole('switch', {name: 'E-mail alerts'}));

    expect(await screen.findByText(/Could not connect/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', {name: 'E-mail alerts'})).toBeChecked();
  });

  test('signs out after a confirmation', async () => {
    await renderSettings();
    await pressButton('Sign out');

    await pressDialogButton('Sign out');

    await waitForRoute('SignIn');
  });

  test('has an offline sign-out revoked at the next launch', async () => {
    const {api, restartApp} = await renderSettings();
    api.once('POST /auth/logout', NETWORK_ERROR);
    await pressButton('Sign out');
    await pressDialogButton('Sign out');
    await waitFor(() =>
      expect(api.getRequests('POST /auth/logout')).toHaveLength(1),
    );

    await restartApp();

    await waitFor(() =>
      expect(api.getRequests('POST /auth/logout')).toHaveLength(2),
    );
  });
});

describe('the profile', () => {
  test('saves the trimmed name', async () => {
    const {api} = await renderScreen('Profile', undefined, {
      routes: {'PATCH /membership': buildAdminMembership()},
    });
    await fillField('Your name', ' Anil K Sharma ');

    await pressButton('Save');

    expect(await screen.findByText('Name saved')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /membership')[0].body).toEqual({
      name: 'Anil K Sharma',
    });
  });

  test('asks before discarding a changed name', async () => {
    await renderScreen('Profile');
    await fillField('Your name', 'Anil K');

    await goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the business settings', () => {
  test('send only the changed field, and accept a threshold of 0', async () => {
    const {api} = await renderScreen('BusinessSettings', undefined, {
      routes: {'PATCH /organization': buildOrganization()},
    });
    await fillField('Low-balance alert', '0');

    await pressButton('Save');

    expect(await screen.findByText('Business saved')).toBeOnTheScreen();
    expect(api.getRequests('PATCH /organization')[0].body).toEqual({
      default_threshold: '0.00',
    });
  });

  test('keep the input after a failed save', async () => {
    await renderScreen('BusinessSettings', undefined, {
      routes: {'PATCH /organization': NETWORK_ERROR},
    });
    await fillField('Business name', 'Sharma & Sons');

    await pressButton('Save');

    expect(await screen.findByText(/Could not connect/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sharma & Sons')).toBeOnTheScreen();
  });
});
