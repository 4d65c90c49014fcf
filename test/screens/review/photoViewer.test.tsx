import {screen} from '@testing-library/react-native';

import {createId} from '../../factories';
import {createFakePlatform} from '../../fakes';
import {
  expectAccessibleControls,
  getCurrentRoute,
  renderScreen,
} from '../../support';
import {pressButton} from '../../support/interactions';

const photos = [{photoId: createId()}, {uri: 'file:///documents/draft.jpg'}];

test('shows a photo that is only on the phone', async () => {
  await renderScreen('PhotoViewer', {photos, initialIndex: 1});

  const image = await screen.findByRole('img', {name: 'Bill photo 2 of 2'});

  expect(image).toHaveProp('source', photos[1]);
  expectAccessibleControls();
});

test('the arrow moves to the next photo', async () => {
  await renderScreen('PhotoViewer', {photos, initialIndex: 0});

  await pressButton('Next photo');

  expect(
    await screen.findByRole('heading', {name: 'Bill photo 2 of 2'}),
  ).toBeOnTheScreen();
});

test('Retry loads a photo that failed', async () => {
  const platform = createFakePlatform();
  platform.photoLoader.loadPhoto.mockRejectedValueOnce(
    new Error('Network failure'),
  );
  await renderScreen('PhotoViewer', {photos, initialIndex: 0}, {platform});

  await pressButton('Retry');

  expect(
    await screen.findByRole('img', {name: 'Bill photo 1 of 2'}),
  ).toBeOnTheScreen();
});

test('Close returns to the previous screen', async () => {
  await renderScreen('PhotoViewer', {photos, initialIndex: 0});

  await pressButton('Close');

  expect(getCurrentRoute()?.name).toBe('Home');
});
