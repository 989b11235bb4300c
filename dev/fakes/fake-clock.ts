import { FakeState } from './fake-state';
import type { Clock } from '../../src/services/clock';

/** Follows `Date.now()`, which Jest's fake timers control, plus an adjustable offset. */
export class FakeClock implements Clock {
  readonly state = new FakeState({ offsetMs: 0, timeZone: 'America/Los_Angeles' });

  getEpochMs(): number {
    return Date.now() + this.state.value.offsetMs;
  }

  getTimeZone(): string {
    return this.state.value.timeZone;
  }

  /** Moves the time without running timers, as happens while the app is in the background. */
  advanceTime(durationMs: number): void {
    this.state.updateValue({ offsetMs: this.state.value.offsetMs + durationMs });
  }

  setTime(timestamp: string): void {
    this.state.updateValue({ offsetMs: Date.parse(timestamp) - Date.now() });
  }

  setTimeZone(timeZone: string): void {
    this.state.updateValue({ timeZone });
  }
}
