import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';
import { joinTextParts, type EntryText } from '../entries/entry-text';

export const MAX_MOOD_RATING = 5;

const ratingSchema = z.int().min(1).max(MAX_MOOD_RATING);

export const moodEntrySchema = entryBaseSchema
  .extend({
    kind: z.literal('mood'),
    mood: ratingSchema.optional(),
    energy: ratingSchema.optional(),
  })
  .refine(
    (entry) => entry.mood !== undefined || entry.energy !== undefined,
    'mood or energy is required',
  );

export type MoodEntry = z.infer<typeof moodEntrySchema>;

export function formatMoodEntry({ mood, energy }: MoodEntry): EntryText {
  return {
    title: joinTextParts([
      mood !== undefined && `Mood ${mood}/${MAX_MOOD_RATING}`,
      energy !== undefined && `Energy ${energy}/${MAX_MOOD_RATING}`,
    ]),
    details: '',
  };
}
