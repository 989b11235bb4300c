import { z } from 'zod';

import { formatAmount, MAX_FLUID_ML, MAX_SODIUM_MG } from './units';
import { entryBaseSchema } from '../entries/entry-base';
import { joinTextParts, type EntryText, type FormatContext } from '../entries/entry-text';

export const MAX_PRESET_NAME_LENGTH = 40;

export const presetNameSchema = z.string().min(1).max(MAX_PRESET_NAME_LENGTH);

export const intakeAmountsSchema = z.object({
  fluidMl: z.int().min(0).max(MAX_FLUID_ML).optional(),
  sodiumMg: z.int().min(0).max(MAX_SODIUM_MG).optional(),
});

export const intakeEntrySchema = entryBaseSchema
  .extend({
    kind: z.literal('intake'),
    ...intakeAmountsSchema.shape,
    presetName: presetNameSchema.optional(),
  })
  .refine(
    (entry) => entry.fluidMl !== undefined || entry.sodiumMg !== undefined,
    'fluidMl or sodiumMg is required',
  );

export type IntakeAmounts = z.infer<typeof intakeAmountsSchema>;
export type IntakeEntry = z.infer<typeof intakeEntrySchema>;

export function formatIntakeAmounts(
  { fluidMl, sodiumMg }: IntakeAmounts,
  context: FormatContext,
): string {
  return joinTextParts([
    fluidMl !== undefined && formatAmount(fluidMl, context.fluidUnit, context.locale),
    sodiumMg !== undefined && formatAmount(sodiumMg, context.saltUnit, context.locale),
  ]);
}

export function formatIntakeEntry(entry: IntakeEntry, context: FormatContext): EntryText {
  const amountsText = formatIntakeAmounts(entry, context);
  return entry.presetName
    ? { title: entry.presetName, details: amountsText }
    : { title: amountsText, details: '' };
}
