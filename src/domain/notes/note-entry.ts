import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';

export const noteEntrySchema = entryBaseSchema.extend({ kind: z.literal('note') });

export type NoteEntry = z.infer<typeof noteEntrySchema>;
