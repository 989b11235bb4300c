import { z } from 'zod';

import { hasErrors, type FormResult } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';
import { idSchema } from '../ids';
import { trimName, validateName } from '../lists/named-item';
import { utcTimestampSchema } from '../time/zoned-timestamp';

export const MAX_MEDICATION_NAME_LENGTH = 60;
export const MAX_DOSE_LENGTH = 30;

export const medicationSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_MEDICATION_NAME_LENGTH),
  dose: z.string().max(MAX_DOSE_LENGTH),
  isArchived: z.boolean(),
  updatedAt: utcTimestampSchema,
});

export type Medication = z.infer<typeof medicationSchema>;
type MedicationDetails = Pick<Medication, 'name' | 'dose'>;

export function formatMedication({ name, dose }: MedicationDetails): string {
  return `${name} ${dose}`.trim();
}

export function parseMedicationDetails(
  values: MedicationDetails,
  otherMedications: readonly Medication[],
): FormResult<MedicationDetails, MedicationDetails> {
  const errors = {
    name: validateName(values.name, MAX_MEDICATION_NAME_LENGTH, otherMedications),
    dose: validateTextLength(values.dose, 'A dose', MAX_DOSE_LENGTH),
  };
  if (hasErrors(errors)) return { isValid: false, errors };
  return { isValid: true, output: { name: trimName(values.name), dose: values.dose.trim() } };
}
