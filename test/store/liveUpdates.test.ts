import {createPushGateway} from '../../src/store/alertThunks';
import {startLiveUpdates} from '../../src/store/liveUpdates';
import {
  buildNotification,
  buildPage,
  EMPLOYEE_ID,
  ORGANIZATION_ID,
} from '../factories';
import {createErrorReply} from '../fakes';
import {launchAsEmployee, runPendingWork} from './support/launchStore';

async function connect() {
  const {platform, store} = await launchAsEmployee();
  platform.api.on('GET /notifications', buildPage([]));
  const history = {startedAtMs: Date.now(), shownIds: new Set<string>()};
  const stop = store.dispatch(
    startLiveUpdates(store.dispatch(createPushGateway()), history),
  );
  platform.sockets[0].emitReady();
  await runPendingWork();
  return {platform, store, stop, socket: platform.sockets[0]};
}

beforeEach(() => jest.useFakeTimers());

test('the socket authenticates with its first message, not its URL', async () => {
  const {socket} = await connect();

  expect(socket.url).toBe('wss://rokad.example.com/ws');
  expect(socket.sentMessages).toEqual([
    {token: 'token-a', organization_id: ORGANIZATION_ID},
  ]);
});

test('a notification becomes a system alert that refers to its record', async () => {
  const {platform, socket} = await connect();
  const notification = buildNotification({
    type: 'cash_assigned',
    amount: '3000.00',
  });

  socket.emitMessage({event: 'notification', notification});

  expect(platform.pushGateway.send).toHaveBeenCalledWith(
    EMPLOYEE_ID,
    'Cash given',
    expect.stringContaining('gave you ₹3,000'),
    expect.objectContaining({
      notificationId: notification.id,
      refId: notification.ref_id,
    }),
  );
});

test('a notification refreshes the data, even when the system alert fails', async () => {
  const {platform, socket} = await connect();
  platform.pushGateway.send.mockRejectedValue(new Error('denied'));

  socket.emitMessage({
    event: 'notification',
    notification: buildNotification(),
  });
  await runPendingWork();

  expect(platform.api.getRequests('GET /dashboard/employee')).toHaveLength(2);
});

test('a reconnect shows only the alerts that were missed', async () => {
  const {platform, socket} = await connect();
  const created_at = new Date().toISOString();
  const [shown, missed] = [
    buildNotification({created_at}),
    buildNotification({created_at}),
  ];
  const old = buildNotification({created_at: '2020-01-01T00:00:00Z'});
  socket.emitMessage({event: 'notification', notification: shown});
  platform.api.on('GET /notifications', buildPage([missed, shown, old]));
  socket.emitClose();
  await runPendingWork();

  platform.sockets[1].emitReady();
  await runPendingWork();

  const sentIds = platform.pushGateway.send.mock.calls.map(
    call => call[3].notificationId,
  );
  expect(sentIds).toEqual([shown.id, missed.id]);
});

test('repeated failures lengthen the reconnect delay', async () => {
  const {platform} = await connect();
  for (let index = 0; index < 3; index += 1) {
    platform.sockets[index].emitClose();
    await runPendingWork();
  }

  platform.sockets[3].emitClose();
  await jest.advanceTimersByTimeAsync(3000);

  expect(platform.sockets).toHaveLength(4);
});

test('a socket closed for a revoked session leads to sign-out', async () => {
  const {platform, store, socket} = await connect();
  platform.api.on('GET /me', createErrorReply(401, 'invalid_session'));

  socket.emitClose(4401);
  await runPendingWork();

  expect(store.getState().session.token).toBeNull();
});

test('a stopped connection does not reconnect', async () => {
  const {platform, stop} = await connect();

  stop();
  await runPendingWork();

  expect(platform.sockets).toHaveLength(1);
});
