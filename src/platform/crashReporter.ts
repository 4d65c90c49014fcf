export interface CrashReporter {
  /** Records a non-fatal error. The report carries no personal data. */
  recordError(error: Error): void;
}
