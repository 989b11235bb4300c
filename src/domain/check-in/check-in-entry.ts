import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';
import { triggerTagsSchema } from '../entries/trigger-tags';
import { deriveId, idSchema } from '../ids';
import { severitySchema } from '../symptoms/severity';
import type { LocalDate } from '../time/local-date';

const levelSchema = z.int().min(0).max(3);

export const checkInEntrySchema = entryBaseSchema.extend({
  kind: z.literal('dailyCheckIn'),
  /** An unrated symptom is absent from the list. */
  symptomRatings: z.array(z.object({ symptomId: idSchema, severity: severitySchema })),
  physicalEffort: levelSchema.optional(),
  mentalEffort: levelSchema.optional(),
  emotionalEffort: levelSchema.optional(),
  /** 0 is the worst sleep and 3 the best. */
  sleepQuality: levelSchema.optional(),
  uprightHours: z.number().min(0).max(24).optional(),
  triggerTags: triggerTagsSchema,
  hasPostExertionalMalaise: z.boolean(),
});

export type CheckInEntry = z.infer<typeof checkInEntrySchema>;

export function deriveCheckInId(date: LocalDate): string {
  return deriveId(`check-in/${date}`);
}
