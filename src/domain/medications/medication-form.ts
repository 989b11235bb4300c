import { MAX_DOSE_LENGTH } from './medication';
import type { DoseStatus, MedicationEntry } from './medication-entry';
import type { EntryFields } from '../entries/entry-base';
import type { FormResult } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';

export interface MedicationFormValues {
  medicationId?: string;
  doseStatus: DoseStatus;
  dose: string;
}

export function createMedicationFormValues(entry: Partial<MedicationEntry>): MedicationFormValues {
  return {
    medicationId: entry.medicationId,
    doseStatus: entry.doseStatus ?? 'taken',
    dose: entry.dose ?? '',
  };
}

export function parseMedicationForm({
  medicationId,
  doseStatus,
  dose,
}: MedicationFormValues): FormResult<MedicationFormValues, EntryFields<MedicationEntry>> {
  const errors = {
    medicationId: medicationId === undefined ? 'Choose a medication.' : undefined,
    dose: validateTextLength(dose, 'A dose', MAX_DOSE_LENGTH),
  };
  if (medicationId === undefined || errors.dose) return { isValid: false, errors };
  return {
    isValid: true,
    output: { kind: 'medication', medicationId, doseStatus, dose: dose.trim() },
  };
}
