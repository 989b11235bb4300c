import {
  LAST_READING_MINUTE,
  TEST_DURATION_SECONDS,
  type ReadingMinute,
  type StandingTestEntry,
} from './standing-test-entry';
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
import { SECONDS_PER_MINUTE } from '../time/duration';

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

/** Returns undefined if an edit added a reading that is later than the stored duration. */
function getValidDurationSeconds({
  durationSeconds,
  readings,
}: StandingTestEntry): number | undefined {
  if (durationSeconds === undefined) return undefined;
  const hasLaterReading = readings.some(
    ({ minute }) => minute * SECONDS_PER_MINUTE > durationSeconds,
  );
  return hasLaterReading ? undefined : durationSeconds;
}

function formatEnding(entry: StandingTestEntry): string {
  const durationSeconds = getValidDurationSeconds(entry);
  if (durationSeconds !== undefined) {
    const verb = entry.endCause === 'stop' ? 'Stopped' : 'Ended';
    return `${verb} after standing for ${formatTimerSeconds(durationSeconds)}`;
  }
  const lastReading = entry.readings.at(-1);
  return lastReading
    ? `Ended after the ${formatReadingTitle(lastReading.minute)}`
    : 'Ended before the first standing reading';
}

function hasFullDuration({ durationSeconds = 0, readings }: StandingTestEntry): boolean {
  return (
    durationSeconds >= TEST_DURATION_SECONDS || readings.at(-1)?.minute === LAST_READING_MINUTE
  );
}

function buildIncompleteFinding(
  entry: StandingTestEntry,
  { isComplete, missingMinutes }: StandingTestSummary,
): StandingTestFinding | undefined {
  if (isComplete) return undefined;
  const reasonText = entry.stopReason ? `${STOP_REASON_LABELS[entry.stopReason]}. ` : '';
  const limitationText = hasFullDuration(entry)
    ? 'Like a shorter test, this one can miss a rise.'
    : 'A shorter test can miss a later rise.';
  return {
    type: 'incomplete',
    title: formatEnding(entry),
    details: `${reasonText}No reading at ${formatMinuteList(missingMinutes)}. ${limitationText}`,
  };
}

function buildMinutesFinding(
  type: StandingTestFinding['type'],
  title: string,
  minutes: readonly ReadingMinute[],
): StandingTestFinding | undefined {
  if (minutes.length === 0) return undefined;
  return { type, title, details: `At ${formatMinuteList(minutes)}` };
}

/** "Only" needs a value at every minute, which a complete test guarantees for heart rate alone. */
function buildRiseFinding({
  isComplete,
  heartRateRiseMinutes,
}: StandingTestSummary): StandingTestFinding | undefined {
  const title = `Rise of ${HEART_RATE_RISE_THRESHOLD_BPM} bpm or more`;
  const finding = buildMinutesFinding('heartRateRise', title, heartRateRiseMinutes);
  const isSingleRise = isComplete && heartRateRiseMinutes.length === 1;
  return finding && isSingleRise ? { ...finding, details: `${finding.details} only` } : finding;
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
  const findings = [
    buildIncompleteFinding(entry, summary),
    buildRiseFinding(summary),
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
