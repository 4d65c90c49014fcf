import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {
  buildExpenseDetail,
  buildNotification,
  buildPage,
} from '../../factories';
import {createErrorReply, createFakePlatform, NETWORK_ERROR} from '../../fakes';
import {
  expectAccessibleControls,
  getCurrentRoute,
  renderScreen,
  type RenderOptions,
} from '../../support';

const unread = buildNotification();
const read = buildNotification({
  type: 'low_balance',
  amount: '450.00',
  read: true,
});

const renderNotifications = ({routes, ...options}: RenderOptions = {}) =>
  renderScreen('Notifications', undefined, {
    ...options,
    routes: {'GET /notifications': buildPage([unread, read]), ...routes},
  });

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', {name});

test('a row states who, what, how much and when', async () => {
  await renderNotifications();

  expect(await findButton(/New expense/)).toHaveAccessibleName(
    /Ramesh Kumar spent ₹1,200 on Materials · \d+:\d\d [ap]m$/,
  );
  expectAccessibleControls();
});

test('only unread rows are marked', async () => {
  await renderNotifications();

  expect(await findButton(/^Unread · New expense/)).toBeOnTheScreen();
  expect(await findButton(/^Low balance/)).toBeOnTheScreen();
});

test('a tap opens the record and marks that notification read', async () => {
  const {api} = await renderNotifications({
    routes: {'GET /expenses/{id}': buildExpenseDetail({id: unread.ref_id})},
  });

  await userEvent.press(await findButton(/New expense/));

  expect(getCurrentRoute()?.params).toEqual({expenseId: unread.ref_id});
  expect(api.getRequests('POST /notifications/read')[0].body).toEqual({
    ids: [unread.id],
  });
});

test('"Mark all read" clears every marker', async () => {
  const {api} = await renderNotifications();
  const button = await findButton('Mark all read');
  api.on('GET /notifications', buildPage([{...unread, read: true}, read]));

  await userEvent.press(button);

  await waitFor(() => expect(screen.queryByLabelText(/^Unread/)).toBeNull());
  expect(api.getRequests('POST /notifications/read')[0].body).toEqual({});
});

test('a failed "Mark all read" states the cause', async () => {
  await renderNotifications({
    routes: {'POST /notifications/read': NETWORK_ERROR},
  });

  await userEvent.press(await findButton('Mark all read'));

  expect(await screen.findByText(/Could not connect/)).toBeOnTheScreen();
});

test('denied notifications link to system settings, and the list still works', async () => {
  const platform = createFakePlatform();
  platform.permissions.checkNotifications.mockResolvedValue(false);
  await renderNotifications({platform});

  await userEvent.press(await findButton('Open settings'));

  expect(platform.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(await findButton(/New expense/)).toBeOnTheScreen();
});

test('an empty list says what will appear', async () => {
  await renderNotifications({
    role: 'employee',
    routes: {'GET /notifications': buildPage()},
  });

  expect(await screen.findByText(/Cash given to you/)).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  await renderNotifications({
    routes: {'GET /notifications': createErrorReply(500, 'internal_error')},
  });

  expect(await findButton('Retry')).toBeOnTheScreen();
});
