import { z } from 'zod';

import type { HrvMethod } from '../vitals/measurements';

export const vitalTypeSchema = z.enum(['restingHeartRate', 'hrv', 'vo2', 'ecgClass']);
export const readTypeSchema = z.enum([...vitalTypeSchema.options, 'workout', 'steps']);

/** Each value is also the name of the VitalsEntry field that holds the measurement. */
export type VitalType = z.infer<typeof vitalTypeSchema>;
export type ReadType = z.infer<typeof readTypeSchema>;
export type SampleType = Exclude<ReadType, 'steps'>;

export type SampleMeasurement =
  | { type: 'restingHeartRate' | 'vo2'; value: number }
  | { type: 'hrv'; value: number; method: HrvMethod }
  | { type: 'ecgClass'; classification: string }
  | { type: 'workout'; activity: string; durationSeconds: number };

/** A record of the health store, in the journal's units. Its values are not validated yet. */
export type HealthSample = SampleMeasurement & { id: string; measuredAtMs: number };
