import {
  getCrashlytics,
  recordError,
  type Crashlytics,
} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../crashReporter';

const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** Keeps the error's type and stack frames. Its message and properties can hold names, amounts or tokens. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redacted = new Error(error.name);
  redacted.stack = [error.name, ...frames].join('\n');
  return redacted;
}

function findCrashlytics(): Crashlytics | null {
  try {
    return getCrashlytics();
  } catch {
    // The build has no Firebase configuration file.
    return null;
  }
}

export function createCrashReporter(): CrashReporter {
  const crashlytics = __DEV__ ? null : findCrashlytics();
  if (!crashlytics) {
    return {recordError: () => undefined};
  }
  // getCrashlytics() installed a global handler that would send uncaught errors with their messages.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return {recordError: error => recordError(crashlytics, redactError(error))};
}
