import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from '../../src/platform/native/crashReporter';
import {simulateReleaseBuild} from './mocks/buildMode';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({})),
  recordError: jest.fn(),
}));

const FRAME = '    at submitExpense (address at index.android.bundle:1:2045)';

function buildPersonalError() {
  const error = new TypeError(
    'Ramesh spent ₹1,200\n  at Ramesh Stores 10:30:15',
  );
  error.stack = `TypeError: ${error.message}\n${FRAME}`;
  return Object.assign(error, {config: {token: 'secret'}});
}

beforeEach(() => jest.clearAllMocks());

test('a debug build never starts Crashlytics', () => {
  createCrashReporter().recordError(new Error('Failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

describe('release build', () => {
  simulateReleaseBuild();
  const uncaughtErrorHandler = jest.fn();
  beforeEach(() => ErrorUtils.setGlobalHandler(uncaughtErrorHandler));

  test('a report keeps only the error type and the stack frames', () => {
    createCrashReporter().recordError(buildPersonalError());

    const report = jest.mocked(recordError).mock.calls[0][1];
    expect(report.message).toBe('TypeError');
    expect(report.stack).toBe(`TypeError\n${FRAME}`);
    expect(report).not.toHaveProperty('config');
  });

  test.each([
    ['error', buildPersonalError()],
    ['string', 'Ramesh'],
  ])('an uncaught %s stays fatal and loses its text', (_kind, thrown) => {
    createCrashReporter();

    ErrorUtils.getGlobalHandler()(thrown, true);

    const [report, isFatal] = uncaughtErrorHandler.mock.lastCall;
    expect(`${report.message} ${report.stack}`).not.toContain('Ramesh');
    expect(isFatal).toBe(true);
  });

  test('the app runs without a configured Firebase app', () => {
    jest.mocked(getCrashlytics).mockImplementationOnce(() => {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    });

    createCrashReporter().recordError(new Error('Failure'));

    expect(recordError).not.toHaveBeenCalled();
  });
});
