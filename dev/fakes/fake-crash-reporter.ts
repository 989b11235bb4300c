import type { CrashReporter } from '../../src/services/crash-reporter';

export class FakeCrashReporter implements CrashReporter {
  readonly recordedErrors: unknown[] = [];

  recordError(error: unknown): void {
    this.recordedErrors.push(error);
  }
}
