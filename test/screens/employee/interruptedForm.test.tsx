import {screen, waitFor} from '@testing-library/react-native';

import {buildExpenseDetail} from '../../factories';
import {getCurrentRoute, goBack, openTab} from '../../support';
import {changeAppState} from '../../support/appState';
import {
  fillField,
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';
import {
  enterAmount,
  fillExpenseForm,
  renderDetail,
  renderHome,
} from './support';

const STORAGE_KEY = 'interruptedForm';

async function restartWithFilledForm() {
  const app = await renderHome();
  await fillExpenseForm('1,200');
  await fillField('Note (optional)', 'Cement');
  await changeAppState('background');
  await app.restartApp();
  await screen.findByDisplayValue('Cement');
  return app;
}

test('a form whose app ended in the background opens again and can be submitted', async () => {
  const {api, server} = await restartWithFilledForm();

  await pressButton('Submit ₹1,200');

  await waitFor(() => expect(server.getSubmitted()).toHaveLength(1));
  expect(api.getRequests('POST /expenses')[0].body).toMatchObject({
    amount: '1200.00',
    category: 'food',
    note: 'Cement',
  });
  expect(api.getRequests('POST /expenses/{id}/photos')).toHaveLength(1);
});

test('a restored form asks before it is discarded', async () => {
  await restartWithFilledForm();

  await goBack();

  expect(await screen.findByTestId('confirm-dialog')).toBeOnTheScreen();
});

test('a form is restored only once', async () => {
  const {restartApp} = await restartWithFilledForm();
  await pressButton(/^Submit/);
  await waitForRoute('Home');

  await restartApp();
  await screen.findByText('Cash with you');

  expect(getCurrentRoute()?.name).toBe('Home');
});

test('an edit of a submitted expense is restored as an edit', async () => {
  const expense = buildExpenseDetail();
  const {restartApp} = await renderDetail(expense);
  await pressButton('Edit');
  await enterAmount('950');
  await changeAppState('background');

  await restartApp();

  expect(await screen.findByDisplayValue('950')).toBeOnTheScreen();
  expect(getCurrentRoute()?.params).toMatchObject({
    mode: 'edit',
    expenseId: expense.id,
  });
});

test('a return to the foreground removes the stored input', async () => {
  const {platform} = await renderHome();
  await fillExpenseForm('1,200');
  await changeAppState('background');

  await changeAppState('active');

  expect(platform.keyValueStorage.items.has(STORAGE_KEY)).toBe(false);
});

test('input that is being saved is not stored a second time', async () => {
  const {platform} = await renderHome();
  await fillExpenseForm('1,200');
  platform.files.copyToDocuments.mockReturnValueOnce(new Promise(() => {}));
  await pressButton(/^Submit/);

  await changeAppState('background');

  expect(platform.keyValueStorage.items.has(STORAGE_KEY)).toBe(false);
});

test('sign-out removes the stored input', async () => {
  const {platform} = await renderHome();
  await openTab('Settings');
  await platform.keyValueStorage.setItem(STORAGE_KEY, '{}');

  await pressButton('Sign out');
  await pressDialogButton('Sign out');

  await waitFor(() =>
    expect(platform.keyValueStorage.items.has(STORAGE_KEY)).toBe(false),
  );
});
