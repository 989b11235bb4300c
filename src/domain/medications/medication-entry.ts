import { z } from 'zod';

import { entryBaseSchema } from '../entries/entry-base';
import type { EntryText, FormatContext } from '../entries/entry-text';
import { idSchema } from '../ids';
import { formatMedication, medicationSchema } from './medication';
import { localDateSchema } from '../time/local-date';
import { localTimeSchema } from '../time/zoned-timestamp';

export const doseStatusSchema = z.enum(['taken', 'late', 'skipped']);
export type DoseStatus = z.infer<typeof doseStatusSchema>;
export const DOSE_STATUS_LABELS: Record<DoseStatus, string> = {
  taken: 'Taken',
  late: 'Taken late',
  skipped: 'Skipped',
};

const doseReferenceSchema = z.object({
  date: localDateSchema,
  time: localTimeSchema,
  /** The medication's times on `date` at the time of logging. Tells a moved time from a removed one. */
  dayTimes: z.array(localTimeSchema),
});
export type DoseReference = z.infer<typeof doseReferenceSchema>;

export const medicationEntrySchema = entryBaseSchema.extend({
  kind: z.literal('medication'),
  medicationId: idSchema,
  /** The dose at the time of logging. Editing the medication does not change it. */
  dose: medicationSchema.shape.dose,
  doseStatus: doseStatusSchema,
  /** The scheduled dose that this entry logs. */
  scheduledDose: doseReferenceSchema.optional(),
  /** True if the user logged it in addition to the scheduled doses. */
  isExtraDose: z.boolean().optional(),
});

export type MedicationEntry = z.infer<typeof medicationEntrySchema>;

export function formatMedicationEntry(entry: MedicationEntry, context: FormatContext): EntryText {
  const name = context.getMedicationName(entry.medicationId);
  return {
    title: formatMedication({ name, dose: entry.dose }),
    details: DOSE_STATUS_LABELS[entry.doseStatus],
  };
}
