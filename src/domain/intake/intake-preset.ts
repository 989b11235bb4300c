import type { z } from 'zod';

import { idSchema } from '../ids';
import { intakeAmountsSchema, presetNameSchema } from './intake-entry';
import { utcTimestampSchema } from '../time/zoned-timestamp';

export const intakePresetSchema = intakeAmountsSchema.extend({
  id: idSchema,
  name: presetNameSchema,
  updatedAt: utcTimestampSchema,
});

export type IntakePreset = z.infer<typeof intakePresetSchema>;
