import {screen} from '@testing-library/react-native';

import {
  buildAccount,
  buildAdminMembership,
  buildEmployeeMembership,
  buildOrganization,
} from '../../factories';
import {TIMEOUT, type FakeApi} from '../../fakes';
import {expectAccessibleControls, renderApp, renderScreen} from '../../support';
import {fillField, pressButton, waitForRoute} from '../../support/interactions';

function renderWithoutBusiness() {
  return renderApp({account: buildAccount({memberships: []})});
}

function acceptNewBusiness(api: FakeApi, otherMemberships = []) {
  api.on('POST /organizations', ({body: {id, name}}) => {
    const organization = buildOrganization({id, name});
    const membership = buildAdminMembership({organization});
    api.on(
      'GET /me',
      buildAccount({memberships: [...otherMemberships, membership]}),
    );
    return organization;
  });
}

async function submitForm(businessName = 'Patil Events') {
  await fillField('Business name', businessName);
  await fillField('Your name (optional)', 'Sunil Patil');
  await pressButton('Create business');
}

test('every control has a role and a label', async () => {
  await renderWithoutBusiness();

  expectAccessibleControls();
});

test('a new business has a threshold of 500 and opens Home', async () => {
  const {api} = await renderWithoutBusiness();
  acceptNewBusiness(api);

  await submitForm();

  await waitForRoute('Home');
  expect(api.getRequests('POST /organizations')[0].body).toMatchObject({
    name: 'Patil Events',
    admin_name: 'Sunil Patil',
    default_threshold: '500.00',
  });
});

test("the admin's own name is optional", async () => {
  const {api} = await renderWithoutBusiness();
  acceptNewBusiness(api);
  await fillField('Business name', 'Patil Events');

  await pressButton('Create business');

  await waitForRoute('Home');
  expect(api.getRequests('POST /organizations')[0].body.admin_name).toBeNull();
});

test('a name of one character is blocked', async () => {
  await renderWithoutBusiness();

  await submitForm('P');

  expect(await screen.findByText(/at least 2 characters/)).toBeOnTheScreen();
});

test('a retry after a timeout sends the same id', async () => {
  const {api} = await renderWithoutBusiness();
  acceptNewBusiness(api);
  api.once('POST /organizations', TIMEOUT);
  await submitForm();
  await screen.findByText(/taking too long/);

  await pressButton('Create business');

  const [first, second] = api.getRequests('POST /organizations');
  expect(second.body).toEqual(first.body);
});

test("an employee's new business becomes the selected one", async () => {
  const {api} = await renderScreen('CreateBusiness', undefined, {
    role: 'employee',
  });
  acceptNewBusiness(api, [buildEmployeeMembership()]);

  await submitForm();

  expect(
    await screen.findByLabelText('Patil Events, switch business'),
  ).toBeOnTheScreen();
});

test('checking for an invite says when there is none', async () => {
  await renderWithoutBusiness();

  await pressButton('Check again');

  expect(await screen.findByText(/No invite for this/)).toBeOnTheScreen();
});

test('checking for an invite opens Home once there is one', async () => {
  const {api} = await renderWithoutBusiness();
  api.on('GET /me', buildAccount({memberships: [buildEmployeeMembership()]}));

  await pressButton('Check again');

  await waitForRoute('Home');
});
