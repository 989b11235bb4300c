export interface CrashReporter {
  /** Records a non-fatal error without its message. Never throws. */
  recordError: (error: unknown) => void;
}
