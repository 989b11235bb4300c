import { z } from 'zod';

import type { Entry } from '../entries/entry';
import { BASELINE_MINUTE, type StandingTestEntry } from '../standing-test/standing-test-entry';
import { MS_PER_SECOND } from '../time/duration';
import {
  diastolicSchema,
  heartRateSchema,
  positionSchema,
  systolicSchema,
  type BloodPressure,
  type Position,
} from '../vitals/measurements';

export const writeTypeSchema = z.enum(['heartRate', 'bloodPressure']);
export type WriteType = z.infer<typeof writeTypeSchema>;

const readingBaseSchema = z.object({
  /** Identifies the reading in the health store. It stays the same when the entry is edited. */
  syncId: z.string().min(1),
  measuredAtMs: z.number(),
});

export const healthReadingSchema = z.discriminatedUnion('type', [
  readingBaseSchema.extend({ type: z.literal('heartRate'), heartRate: heartRateSchema }),
  readingBaseSchema.extend({
    type: z.literal('bloodPressure'),
    systolic: systolicSchema,
    diastolic: diastolicSchema,
    position: positionSchema.optional(),
  }),
]);

/** One value that the app writes to the health store. */
export type HealthReading = z.infer<typeof healthReadingSchema>;

interface Measurement extends BloodPressure {
  heartRate?: number;
  position?: Position;
}

/** Both stores need the systolic and the diastolic value, so a single pressure is omitted. */
function toReadings(
  syncIdPrefix: string,
  measuredAtMs: number,
  { heartRate, systolic, diastolic, position }: Measurement,
): HealthReading[] {
  const readings: HealthReading[] = [];
  if (heartRate !== undefined) {
    const syncId = `${syncIdPrefix}/heartRate`;
    readings.push({ type: 'heartRate', syncId, measuredAtMs, heartRate });
  }
  if (systolic !== undefined && diastolic !== undefined) {
    const syncId = `${syncIdPrefix}/bloodPressure`;
    readings.push({ type: 'bloodPressure', syncId, measuredAtMs, systolic, diastolic, position });
  }
  return readings;
}

function listStandingTestReadings(entry: StandingTestEntry): HealthReading[] {
  const startMs = Date.parse(entry.occurredAt);
  const baselineReadings = toReadings(`${entry.id}/${BASELINE_MINUTE}`, startMs, {
    heartRate: entry.baselineHeartRate,
    systolic: entry.baselineSystolic,
    diastolic: entry.baselineDiastolic,
    position: 'lying',
  });
  const standingReadings = entry.readings.flatMap((reading) => {
    const { minute, elapsedSeconds = minute * 60 } = reading;
    const measuredAtMs = startMs + elapsedSeconds * MS_PER_SECOND;
    return toReadings(`${entry.id}/${minute}`, measuredAtMs, { ...reading, position: 'standing' });
  });
  return [...baselineReadings, ...standingReadings];
}

/** Only a manual entry has readings: a value from another source is never written. */
export function listHealthReadings(entry: Entry | undefined): HealthReading[] {
  if (entry?.source !== 'manual') return [];
  switch (entry.kind) {
    case 'vitals':
      return toReadings(entry.id, Date.parse(entry.occurredAt), entry);
    case 'episode':
      return toReadings(entry.id, Date.parse(entry.occurredAt), { heartRate: entry.peakHeartRate });
    case 'standingTest':
      return listStandingTestReadings(entry);
    default:
      return [];
  }
}
