import { formatDateAndTime } from './format-values';
import type { ReportStandingTest } from './report';
import type { ReportRow } from './report-table';
import { joinTextParts, type FormatContext } from '../entries/entry-text';
import { formatSignedInteger } from '../locale/format-number';
import type { StandingTestEntry } from '../standing-test/standing-test-entry';
import { listStandingTestFindings } from '../standing-test/standing-test-findings';
import {
  formatMinuteLabel,
  formatTestContext,
  formatTimerSeconds,
  NO_READINGS_TEXT,
  SECONDS_PER_MINUTE,
  STOP_REASON_LABELS,
} from '../standing-test/standing-test-labels';
import {
  summarizeStandingTest,
  type MeasurementRow,
} from '../standing-test/summarize-standing-test';
import { formatBloodPressure } from '../vitals/measurements';

const MIN_REPORTED_DELAY_SECONDS = 30;

function formatDelay({ minute, elapsedSeconds = 0 }: MeasurementRow): string | undefined {
  const isDelayed = elapsedSeconds - minute * SECONDS_PER_MINUTE >= MIN_REPORTED_DELAY_SECONDS;
  return isDelayed ? `Entered at ${formatTimerSeconds(elapsedSeconds)}` : undefined;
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
      row.symptomIds.map(context.getSymptomName).join(', '),
      formatDelay(row),
    ]),
  };
}

export function buildReportStandingTest(
  entry: StandingTestEntry,
  context: FormatContext,
): ReportStandingTest {
  const { maxHeartRateRise, isComplete, rows } = summarizeStandingTest(entry);
  return {
    entry,
    resultText:
      maxHeartRateRise === undefined
        ? NO_READINGS_TEXT
        : `Maximum rise ${formatSignedInteger(maxHeartRateRise)} bpm`,
    contextText: joinTextParts([
      !isComplete && 'Incomplete',
      entry.stopReason && STOP_REASON_LABELS[entry.stopReason],
      formatTestContext(entry),
    ]),
    // The readings list the symptoms by minute.
    findings: listStandingTestFindings(entry, context).filter(({ type }) => type !== 'symptoms'),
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
