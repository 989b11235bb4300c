import { z } from 'zod';

import { durationMinutesSchema, entryBaseSchema } from '../entries/entry-base';
import { formatDuration, joinTextParts, type EntryText } from '../entries/entry-text';
import { triggerTagsSchema } from '../entries/trigger-tags';
import { heartRateSchema, POSITION_LABELS, positionSchema } from '../vitals/measurements';

export const episodeTypeSchema = z.enum(['tachycardia', 'presyncope', 'syncope']);
export type EpisodeType = z.infer<typeof episodeTypeSchema>;
export const EPISODE_TYPE_LABELS: Record<EpisodeType, string> = {
  tachycardia: 'Racing heart',
  presyncope: 'Near-faint',
  syncope: 'Faint',
};

export const episodeEntrySchema = entryBaseSchema.extend({
  kind: z.literal('episode'),
  episodeType: episodeTypeSchema,
  peakHeartRate: heartRateSchema.optional(),
  durationMinutes: durationMinutesSchema.optional(),
  position: positionSchema.optional(),
  triggerTags: triggerTagsSchema,
});

export type EpisodeEntry = z.infer<typeof episodeEntrySchema>;

export function formatEpisodeEntry(entry: EpisodeEntry): EntryText {
  return {
    title: joinTextParts([
      EPISODE_TYPE_LABELS[entry.episodeType],
      entry.peakHeartRate !== undefined && `${entry.peakHeartRate} bpm`,
    ]),
    details: joinTextParts([
      entry.durationMinutes !== undefined && formatDuration(entry.durationMinutes),
      entry.position && POSITION_LABELS[entry.position],
      entry.triggerTags.join(', '),
    ]),
  };
}
