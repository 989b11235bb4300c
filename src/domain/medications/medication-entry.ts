import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';
import type { EntryText, FormatContext } from '../entries/entry-text';
import { idSchema } from '../ids';
import { formatMedication, medicationSchema } from './medication';

export const doseStatusSchema = z.enum(['taken', 'late', 'skipped']);
export type DoseStatus = z.infer<typeof doseStatusSchema>;
export const DOSE_STATUS_LABELS: Record<DoseStatus, string> = {
  taken: 'Taken',
  late: 'Taken late',
  skipped: 'Skipped',
};

export const medicationEntrySchema = entryBaseSchema.extend({
  kind: z.literal('medication'),
  medicationId: idSchema,
  /** The dose at the time of logging. Editing the medication does not change it. */
  dose: medicationSchema.shape.dose,
  doseStatus: doseStatusSchema,
});

export type MedicationEntry = z.infer<typeof medicationEntrySchema>;

export function formatMedicationEntry(entry: MedicationEntry, context: FormatContext): EntryText {
  const name = context.getMedicationName(entry.medicationId);
  return {
    title: formatMedication({ name, dose: entry.dose }),
    details: DOSE_STATUS_LABELS[entry.doseStatus],
  };
}
