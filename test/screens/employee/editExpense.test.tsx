import {screen} from '@testing-library/react-native';

import type {ExpenseDetailResponse} from '../../../src/api';
import {
  buildExpenseDetail,
  buildExpenseWrite,
  buildPhoto,
  createId,
} from '../../factories';
import {createErrorReply, TIMEOUT} from '../../fakes';
import {pressButton, waitForRoute} from '../../support/interactions';
import {enterAmount, renderDetail, takePhoto} from './support';

const UPDATE_ROUTE = 'PUT /expenses/{id}';

async function renderEditForm(
  fields: Partial<ExpenseDetailResponse> = {},
  balance = '1800.00',
) {
  const expense = buildExpenseDetail(fields);
  const app = await renderDetail(expense, {dashboard: {balance}});
  app.api
    .on(UPDATE_ROUTE, buildExpenseWrite())
    .on('POST /expenses/{id}/photos', buildPhoto());
  await pressButton('Edit');
  await screen.findByLabelText('Amount');

  /** Makes the next update fail, as it does after someone else's change. */
  function changeOnServer(changes: Partial<ExpenseDetailResponse>) {
    app.api.once(UPDATE_ROUTE, () => {
      app.api.on('GET /expenses/{id}', {...expense, ...changes, version: 2});
      return createErrorReply(409, 'version_conflict');
    });
  }
  return {...app, expense, changeOnServer};
}

test('saves the changes with the kept and the new photo', async () => {
  const {api, expense} = await renderEditForm({version: 3});
  await enterAmount('1030');
  await takePhoto(2);

  await pressButton('Save changes');

  await waitForRoute('ExpenseDetail');
  const [upload] = api.getRequests('POST /expenses/{id}/photos');
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
    amount: '1030.00',
    version: 3,
    photo_ids: [expense.photos[0].id, upload.body.get('id')],
  });
});

test.each([
  ['pending', 'Leaves ₹1,800 with you'],
  ['rejected', 'Leaves ₹600 with you'],
] as const)(
  'counts a %s expense once in what is left',
  async (status, expected) => {
    await renderEditForm({status});

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('does not warn of a negative balance that the edit does not lower', async () => {
  await renderEditForm({}, '-750.00');

  await pressButton('Save changes');

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
});

test('resubmits a rejected expense', async () => {
  await renderEditForm({status: 'rejected', reject_reason: 'Wrong amount'});

  await pressButton('Resubmit');

  expect(await screen.findByText('Sent for review again')).toBeOnTheScreen();
});

test('keeps a site that the admin has closed', async () => {
  await renderEditForm({site_id: createId(), site_name: 'Old depot'});

  expect(
    screen.getByRole('button', {name: 'Site, Old depot'}),
  ).toBeOnTheScreen();
});

test('waits for a connection and keeps what was typed', async () => {
  const {setConnected} = await renderEditForm();
  await enterAmount('1030');

  await setConnected(false);

  expect(screen.getByText(/Connect to save your changes/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1030');
});

test('keeps what was typed when the save times out', async () => {
  const {api} = await renderEditForm();
  api.on(UPDATE_ROUTE, TIMEOUT);
  await enterAmount('1030');

  await pressButton('Save changes');

  expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1030');
});

test('removes a refused photo and asks for another', async () => {
  const {api} = await renderEditForm();
  api.on(
    'POST /expenses/{id}/photos',
    createErrorReply(415, 'unsupported_photo'),
  );
  await takePhoto(2);

  await pressButton('Save changes');

  expect(await screen.findByText(/Add another photo/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /View photo/})).toHaveLength(1);
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);
});

test('shows what changed after a version conflict', async () => {
  const {changeOnServer} = await renderEditForm();
  changeOnServer({status: 'rejected', reject_reason: 'Bill is not clear'});
  await enterAmount('1030');

  await pressButton('Save changes');

  expect(await screen.findByText(/Pending → Rejected/)).toBeOnTheScreen();
  expect(screen.getByText('Rejected: Bill is not clear')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1030');
});

test('sends the current version after it has shown a conflict', async () => {
  const {api, changeOnServer} = await renderEditForm();
  changeOnServer({note: 'Wire'});
  await pressButton('Save changes');
  await screen.findByText(/Someone just changed this expense/);

  await pressButton('Save changes');

  await waitForRoute('ExpenseDetail');
  expect(api.getRequests(UPDATE_ROUTE).map(({body}) => body.version)).toEqual([
    1, 2,
  ]);
});

test('locks the form when the expense was approved meanwhile', async () => {
  const {changeOnServer} = await renderEditForm();
  changeOnServer({status: 'approved'});

  await pressButton('Save changes');

  expect(await screen.findByText(/This expense is approved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
});
