import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';
import { idSchema } from '../ids';
import { diastolicSchema, heartRateSchema, systolicSchema } from '../vitals/measurements';

const standingReadingSchema = z.object({
  minute: z.literal([1, 3, 5, 10]),
  /** Actual time since standing up. Absent in a test that was entered without the timer. */
  elapsedSeconds: z.int().min(0).optional(),
  heartRate: heartRateSchema,
  systolic: systolicSchema.optional(),
  diastolic: diastolicSchema.optional(),
  symptomIds: z.array(idSchema),
});

export const standingTestEntrySchema = entryBaseSchema.extend({
  kind: z.literal('standingTest'),
  baselineHeartRate: heartRateSchema,
  baselineSystolic: systolicSchema.optional(),
  baselineDiastolic: diastolicSchema.optional(),
  readings: z.array(standingReadingSchema),
  isComplete: z.boolean(),
});

export type StandingTestEntry = z.infer<typeof standingTestEntrySchema>;
