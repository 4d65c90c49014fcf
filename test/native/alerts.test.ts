import notifee, {
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import {Platform} from 'react-native';

import {createPushGateway} from '../../src/platform/native/pushGateway';
import {createSystemAlerts} from '../../src/platform/native/systemAlerts';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const ref = {
  organizationId: 'organization',
  notificationId: 'notification',
  notificationType: 'expense_submitted',
  refId: 'expense',
};
const notification = {data: ref};

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  } as NotificationSettings);
}

beforeEach(() => {
  jest.clearAllMocks();
  setAuthorization(AuthorizationStatus.AUTHORIZED);
  library.getInitialNotification.mockResolvedValue(null);
});

describe('push gateway', () => {
  const postDevice = jest.fn();
  const gateway = createPushGateway({
    postDevice,
    getChannelName: () => 'सूचनाएँ',
  });
  const getDisplayed = () => library.displayNotification.mock.calls[0][0];

  test('registers the device with the server', async () => {
    await gateway.registerDevice('token', 'android');

    expect(postDevice).toHaveBeenCalledWith('token', 'android');
  });

  test('shows a tappable alert that carries its reference', async () => {
    await gateway.send('member', 'New expense', '₹1,200', ref);

    expect(getDisplayed()).toMatchObject({
      id: 'notification',
      title: 'New expense',
      body: '₹1,200',
      data: ref,
      android: {smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    });
  });

  test.each(['₹1,200', ''])(
    "an alert with body %j passes Notifee's validation",
    async body => {
      await gateway.send('member', 'New expense', body, ref);

      expect(() => validateNotification(getDisplayed())).not.toThrow();
    },
  );

  test("names the channel in the user's language", async () => {
    await gateway.send('member', 'New expense', '₹1,200', ref);

    expect(library.createChannel.mock.lastCall?.[0].name).toBe('सूचनाएँ');
  });

  test("keeps markup in a user's text as text", async () => {
    await gateway.send('member', 'Rejected', '<b>A & B', ref);

    expect(getDisplayed().body).toBe(
      Platform.select({android: '&lt;b&gt;A &amp; B', ios: '<b>A & B'}),
    );
  });

  test.each([AuthorizationStatus.DENIED, AuthorizationStatus.NOT_DETERMINED])(
    'shows nothing with authorization status %d',
    async status => {
      setAuthorization(status);

      await gateway.send('member', 'New expense', '₹1,200', ref);

      expect(library.displayNotification).not.toHaveBeenCalled();
    },
  );
});

describe('taps', () => {
  const listener = jest.fn();
  const press = {type: EventType.PRESS, detail: {notification}};
  const emitForegroundEvent = event =>
    library.onForegroundEvent.mock.lastCall?.[0](event);
  const emitBackgroundEvent = event =>
    library.onBackgroundEvent.mock.lastCall?.[0](event);

  async function launchFromAlert(alerts) {
    library.getInitialNotification.mockResolvedValue({
      notification,
      pressAction: {id: 'default'},
    });
    alerts.subscribeToTaps(listener);
    await library.getInitialNotification.mock.results[0].value;
  }

  test.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('a %s tap reaches the listener', async (_state, emitEvent) => {
    createSystemAlerts().subscribeToTaps(listener);

    await emitEvent(press);

    expect(listener.mock.calls).toEqual([[ref]]);
  });

  test('a tap waits for the first listener', async () => {
    const alerts = createSystemAlerts();
    await emitBackgroundEvent(press);

    alerts.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[ref]]);
  });

  test('the tap that launched the app reaches the listener', async () => {
    await launchFromAlert(createSystemAlerts());

    expect(listener.mock.calls).toEqual([[ref]]);
  });

  test('a launch reported twice is delivered once', async () => {
    const alerts = createSystemAlerts();
    await emitBackgroundEvent(press);

    await launchFromAlert(alerts);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a dismissal', {...press, type: EventType.DISMISSED}],
    ['an alert without a reference', {...press, detail: {notification: {}}}],
  ])('%s is ignored', async (_name, event) => {
    createSystemAlerts().subscribeToTaps(listener);

    await emitForegroundEvent(event);

    expect(listener).not.toHaveBeenCalled();
  });

  test('an unsubscribed listener gets no tap', async () => {
    createSystemAlerts().subscribeToTaps(listener)();

    await emitForegroundEvent(press);

    expect(listener).not.toHaveBeenCalled();
  });

  test('dismissing alerts also drops undelivered taps', async () => {
    const alerts = createSystemAlerts();
    await emitBackgroundEvent(press);

    await alerts.dismissAll();
    alerts.subscribeToTaps(listener);

    expect(library.cancelAllNotifications).toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });
});
