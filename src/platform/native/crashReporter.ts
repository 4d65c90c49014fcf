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

/** Returns null in a build that has no Firebase configuration file. */
function loadCrashlytics(): CrashReporter | null {
  try {
    // The import throws on iOS, where Firebase is then not linked; getCrashlytics() throws on Android.
    const library: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
    const crashlytics = library.getCrashlytics();
    return {recordError: error => library.recordError(crashlytics, error)};
  } catch {
    return null;
  }
}

export function createCrashReporter(): CrashReporter {
  const crashlytics = __DEV__ ? null : loadCrashlytics();
  if (!crashlytics) {
    return {recordError: () => undefined};
  }
  // getCrashlytics() installed a global handler that would send uncaught errors with their messages.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return {recordError: error => crashlytics.recordError(redactError(error))};
}
