import { z } from 'zod';

import {
  diastolicSchema,
  formatBloodPressure,
  heartRateSchema,
  HRV_RULE,
  hrvMethodSchema,
  isPressureOrdered,
  POSITION_LABELS,
  positionSchema,
  systolicSchema,
  VO2_RULE,
} from './measurements';
import { entryBaseSchema } from '../entries/entry-base';
import { joinTextParts, type EntryText, type FormatContext } from '../entries/entry-text';
import { createNumberSchema } from '../forms/number-schema';
import { formatNumber } from '../locale/format-number';

const MEASUREMENT_KEYS = [
  'heartRate',
  'systolic',
  'diastolic',
  'restingHeartRate',
  'hrv',
  'vo2',
  'ecgClass',
] as const;

export const vitalsEntrySchema = entryBaseSchema
  .extend({
    kind: z.literal('vitals'),
    heartRate: heartRateSchema.optional(),
    systolic: systolicSchema.optional(),
    diastolic: diastolicSchema.optional(),
    position: positionSchema.optional(),
    restingHeartRate: heartRateSchema.optional(),
    hrv: createNumberSchema(HRV_RULE).optional(),
    hrvMethod: hrvMethodSchema.optional(),
    vo2: createNumberSchema(VO2_RULE).optional(),
    /** The classification under the health store's own display name. */
    ecgClass: z.string().min(1).optional(),
    healthSampleId: z.string().optional(),
  })
  .refine(isPressureOrdered, 'diastolic must be less than systolic')
  .refine(
    (entry) => MEASUREMENT_KEYS.some((key) => entry[key] !== undefined),
    'at least one measurement is required',
  )
  .refine(
    (entry) => entry.hrv === undefined || entry.hrvMethod !== undefined,
    'hrv requires hrvMethod',
  );

export type VitalsEntry = z.infer<typeof vitalsEntrySchema>;

export function formatVitalsEntry(entry: VitalsEntry, { locale }: FormatContext): EntryText {
  return {
    title: joinTextParts([
      entry.heartRate !== undefined && `${entry.heartRate} bpm`,
      formatBloodPressure(entry),
      entry.restingHeartRate !== undefined && `Resting ${entry.restingHeartRate} bpm`,
      entry.hrv !== undefined && `HRV ${formatNumber(entry.hrv, locale)} ms`,
      entry.vo2 !== undefined && `VO₂ max ${formatNumber(entry.vo2, locale, 1)}`,
      entry.ecgClass !== undefined && `ECG: ${entry.ecgClass}`,
    ]),
    details: entry.position ? POSITION_LABELS[entry.position] : '',
  };
}
