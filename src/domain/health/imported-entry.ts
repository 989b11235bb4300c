import type { HealthSample, SampleMeasurement } from './health-sample';
import { entrySchema, type Entry } from '../entries/entry';
import type { EntryFields } from '../entries/entry-base';
import type { ExerciseEntry } from '../exercise/exercise-entry';
import { deriveId } from '../ids';
import { toZonedTimestamp } from '../time/zoned-timestamp';
import type { VitalsEntry } from '../vitals/vitals-entry';

export type ImportedEntry = (VitalsEntry | ExerciseEntry) & { healthSampleId: string };

export interface ImportContext {
  sourceName: string;
  timeZone: string;
  /** UTC timestamp. */
  importedAt: string;
}

export function isImportedEntry(entry: Entry | undefined): entry is ImportedEntry {
  return entry !== undefined && 'healthSampleId' in entry && entry.healthSampleId !== undefined;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function toEntryFields(measurement: SampleMeasurement): EntryFields<VitalsEntry | ExerciseEntry> {
  switch (measurement.type) {
    case 'restingHeartRate':
      return { kind: 'vitals', restingHeartRate: Math.round(measurement.value) };
    case 'hrv':
      return {
        kind: 'vitals',
        hrv: roundToTenth(measurement.value),
        hrvMethod: measurement.method,
      };
    case 'vo2':
      return { kind: 'vitals', vo2: roundToTenth(measurement.value) };
    case 'ecgClass':
      return { kind: 'vitals', ecgClass: measurement.classification };
    case 'workout': {
      const minutes = measurement.durationSeconds / 60;
      const durationMinutes = minutes < 1 ? Math.ceil(minutes) : Math.round(minutes);
      return { kind: 'exercise', activity: measurement.activity, durationMinutes };
    }
  }
}

/** Returns undefined if the sample's time or value is not valid for an entry. */
export function convertSample(
  sample: HealthSample,
  { sourceName, timeZone, importedAt }: ImportContext,
): ImportedEntry | undefined {
  if (!Number.isFinite(sample.measuredAtMs)) return undefined;
  const { data: entry } = entrySchema.safeParse({
    ...toEntryFields(sample),
    id: deriveId(`healthSample/${sample.id}`),
    healthSampleId: sample.id,
    occurredAt: toZonedTimestamp(sample.measuredAtMs, timeZone),
    note: '',
    source: 'health',
    sourceName,
    createdAt: importedAt,
    updatedAt: importedAt,
  });
  return isImportedEntry(entry) ? entry : undefined;
}
