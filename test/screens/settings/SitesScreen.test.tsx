import {screen} from '@testing-library/react-native';

import {buildPage, buildSite} from '../../factories';
import {createErrorReply, NETWORK_ERROR} from '../../fakes';
import {expectAccessibleControls, renderScreen} from '../../support';
import {
  fillField,
  pressButton,
  pressDialogButton,
} from '../../support/interactions';

const SITE = buildSite({name: 'Green Park'});
const ARCHIVED_SITE = buildSite({name: 'Old godown', active: false});

function renderSites(routes = {}) {
  return renderScreen('Sites', undefined, {
    routes: {
      'GET /sites': buildPage([SITE, ARCHIVED_SITE]),
      'POST /sites': SITE,
      'PATCH /sites/{id}': SITE,
      ...routes,
    },
  });
}

async function addSite(name: string) {
  await pressButton('Add site');
  await fillField('Site name', name);
  await pressButton('Save');
}

test('archived sites have their own section', async () => {
  await renderSites();

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
  expectAccessibleControls();
});

test('the first site is added from the empty state', async () => {
  const {api} = await renderSites({'GET /sites': buildPage()});
  await screen.findByText('No sites yet');
  api.on('GET /sites', buildPage([SITE]));

  await addSite(' Green Park ');

  expect(await screen.findByText('Green Park')).toBeOnTheScreen();
  expect(api.getRequests('POST /sites')[0].body.name).toBe('Green Park');
});

test.each([
  [/already exists/, createErrorReply(409, 'site_name_taken')],
  [/Could not connect/, NETWORK_ERROR],
])('the sheet keeps the name and says %s', async (message, reply) => {
  await renderSites({'POST /sites': reply});

  await addSite('Tower B');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tower B')).toBeOnTheScreen();
});

test('closing the sheet asks before it discards a typed name', async () => {
  await renderSites();
  await pressButton('Add site');
  await fillField('Site name', 'Tower B');
  await pressButton('Close');

  await pressDialogButton('Keep editing');

  expect(await screen.findByDisplayValue('Tower B')).toBeOnTheScreen();
});

test('a site is renamed', async () => {
  const {api} = await renderSites();
  await pressButton(/Green Park/);
  await fillField('Site name', 'Tower B');

  await pressButton('Save');

  expect(api.getRequests('PATCH /sites/{id}')).toMatchObject([
    {path: `/sites/${SITE.id}`, body: {name: 'Tower B'}},
  ]);
});

test.each([
  ['Archive', SITE],
  ['Restore', ARCHIVED_SITE],
])('%s reverses whether a site is active', async (label, site) => {
  const {api} = await renderSites();
  await pressButton(new RegExp(site.name));

  await pressButton(label);

  expect(api.getRequests('PATCH /sites/{id}')[0].body.active).toBe(
    !site.active,
  );
});

test('a failed list can be retried', async () => {
  const {api} = await renderSites({'GET /sites': NETWORK_ERROR});
  await screen.findByText('Could not load this');
  api.on('GET /sites', buildPage([SITE]));

  await pressButton('Retry');

  expect(await screen.findByText('Green Park')).toBeOnTheScreen();
});
