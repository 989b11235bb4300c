import { MAX_DOSE_LENGTH } from './medication';
import type { DoseStatus, MedicationEntry } from './medication-entry';
import type { EntryFields } from '../entries/entry-base';
import { hasErrors, type FormResult } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';

export interface MedicationFormValues {
  medicationId?: string;
  /** Undefined until the user selects one, so that the default follows the medication and time. */
  doseOptionKey?: string;
  /** Undefined until the user selects one, as `doseOptionKey` is. */
  doseStatus?: DoseStatus;
  dose: string;
}

/** The fields that the medication's schedule determines. The user can override `doseStatus`. */
export type ScheduleFields = Pick<MedicationEntry, 'scheduledDose' | 'isExtraDose' | 'doseStatus'>;

export function createMedicationFormValues(entry: Partial<MedicationEntry>): MedicationFormValues {
  return { medicationId: entry.medicationId, doseStatus: entry.doseStatus, dose: entry.dose ?? '' };
}

/** `scheduleFields` is undefined while the user has yet to select a dose option. */
export function parseMedicationForm(
  { medicationId, doseStatus, dose }: MedicationFormValues,
  scheduleFields: ScheduleFields | undefined,
): FormResult<MedicationFormValues, EntryFields<MedicationEntry>> {
  const errors = {
    medicationId: medicationId === undefined ? 'Choose a medication.' : undefined,
    doseOptionKey: scheduleFields ? undefined : 'To save, confirm which dose this is.',
    dose: validateTextLength(dose, 'A dose', MAX_DOSE_LENGTH),
  };
  if (medicationId === undefined || !scheduleFields || hasErrors(errors)) {
    return { isValid: false, errors };
  }
  return {
    isValid: true,
    output: {
      kind: 'medication',
      medicationId,
      dose: dose.trim(),
      doseStatus: doseStatus ?? scheduleFields.doseStatus,
      // Present even if undefined, so that an edit clears the stored values.
      scheduledDose: scheduleFields.scheduledDose,
      isExtraDose: scheduleFields.isExtraDose,
    },
  };
}
