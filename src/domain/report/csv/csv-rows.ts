import type { CsvRow } from './csv-columns';
import type { CheckInEntry } from '../../check-in/check-in-entry';
import { ENTRY_KIND_LABELS, type Entry } from '../../entries/entry';
import { joinTextParts, type FormatContext } from '../../entries/entry-text';
import { EPISODE_TYPE_LABELS } from '../../episodes/episode-entry';
import { DOSE_STATUS_LABELS } from '../../medications/medication-entry';
import { BASELINE_MINUTE, type StandingTestEntry } from '../../standing-test/standing-test-entry';
import {
  formatReadingTitle,
  formatTestContext,
  STOP_REASON_LABELS,
} from '../../standing-test/standing-test-labels';
import { summarizeStandingTest } from '../../standing-test/summarize-standing-test';
import { getLocalTime } from '../../time/zoned-timestamp';
import { POSITION_LABELS } from '../../vitals/measurements';
import type { VitalsEntry } from '../../vitals/vitals-entry';
import type { ReportDay } from '../report';

const UTC_OFFSET_PATTERN = /[+-]\d\d:\d\d$/;

function formatBoolean(value: boolean | undefined): string | undefined {
  if (value === undefined) return undefined;
  return value ? 'Yes' : 'No';
}

function buildVitalsRow(entry: VitalsEntry): CsvRow {
  return {
    heartRate: entry.heartRate,
    systolic: entry.systolic,
    diastolic: entry.diastolic,
    position: entry.position && POSITION_LABELS[entry.position],
    restingHeartRate: entry.restingHeartRate,
    sdnn: entry.hrvMethod === 'sdnn' ? entry.hrv : undefined,
    rmssd: entry.hrvMethod === 'rmssd' ? entry.hrv : undefined,
    vo2: entry.vo2,
    ecgClass: entry.ecgClass,
  };
}

function listStandingTestRows(entry: StandingTestEntry, context: FormatContext): CsvRow[] {
  const { rows, isComplete } = summarizeStandingTest(entry);
  return rows.map((row) => ({
    name: formatReadingTitle(row.minute),
    heartRate: row.heartRate,
    systolic: row.systolic,
    diastolic: row.diastolic,
    position: POSITION_LABELS[row.minute === BASELINE_MINUTE ? 'lying' : 'standing'],
    status: isComplete ? 'Complete' : 'Incomplete',
    standingMinute: row.minute,
    elapsedSeconds: row.elapsedSeconds,
    heartRateRise: row.heartRateRise,
    testSymptoms: row.symptomIds.map(context.getSymptomName).join(', '),
    testContext: joinTextParts([
      formatTestContext(entry),
      entry.stopReason && STOP_REASON_LABELS[entry.stopReason],
    ]),
  }));
}

function listCheckInRows(entry: CheckInEntry, context: FormatContext): CsvRow[] {
  const dayRow: CsvRow = {
    triggers: entry.triggerTags.join(', '),
    physicalEffort: entry.physicalEffort,
    mentalEffort: entry.mentalEffort,
    emotionalEffort: entry.emotionalEffort,
    sleepQuality: entry.sleepQuality,
    uprightHours: entry.uprightHours,
    hasPostExertionalMalaise: formatBoolean(entry.hasPostExertionalMalaise),
  };
  const ratingRows = entry.symptomRatings.map(({ symptomId, severity }) => ({
    name: context.getSymptomName(symptomId),
    severity,
  }));
  return [dayRow, ...ratingRows];
}

/** Returns the kind-specific cells, with one row per observation. */
function listObservationRows(entry: Entry, context: FormatContext): CsvRow[] {
  switch (entry.kind) {
    case 'symptom': {
      const { symptomId, severity, durationMinutes, triggerTags } = entry;
      const name = context.getSymptomName(symptomId);
      return [{ name, severity, durationMinutes, triggers: triggerTags.join(', ') }];
    }
    case 'vitals':
      return [buildVitalsRow(entry)];
    case 'standingTest':
      return listStandingTestRows(entry, context);
    case 'medication': {
      const name = context.getMedicationName(entry.medicationId);
      return [{ name, dose: entry.dose, status: DOSE_STATUS_LABELS[entry.doseStatus] }];
    }
    case 'intake':
      return [{ name: entry.presetName, sodiumMg: entry.sodiumMg, fluidMl: entry.fluidMl }];
    case 'exercise': {
      const { activity, durationMinutes, tolerance, isPaced } = entry;
      return [{ name: activity, durationMinutes, tolerance, isPaced: formatBoolean(isPaced) }];
    }
    case 'mood':
      return [{ mood: entry.mood, energy: entry.energy }];
    case 'note':
      return [{}];
    case 'dailyCheckIn':
      return listCheckInRows(entry, context);
    case 'episode':
      return [
        {
          name: EPISODE_TYPE_LABELS[entry.episodeType],
          heartRate: entry.peakHeartRate,
          position: entry.position && POSITION_LABELS[entry.position],
          durationMinutes: entry.durationMinutes,
          triggers: entry.triggerTags.join(', '),
        },
      ];
  }
}

export function listDayRows(
  { date, entries, stepCount }: ReportDay,
  context: FormatContext,
): CsvRow[] {
  const entryRows = entries.flatMap((entry) =>
    listObservationRows(entry, context).map((row, rowIndex): CsvRow => ({
      date,
      time: getLocalTime(entry.occurredAt),
      type: ENTRY_KIND_LABELS[entry.kind],
      note: rowIndex === 0 ? entry.note : undefined,
      source: entry.sourceName ?? 'Manual entry',
      timeZone: `UTC${UTC_OFFSET_PATTERN.exec(entry.occurredAt)?.[0] ?? ''}`,
      ...row,
    })),
  );
  if (stepCount === undefined) return entryRows;
  return [...entryRows, { date, type: 'Steps', stepCount, source: 'Health app' }];
}
