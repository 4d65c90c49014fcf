import {screen} from '@testing-library/react-native';
import {Modal} from 'react-native';

import {goBack, navigateTo, renderScreen} from '../support';
import {fillField, pressButton} from '../support/interactions';

async function openFilledSheet() {
  await renderScreen('Sites');
  await pressButton('Add site');
  await fillField('Site name', 'Tower B');
}

test('a question appears in the modal of the open sheet', async () => {
  await openFilledSheet();
  const sheetModal = screen.UNSAFE_getByType(Modal);

  await pressButton('Close');
  await screen.findByTestId('confirm-dialog');

  const modals = screen.UNSAFE_getAllByType(Modal);
  expect(modals.map(modal => modal === sheetModal)).toEqual([true]);
});

test('a sheet does not cover a screen that opens after it', async () => {
  await openFilledSheet();

  await navigateTo('Notifications');

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('a sheet returns with its input when that screen closes', async () => {
  await openFilledSheet();
  await navigateTo('Notifications');

  await goBack();

  expect(await screen.findByDisplayValue('Tower B')).toBeOnTheScreen();
});
