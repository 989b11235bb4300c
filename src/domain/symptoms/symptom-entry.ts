import { z } from 'zod';

import { durationMinutesSchema, entryBaseSchema } from '../entries/entry-base';
import {
  formatDuration,
  joinTextParts,
  type EntryText,
  type FormatContext,
} from '../entries/entry-text';
import { triggerTagsSchema } from '../entries/trigger-tags';
import { idSchema } from '../ids';
import { MAX_SEVERITY, severitySchema } from './severity';

export const symptomEntrySchema = entryBaseSchema.extend({
  kind: z.literal('symptom'),
  symptomId: idSchema,
  severity: severitySchema,
  durationMinutes: durationMinutesSchema.optional(),
  triggerTags: triggerTagsSchema,
});

export type SymptomEntry = z.infer<typeof symptomEntrySchema>;

export function formatSymptomEntry(entry: SymptomEntry, context: FormatContext): EntryText {
  return {
    title: `${context.getSymptomName(entry.symptomId)} ${entry.severity}/${MAX_SEVERITY}`,
    details: joinTextParts([
      entry.durationMinutes !== undefined && formatDuration(entry.durationMinutes),
      entry.triggerTags.join(', '),
    ]),
  };
}
