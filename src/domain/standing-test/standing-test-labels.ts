import {
  BASELINE_MINUTE,
  type MeasurementMinute,
  type ReadingMinute,
  type Stance,
  type StandingTestEntry,
  type StopReason,
  type TestContext,
} from './standing-test-entry';
import { joinTextParts } from '../entries/entry-text';
import { SECONDS_PER_MINUTE } from '../time/duration';

export const NOT_MEASURED_TEXT = 'Not measured';
export const NO_READINGS_TEXT = 'No standing readings';
export const NOT_A_DIAGNOSIS_TEXT = 'These are your measurements, not a diagnosis.';

export const COMPRESSION_LABEL = 'Compression worn';

export const STANCE_LABELS: Record<Stance, string> = {
  free: 'Free standing',
  wall: 'Leaning on a wall',
};

export const STOP_REASON_LABELS: Record<StopReason, string> = {
  presyncope: 'Felt faint',
  syncope: 'Fainted',
  symptoms: 'Other symptoms',
  interruption: 'Interrupted',
};

export function formatStopReason({ stopReason }: StandingTestEntry): string | undefined {
  return stopReason && STOP_REASON_LABELS[stopReason];
}

/** Returns "Leaning on a wall · Compression worn", or an empty string without context. */
export function formatTestContext({ stance, hasCompression }: TestContext): string {
  return joinTextParts([stance && STANCE_LABELS[stance], hasCompression && COMPRESSION_LABEL]);
}

/** Returns "Lying" or "3 min". */
export function formatMinuteLabel(minute: MeasurementMinute): string {
  return minute === BASELINE_MINUTE ? 'Lying' : `${minute} min`;
}

/** Returns "Lying reading" or "3-minute reading". */
export function formatReadingTitle(minute: MeasurementMinute): string {
  return minute === BASELINE_MINUTE ? 'Lying reading' : `${minute}-minute reading`;
}

/** Returns "1 minute" or "3, 5 and 10 minutes". Hermes has no Intl.ListFormat. */
export function formatMinuteList(minutes: readonly ReadingMinute[]): string {
  const listText = minutes.join(', ').replace(/, (\d+)$/, ' and $1');
  return listText === '1' ? '1 minute' : `${listText} minutes`;
}

/** Returns `m:ss`. */
export function formatTimerSeconds(totalSeconds: number): string {
  const secondsText = String(totalSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${secondsText}`;
}
