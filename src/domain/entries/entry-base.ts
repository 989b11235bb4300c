import { z } from 'zod';

import type { NumberRule } from '../forms/number-field';
import { createNumberSchema } from '../forms/number-schema';
import { idSchema } from '../ids';
import { utcTimestampSchema, zonedTimestampSchema } from '../time/zoned-timestamp';

export const MAX_NOTE_LENGTH = 1000;

export const DURATION_RULE: NumberRule = {
  label: 'Duration',
  unit: 'min',
  min: 1,
  max: 1440,
  isInteger: true,
};

export const durationMinutesSchema = createNumberSchema(DURATION_RULE);

export const entryBaseSchema = z.object({
  id: idSchema,
  occurredAt: zonedTimestampSchema,
  note: z.string().max(MAX_NOTE_LENGTH),
  source: z.enum(['manual', 'health', 'import']),
  /** Display name of the health store or app that a non-manual entry came from. */
  sourceName: z.string().optional(),
  createdAt: utcTimestampSchema,
  updatedAt: utcTimestampSchema,
});

export type EntryBase = z.infer<typeof entryBaseSchema>;

/** The kind-specific fields of an entry. The condition distributes `Omit` over a union. */
export type EntryFields<KindEntry> = KindEntry extends EntryBase
  ? Omit<KindEntry, keyof EntryBase>
  : never;
