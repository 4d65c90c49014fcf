import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {addDays, getToday} from '../../../src/utils';
import {buildExpenseEntry, buildSite} from '../../factories';
import {
  expectAccessibleControls,
  getCurrentRoute,
  navigateTo,
} from '../../support';
import {
  pressButton,
  pressDialogButton,
  waitForRoute,
} from '../../support/interactions';
import {
  addExpense,
  enterAmount,
  fillExpenseForm,
  renderHome,
  takePhoto,
  triggerSwipeAction,
} from './support';

async function renderForm(homeData?: Parameters<typeof renderHome>[0]) {
  const app = await renderHome(homeData);
  await pressButton('Add expense');
  await screen.findByLabelText('Amount');
  return app;
}

test('gives every control a role and a label', async () => {
  await renderForm({dashboard: {sites: [buildSite()]}});
  await takePhoto();

  expectAccessibleControls();
});

test('focuses the amount', async () => {
  await renderForm();

  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
});

test('submits the fields with the resized photo', async () => {
  const {api, platform, server} = await renderHome();

  await addExpense('1,200');

  await waitFor(() => expect(server.getSubmitted()).toHaveLength(1));
  expect(api.getRequests('POST /expenses')[0].body).toMatchObject({
    amount: '1200.00',
    category: 'food',
    date: getToday(),
    site_id: null,
  });
  expect(platform.files.copyToDocuments).toHaveBeenCalledWith(
    'file:///tmp/1-resized.jpg',
    expect.any(String),
  );
});

test('starts on the date that the caller passes', async () => {
  await renderHome();

  await navigateTo('ExpenseForm', {
    mode: 'create',
    date: addDays(getToday(), -1),
  });

  expect(
    screen.getByRole('button', {name: 'Date, Yesterday'}),
  ).toBeOnTheScreen();
});

test('preselects the last category and site', async () => {
  await renderHome({dashboard: {sites: [buildSite({name: 'Baner flat'})]}});
  await fillExpenseForm('60');
  await pressButton('Site, No site');
  await userEvent.press(await screen.findByRole('radio', {name: 'Baner flat'}));
  await pressButton(/^Submit/);
  await waitForRoute('Home');

  await pressButton('Add expense');

  expect(await screen.findByRole('radio', {name: 'Food'})).toBeChecked();
  expect(
    screen.getByRole('button', {name: 'Site, Baner flat'}),
  ).toBeOnTheScreen();
});

test('hides the site until the business has one', async () => {
  await renderForm();

  expect(screen.queryByText('Site')).not.toBeOnTheScreen();
});

test('shows what the amount leaves', async () => {
  await renderForm();

  await enterAmount('1200');

  expect(await screen.findByText('Leaves ₹1,800 with you')).toBeOnTheScreen();
});

test.each(['Enter an amount', 'Add a bill photo', 'Choose a category'])(
  'blocks an empty form with "%s"',
  async message => {
    await renderForm();

    await pressButton('Submit');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('counts waiting drafts in the negative-balance warning', async () => {
  const {setConnected} = await renderHome();
  await setConnected(false);
  await addExpense('2000');
  await fillExpenseForm('1500');

  await pressButton(/^Submit/);

  expect(
    await screen.findByText(/and the business will owe you ₹500/),
  ).toBeOnTheScreen();
});

test('saves nothing when the negative-balance warning is declined', async () => {
  const {platform} = await renderHome();
  await fillExpenseForm('3000.01');

  await pressButton(/^Submit/);
  await pressDialogButton('Keep editing');

  expect(getCurrentRoute()?.name).toBe('ExpenseForm');
  expect(platform.files.documents.size).toBe(0);
});

test('keeps the form when the phone cannot store the draft', async () => {
  const {platform} = await renderHome();
  await fillExpenseForm('60');
  platform.keyValueStorage.setItem.mockRejectedValue(new Error('ENOSPC'));

  await pressButton(/^Submit/);

  expect(
    await screen.findByText(/Could not save on this phone/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60');
});

test('repeats a listed expense offline, for today and without photos', async () => {
  const date = addDays(getToday(), -1);
  const {setConnected} = await renderHome({
    entries: [buildExpenseEntry({amount: '80.00', category: 'travel', date})],
  });
  await screen.findByTestId('expense-row');
  await setConnected(false);

  await triggerSwipeAction('expense-row', 'Repeat');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('80');
  expect(screen.getByRole('radio', {name: 'Travel'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'Date, Today'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /View photo/})).toBeNull();
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const pressBackButton = () =>
      act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    test('closes an untouched form', async () => {
      await renderForm();

      await pressBackButton();

      await waitForRoute('Home');
    });

    test.each([
      ['an amount', () => enterAmount('60')],
      ['a photo', () => takePhoto()],
    ])('asks before discarding %s', async (_name, changeForm) => {
      await renderForm();
      await changeForm();

      await pressBackButton();

      expect(
        await screen.findByText('Discard your changes?'),
      ).toBeOnTheScreen();
    });
  });
}

describe('photos', () => {
  test('takes at most three', async () => {
    const {platform} = await renderForm();
    platform.photoPicker.pickFromGallery.mockResolvedValue(
      [1, 2, 3, 4].map(index => ({
        uri: `file:///tmp/${index}.jpg`,
        width: 9,
        height: 9,
      })),
    );

    await pressButton('Gallery');

    await screen.findByRole('button', {name: 'View photo 3'});
    expect(screen.getAllByRole('button', {name: /View photo/})).toHaveLength(3);
    expect(screen.queryByRole('button', {name: 'Camera'})).toBeNull();
  });

  test('previews the one that remains after a removal', async () => {
    await renderForm();
    await takePhoto(1);
    await takePhoto(2);

    await pressButton('Remove photo 1');
    await pressButton('View photo 1');

    expect(getCurrentRoute()).toMatchObject({
      name: 'PhotoViewer',
      params: {photos: [{uri: 'file:///tmp/2-resized.jpg'}]},
    });
  });

  test('disables Submit while one is being resized', async () => {
    const {platform} = await renderForm();
    platform.photoResizer.resizePhoto.mockReturnValue(new Promise(() => {}));

    await pressButton('Camera');

    await waitFor(() =>
      expect(screen.getByRole('button', {name: 'Submit'})).toBeDisabled(),
    );
  });

  test('keeps the form and asks for another when the resizer throws', async () => {
    const {platform} = await renderForm();
    platform.photoResizer.resizePhoto.mockRejectedValue(
      new Error('Decode failed'),
    );
    await enterAmount('60');

    await pressButton('Camera');

    expect(await screen.findByText(/Add another photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60');
  });

  test('says so when the camera does not open', async () => {
    const {platform} = await renderForm();
    platform.photoPicker.takePhoto.mockRejectedValue(
      new Error('camera_unavailable'),
    );

    await pressButton('Camera');

    expect(
      await screen.findByText(/The camera could not open/),
    ).toBeOnTheScreen();
  });

  test('offers the gallery when camera access is denied', async () => {
    const {platform} = await renderForm();
    platform.permissions.requestCamera.mockResolvedValue(false);

    await pressButton('Camera');
    await pressButton('Choose from gallery');

    expect(
      await screen.findByRole('button', {name: 'View photo 1'}),
    ).toBeOnTheScreen();
    expect(platform.photoPicker.takePhoto).not.toHaveBeenCalled();
  });

  test('links to the system settings when camera access is denied', async () => {
    const {platform} = await renderForm();
    platform.permissions.requestCamera.mockResolvedValue(false);

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(platform.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
