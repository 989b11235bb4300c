import { z } from 'zod';

import { fluidUnitSchema, MAX_FLUID_ML, MAX_SODIUM_MG, saltUnitSchema } from '../intake/units';
import { DEFAULT_REPORT_OPTIONS, reportOptionsSchema } from '../report/report-options';
import { EPOCH_TIMESTAMP, utcTimestampSchema } from '../time/zoned-timestamp';

export const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

/** Preferences that move to a new phone with a backup. A target of 0 means no target. */
export const settingsSchema = z.object({
  sodiumTargetMg: z.int().min(0).max(MAX_SODIUM_MG),
  fluidTargetMl: z.int().min(0).max(MAX_FLUID_ML),
  fluidUnit: fluidUnitSchema,
  saltUnit: saltUnitSchema,
  theme: themePreferenceSchema,
  isSpeechMuted: z.boolean(),
  reportOptions: reportOptionsSchema,
  updatedAt: utcTimestampSchema,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  sodiumTargetMg: 0,
  fluidTargetMl: 0,
  fluidUnit: 'ml',
  saltUnit: 'mgSodium',
  theme: 'system',
  isSpeechMuted: false,
  reportOptions: DEFAULT_REPORT_OPTIONS,
  updatedAt: EPOCH_TIMESTAMP,
};
