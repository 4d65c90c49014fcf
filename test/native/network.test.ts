import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import {createConnectivity} from '../../src/platform/native/network';
import {changeAppState} from '../support/appState';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const {addEventListener, configure} = jest.mocked(NetInfo);

test('the reachability probe is off', () => {
  createConnectivity();

  expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  addEventListener.mock.lastCall?.[0]({
    isConnected,
    isInternetReachable: false,
  } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('unsubscribing removes the listener', () => {
  const removeListener = jest.fn();
  addEventListener.mockReturnValueOnce(removeListener);

  createConnectivity().subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalled();
});

test('the state is read again on return to the foreground', async () => {
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  await changeAppState('active');
  unsubscribe();

  expect(NetInfo.refresh).toHaveBeenCalled();
});
