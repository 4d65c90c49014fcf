import {screen, waitFor} from '@testing-library/react-native';

import {createDeferredReply, createErrorReply} from '../../fakes';
import {expectAccessibleControls, navigateTo} from '../../support';
import {pressButton, pressDialogButton} from '../../support/interactions';
import {addExpense, enterAmount, renderHome, takePhoto} from './support';

async function renderOfflineQueue() {
  const app = await renderHome();
  await app.setConnected(false);
  await addExpense('60');
  await pressButton(/Waiting to sync/);
  await screen.findByText('1 expense · ₹60');
  return app;
}

test('gives every control a role and a label', async () => {
  await renderOfflineQueue();

  expectAccessibleControls();
});

test('empties when the connection returns', async () => {
  const {setConnected} = await renderOfflineQueue();

  await setConnected(true);

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('discards a draft with its photo', async () => {
  const {platform} = await renderOfflineQueue();

  await pressButton('Discard');
  await pressDialogButton('Discard');

  await screen.findByText('Expense discarded');
  expect(platform.files.documents.size).toBe(0);
});

test('sends an edited draft once, with the new amount', async () => {
  const {setConnected, server} = await renderOfflineQueue();
  await pressButton('Edit');
  await enterAmount('75');
  await setConnected(true);

  await pressButton('Submit ₹75');

  await waitFor(() =>
    expect(server.getSubmitted()).toMatchObject([{amount: '75.00'}]),
  );
});

test('sends a failed draft on "Retry upload"', async () => {
  const {api, server} = await renderHome();
  api.once('POST /expenses', createErrorReply(403, 'business_closing'));
  await addExpense('60');
  await pressButton('View');

  await pressButton('Retry upload');

  await waitFor(() => expect(server.getSubmitted()).toHaveLength(1));
});

test('sends a refused draft after its photo is replaced', async () => {
  const {api, server} = await renderHome();
  api.once(
    'POST /expenses/{id}/photos',
    createErrorReply(415, 'unsupported_photo'),
  );
  await addExpense('60');
  await screen.findByText(/Add another photo/);

  await pressButton('Edit');
  await pressButton('Remove photo 1');
  await takePhoto();
  await pressButton('Submit ₹60');

  await waitFor(() => expect(server.getSubmitted()).toHaveLength(1));
});

test('offers no changes while a draft is being sent', async () => {
  const {api} = await renderHome();
  api.on('POST /expenses/{id}/submit', createDeferredReply().reply);
  await addExpense('60');

  await navigateTo('SyncQueue');

  expect(await screen.findByText('Sending now…')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Edit|Discard/})).toBeNull();
});
