import { formatDateAndTime } from './format-values';
import type { ReportStandingTest } from './report';
import type { ReportRow } from './report-table';
import { joinTextParts, type FormatContext } from '../entries/entry-text';
import { formatCount, formatSignedInteger } from '../locale/format-number';
import type { StandingTestEntry } from '../standing-test/standing-test-entry';
import { listStandingTestFindings } from '../standing-test/standing-test-findings';
import {
  formatMinuteLabel,
  formatTestContext,
  formatTimerSeconds,
  NO_READINGS_TEXT,
  STOP_REASON_LABELS,
} from '../standing-test/standing-test-labels';
import {
  summarizeStandingTest,
  type MeasurementRow,
} from '../standing-test/summarize-standing-test';
import { SECONDS_PER_MINUTE } from '../time/duration';
import { formatBloodPressure } from '../vitals/measurements';

const MIN_REPORTED_DELAY_SECONDS = 30;
/** Two lines of a PDF cell. A longer list is replaced by its count, and a finding has the names. */
const MAX_SYMPTOM_LIST_LENGTH = 64;

function formatDelay({ minute, elapsedSeconds = 0 }: MeasurementRow): string | undefined {
  const isDelayed = elapsedSeconds - minute * SECONDS_PER_MINUTE >= MIN_REPORTED_DELAY_SECONDS;
  return isDelayed ? `Entered at ${formatTimerSeconds(elapsedSeconds)}` : undefined;
}

function formatSymptomList({ symptomIds }: MeasurementRow, context: FormatContext): string {
  return symptomIds.map(context.getSymptomName).join(', ');
}

function hasLongSymptomList(row: MeasurementRow, context: FormatContext): boolean {
  return formatSymptomList(row, context).length > MAX_SYMPTOM_LIST_LENGTH;
}

function buildReadingRow(row: MeasurementRow, context: FormatContext): ReportRow {
  return {
    title: formatMinuteLabel(row.minute),
    values: [
      String(row.heartRate),
      row.heartRateRise === undefined ? '' : formatSignedInteger(row.heartRateRise),
      formatBloodPressure(row) ?? '',
      String(row.pulsePressure ?? ''),
    ],
    details: joinTextParts([
      hasLongSymptomList(row, context)
        ? formatCount(row.symptomIds.length, 'symptom')
        : formatSymptomList(row, context),
      formatDelay(row),
    ]),
  };
}

export function buildReportStandingTest(
  entry: StandingTestEntry,
  context: FormatContext,
): ReportStandingTest {
  const { maxHeartRateRise, isComplete, rows } = summarizeStandingTest(entry);
  const riseText =
    maxHeartRateRise === undefined ? undefined : `${formatSignedInteger(maxHeartRateRise)} bpm`;
  const hasSymptomFinding = rows.some((row) => hasLongSymptomList(row, context));
  return {
    entry,
    riseText,
    resultText: riseText ? `Maximum rise ${riseText}` : NO_READINGS_TEXT,
    contextText: joinTextParts([
      !isComplete && 'Incomplete',
      entry.stopReason && STOP_REASON_LABELS[entry.stopReason],
      formatTestContext(entry),
    ]),
    findings: listStandingTestFindings(entry, context).filter(
      ({ type }) => type !== 'symptoms' || hasSymptomFinding,
    ),
    readings: {
      topic: 'standingTest',
      title: formatDateAndTime(entry.occurredAt, context.locale),
      rowHeader: 'Reading',
      valueColumns: [
        { title: 'Heart rate', unit: 'bpm' },
        { title: 'Rise', unit: 'bpm' },
        { title: 'Blood pressure', unit: 'mmHg' },
        { title: 'Pulse pressure', unit: 'mmHg' },
      ],
      detailsHeader: 'Symptoms',
      rows: rows.map((row) => buildReadingRow(row, context)),
    },
  };
}
