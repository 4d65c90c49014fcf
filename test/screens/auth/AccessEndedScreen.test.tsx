import {screen} from '@testing-library/react-native';

import type {MembershipResponse} from '../../../src/api';
import {
  buildAccount,
  buildDeletionRequest,
  buildEmployeeMembership,
  buildOrganization,
} from '../../factories';
import {expectAccessibleControls, renderApp} from '../../support';
import {pressButton, waitForRoute} from '../../support/interactions';

function renderInactive(fields: Partial<MembershipResponse> = {}) {
  const membership = buildEmployeeMembership({active: false, ...fields});
  return renderApp({account: buildAccount({memberships: [membership]})});
}

test.each([
  [/An admin of Sharma Electricals deactivated your account/, {}],
  [
    /deleted by 1 Jul 2026/,
    {deletion_request: buildDeletionRequest({due_at: '2026-06-30T19:00:00Z'})},
  ],
  [/is closing it/, {organization: buildOrganization({is_closing: true})}],
])('the reason reads %s', async (message, fields) => {
  await renderInactive(fields);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expectAccessibleControls();
});

test('a reactivated member gets back to Home', async () => {
  const {api} = await renderInactive();
  api.on('GET /me', buildAccount({memberships: [buildEmployeeMembership()]}));

  await pressButton('Check again');

  await waitForRoute('Home');
});

test('a deactivated member can ask for deletion', async () => {
  await renderInactive();

  await pressButton('Request data deletion');

  expect(await screen.findByText('What is deleted')).toBeOnTheScreen();
});
