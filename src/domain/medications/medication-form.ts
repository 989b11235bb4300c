import { MAX_DOSE_LENGTH } from './medication';
import type { DoseStatus, MedicationEntry } from './medication-entry';
import type { EntryFields } from '../entries/entry-base';
import { hasErrors, type FormResult } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';

export interface MedicationFormValues {
  medicationId?: string;
  /** Undefined until the user selects one, so that the default follows the medication and time. */
  doseStatus?: DoseStatus;
  dose: string;
  /** Confirms a further entry while the due dose is already logged. */
  isExtraDose: boolean;
}

/** What the medication's schedule implies for an entry at the selected time. */
export interface DoseRules {
  defaultStatus: DoseStatus;
  isDoseLogged: boolean;
}

export function createMedicationFormValues(entry: Partial<MedicationEntry>): MedicationFormValues {
  return {
    medicationId: entry.medicationId,
    doseStatus: entry.doseStatus,
    dose: entry.dose ?? '',
    isExtraDose: false,
  };
}

export function parseMedicationForm(
  { medicationId, doseStatus, dose, isExtraDose }: MedicationFormValues,
  { defaultStatus, isDoseLogged }: DoseRules,
): FormResult<MedicationFormValues, EntryFields<MedicationEntry>> {
  const errors = {
    medicationId: medicationId === undefined ? 'Choose a medication.' : undefined,
    isExtraDose:
      isDoseLogged && !isExtraDose
        ? 'This dose is already logged. To add another, choose “This is an extra dose”.'
        : undefined,
    dose: validateTextLength(dose, 'A dose', MAX_DOSE_LENGTH),
  };
  if (medicationId === undefined || hasErrors(errors)) return { isValid: false, errors };
  return {
    isValid: true,
    output: {
      kind: 'medication',
      medicationId,
      doseStatus: doseStatus ?? defaultStatus,
      dose: dose.trim(),
    },
  };
}
