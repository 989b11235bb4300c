import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';
import { idSchema } from '../ids';
import { SECONDS_PER_MINUTE } from '../time/duration';
import { diastolicSchema, heartRateSchema, systolicSchema } from '../vitals/measurements';

export const LAST_READING_MINUTE = 10;
export const TEST_DURATION_SECONDS = LAST_READING_MINUTE * SECONDS_PER_MINUTE;
export const READING_MINUTES = [1, 3, 5, LAST_READING_MINUTE] as const;
export type ReadingMinute = (typeof READING_MINUTES)[number];

/** Addresses the lying measurement wherever it is listed with the standing readings. */
export const BASELINE_MINUTE = 0;
export const MEASUREMENT_MINUTES = [BASELINE_MINUTE, ...READING_MINUTES] as const;
export type MeasurementMinute = (typeof MEASUREMENT_MINUTES)[number];

export const stanceSchema = z.enum(['free', 'wall']);
export type Stance = z.infer<typeof stanceSchema>;

export const stopReasonSchema = z.enum(['presyncope', 'syncope', 'symptoms', 'interruption']);
export type StopReason = z.infer<typeof stopReasonSchema>;

const endCauseSchema = z.enum(['lastReading', 'stop', 'timeout']);
export type EndCause = z.infer<typeof endCauseSchema>;

const standingReadingSchema = z.object({
  minute: z.literal(READING_MINUTES),
  /** Actual time since standing up. Absent in a reading that was entered without the timer. */
  elapsedSeconds: z.int().min(0).optional(),
  heartRate: heartRateSchema,
  systolic: systolicSchema.optional(),
  diastolic: diastolicSchema.optional(),
  symptomIds: z.array(idSchema),
});

export type StandingReading = z.infer<typeof standingReadingSchema>;

function hasAscendingMinutes(readings: readonly StandingReading[]): boolean {
  return readings.every(
    ({ minute }, index) => minute > (readings[index - 1]?.minute ?? BASELINE_MINUTE),
  );
}

export const testMeasurementsSchema = z.object({
  baselineHeartRate: heartRateSchema,
  baselineSystolic: systolicSchema.optional(),
  baselineDiastolic: diastolicSchema.optional(),
  readings: z
    .array(standingReadingSchema)
    .refine(hasAscendingMinutes, 'readings must be in strictly ascending order of minute'),
});

export type TestMeasurements = z.infer<typeof testMeasurementsSchema>;

export const testContextSchema = z.object({
  stance: stanceSchema.optional(),
  hasCompression: z.boolean().optional(),
});

export type TestContext = z.infer<typeof testContextSchema>;

export const standingTestEntrySchema = entryBaseSchema.extend({
  kind: z.literal('standingTest'),
  ...testMeasurementsSchema.shape,
  ...testContextSchema.shape,
  isComplete: z.boolean(),
  /** What ended the timer. Absent in a test that was entered without it. */
  endCause: endCauseSchema.optional(),
  /** Time from standing up to the end. Unknown after a timeout and without the timer. */
  durationSeconds: z.int().min(0).optional(),
  stopReason: stopReasonSchema.optional(),
});

export type StandingTestEntry = z.infer<typeof standingTestEntrySchema>;

export function hasAllReadings({ readings }: TestMeasurements): boolean {
  return readings.length === READING_MINUTES.length;
}
