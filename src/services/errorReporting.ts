import type {CrashReporter} from '../platform/crashReporter';

export function reportError(
  crashReporter: CrashReporter,
  error: unknown,
): void {
  crashReporter.recordError(
    error instanceof Error ? error : new Error('A non-Error value was thrown'),
  );
}

/** Resolves to null, after reporting the error, when `operation` rejects. */
export async function reportIfRejected<Result>(
  crashReporter: CrashReporter,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    reportError(crashReporter, error);
    return null;
  }
}
