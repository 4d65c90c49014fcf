import {configure} from '@testing-library/react-native';
import {format} from 'node:util';

import {takeUnhandledRoutes} from '../fakes/api';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 20_000});

// RTK Query's cache expiry timers outlive an unmounted app, and would fire after
// the test environment is torn down.
const timers: ReturnType<typeof setTimeout>[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, thisArgument, parameters) {
    const timer = Reflect.apply(target, thisArgument, parameters);
    timers.push(timer);
    return timer;
  },
});
const clearRealTimeout = clearTimeout;

afterAll(() => timers.forEach(clearRealTimeout));

// FlashList, navigation and RTK Query update on their own timers, so whether
// React logs this warning depends on the machine's load.
const ACT_WARNING_PATTERN = /^An update to .* was not wrapped in act/;

// A test that expects an error log replaces this implementation with
// `jest.spyOn(console, 'error').mockImplementation()`.
let errorLogs: string[] = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    const message = format(...parts);
    if (!ACT_WARNING_PATTERN.test(message)) {
      errorLogs.push(`Unexpected console.error: ${message}`);
    }
  });
});

afterEach(() => {
  const failures = [
    ...takeUnhandledRoutes().map(route => `No fake API handler for ${route}`),
    ...errorLogs,
  ];
  errorLogs = [];
  if (failures.length > 0) {
    throw new Error([...new Set(failures)].join('\n\n'));
  }
});
