import { FakeState } from './fake-state';
import type { CrashReporter } from '../../src/services/crash-reporter';

export class FakeCrashReporter implements CrashReporter {
  readonly state = new FakeState({ isAvailable: true, isCollectionEnabled: false });
  /** Every error that the app passed to `recordError`, whether or not collection is on. */
  readonly recordedErrors: unknown[] = [];

  isAvailable(): boolean {
    return this.state.value.isAvailable;
  }

  isCollectionEnabled(): boolean {
    return this.state.value.isCollectionEnabled;
  }

  setCollectionEnabled(isCollectionEnabled: boolean): Promise<void> {
    this.state.updateValue({ isCollectionEnabled });
    return Promise.resolve();
  }

  recordError(error: unknown): void {
    this.recordedErrors.push(error);
  }
}
