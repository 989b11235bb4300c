import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';
import { triggerTagsSchema } from '../entries/trigger-tags';
import { deriveId, idSchema } from '../ids';
import { severitySchema } from '../symptoms/severity';
import type { LocalDate } from '../time/local-date';

/** The upper bound of the effort and sleep scales, which start at 0. */
export const MAX_LEVEL = 3;

const levelSchema = z.int().min(0).max(MAX_LEVEL);
const symptomRatingSchema = z.object({ symptomId: idSchema, severity: severitySchema });

export const checkInEntrySchema = entryBaseSchema.extend({
  kind: z.literal('dailyCheckIn'),
  /** An unrated symptom is absent from the list. */
  symptomRatings: z.array(symptomRatingSchema),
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
export type SymptomRating = z.infer<typeof symptomRatingSchema>;

export function deriveCheckInId(date: LocalDate): string {
  return deriveId(`check-in/${date}`);
}
