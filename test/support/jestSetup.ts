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

// A test that expects an error log replaces this implementation with
// `jest.spyOn(console, 'error').mockImplementation()`.
let errorLogs: string[] = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    errorLogs.push(`Unexpected console.error: ${format(...parts)}`);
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
