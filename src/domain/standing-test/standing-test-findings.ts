import type { ReadingMinute, StandingTestEntry } from './standing-test-entry';
import {
  formatMinuteList,
  formatReadingTitle,
  formatTimerSeconds,
  NOT_MEASURED_TEXT,
  STOP_REASON_LABELS,
} from './standing-test-labels';
import {
  DIASTOLIC_DROP_THRESHOLD_MMHG,
  HEART_RATE_RISE_THRESHOLD_BPM,
  summarizeStandingTest,
  SYSTOLIC_DROP_THRESHOLD_MMHG,
  type StandingTestSummary,
} from './summarize-standing-test';
import type { EntryText, FormatContext } from '../entries/entry-text';
import { formatSignedInteger } from '../locale/format-number';

/** One neutral statement about a test. */
export interface StandingTestFinding extends EntryText {
  type:
    | 'incomplete'
    | 'heartRateRise'
    | 'systolicChange'
    | 'systolicDrop'
    | 'diastolicDrop'
    | 'symptoms';
}

function formatEnding({ endCause, durationSeconds, readings }: StandingTestEntry): string {
  if (durationSeconds !== undefined) {
    const verb = endCause === 'stop' ? 'Stopped' : 'Ended';
    return `${verb} after standing for ${formatTimerSeconds(durationSeconds)}`;
  }
  const lastReading = readings.at(-1);
  return lastReading
    ? `Ended after the ${formatReadingTitle(lastReading.minute)}`
    : 'Ended before the first standing reading';
}

function buildIncompleteFinding(
  entry: StandingTestEntry,
  { isComplete, missingMinutes }: StandingTestSummary,
): StandingTestFinding | undefined {
  if (isComplete) return undefined;
  const reasonText = entry.stopReason ? `${STOP_REASON_LABELS[entry.stopReason]}. ` : '';
  return {
    type: 'incomplete',
    title: formatEnding(entry),
    details: `${reasonText}No reading at ${formatMinuteList(missingMinutes)}. A shorter test can miss a later rise.`,
  };
}

function buildSystolicFinding({ systolicChange }: StandingTestSummary): StandingTestFinding {
  const type = 'systolicChange';
  if (!systolicChange) return { type, title: 'Systolic change', details: NOT_MEASURED_TEXT };

  const { minute, baselineValue, value, change } = systolicChange;
  const extremumText = `${change < 0 ? 'lowest' : 'highest'} ${value}`;
  return {
    type,
    title: `Systolic change ${formatSignedInteger(change)} mmHg`,
    details: `${baselineValue} lying, ${extremumText} at ${formatMinuteList([minute])}`,
  };
}

/** Returns the statements that apply to `entry`, in display order. */
export function listStandingTestFindings(
  entry: StandingTestEntry,
  { getSymptomName }: Pick<FormatContext, 'getSymptomName'>,
): StandingTestFinding[] {
  const summary = summarizeStandingTest(entry);

  function buildMinutesFinding(
    type: StandingTestFinding['type'],
    title: string,
    minutes: readonly ReadingMinute[],
  ): StandingTestFinding | undefined {
    if (minutes.length === 0) return undefined;
    // "Only" is unknown if a reading is missing.
    const suffix = summary.isComplete && minutes.length === 1 ? ' only' : '';
    return { type, title, details: `At ${formatMinuteList(minutes)}${suffix}` };
  }

  const findings = [
    buildIncompleteFinding(entry, summary),
    buildMinutesFinding(
      'heartRateRise',
      `Rise of ${HEART_RATE_RISE_THRESHOLD_BPM} bpm or more`,
      summary.heartRateRiseMinutes,
    ),
    buildSystolicFinding(summary),
    buildMinutesFinding(
      'systolicDrop',
      `Systolic drop of ${SYSTOLIC_DROP_THRESHOLD_MMHG} mmHg or more`,
      summary.systolicDropMinutes,
    ),
    buildMinutesFinding(
      'diastolicDrop',
      `Diastolic drop of ${DIASTOLIC_DROP_THRESHOLD_MMHG} mmHg or more`,
      summary.diastolicDropMinutes,
    ),
    buildMinutesFinding(
      'symptoms',
      summary.symptomIds.map(getSymptomName).join(', '),
      summary.symptomMinutes,
    ),
  ];
  return findings.filter((finding) => finding !== undefined);
}
