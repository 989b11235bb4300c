import { z } from 'zod';

import { durationMinutesSchema, entryBaseSchema } from '../entries/entry-base';
import { formatDuration, joinTextParts, type EntryText } from '../entries/entry-text';

export const MAX_ACTIVITY_LENGTH = 40;
export const MAX_TOLERANCE = 5;

export const exerciseEntrySchema = entryBaseSchema.extend({
  kind: z.literal('exercise'),
  activity: z.string().min(1).max(MAX_ACTIVITY_LENGTH),
  durationMinutes: durationMinutesSchema,
  // Imported workouts have neither `tolerance` nor `isPaced`.
  tolerance: z.int().min(1).max(MAX_TOLERANCE).optional(),
  isPaced: z.boolean().optional(),
  healthSampleId: z.string().optional(),
});

export type ExerciseEntry = z.infer<typeof exerciseEntrySchema>;

export function formatExerciseEntry(entry: ExerciseEntry): EntryText {
  return {
    title: `${entry.activity} ${formatDuration(entry.durationMinutes)}`,
    details: joinTextParts([
      entry.tolerance !== undefined && `Tolerance ${entry.tolerance}/${MAX_TOLERANCE}`,
      entry.isPaced !== undefined && (entry.isPaced ? 'Paced' : 'Not paced'),
    ]),
  };
}
