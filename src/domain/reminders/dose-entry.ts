import type { Reminder } from './reminder';
import {
  findNearestDose,
  isSameDose,
  listDefaultDoses,
  listDosesDueAt,
  listScheduledDoses,
  type ScheduledDose,
} from './scheduled-dose';
import type { Entry } from '../entries/entry';
import type { DoseReference, MedicationEntry } from '../medications/medication-entry';

export interface DoseWithEntry extends ScheduledDose {
  /** Undefined until the dose is logged. */
  entry: MedicationEntry | undefined;
}

export function createDoseReference(
  { date, time }: ScheduledDose,
  medicationReminders: readonly Reminder[],
): DoseReference {
  const dayTimes = listScheduledDoses(medicationReminders, date).map((dose) => dose.time);
  return { date, time, dayTimes };
}

/** Follows a dose whose time was changed. Returns undefined for a dose that was only removed. */
function resolveDoseReference(
  reference: DoseReference,
  medicationReminders: readonly Reminder[],
): ScheduledDose | undefined {
  const doses = listScheduledDoses(medicationReminders, reference.date);
  const unchangedDose = doses.find((dose) => dose.time === reference.time);
  if (unchangedDose) return unchangedDose;

  const currentTimes = doses.map((dose) => dose.time);
  const removedTimes = reference.dayTimes.filter((time) => !currentTimes.includes(time));
  const addedDoses = doses.filter((dose) => !reference.dayTimes.includes(dose.time));
  return addedDoses.length === removedTimes.length
    ? addedDoses[removedTimes.indexOf(reference.time)]
    : findNearestDose(addedDoses, reference);
}

export function findEntryDose(
  { scheduledDose, isExtraDose, occurredAt }: MedicationEntry,
  medicationReminders: readonly Reminder[],
): ScheduledDose | undefined {
  // The entry was imported, or saved while its medication had no reminder.
  if (!scheduledDose && !isExtraDose) return listDefaultDoses(medicationReminders, occurredAt)[0];
  const referencedDose = scheduledDose && resolveDoseReference(scheduledDose, medicationReminders);
  return referencedDose ?? listDosesDueAt(medicationReminders, occurredAt)[0];
}

/** Returns the entry that references `dose`, or else one that counts for it by its time. */
export function findDoseEntry(
  dose: ScheduledDose,
  entries: readonly Entry[],
  medicationReminders: readonly Reminder[],
): MedicationEntry | undefined {
  const doseEntries = entries
    .filter((entry) => entry.kind === 'medication')
    .filter((entry) => entry.medicationId === dose.medicationId)
    .filter((entry) => isSameDose(dose, findEntryDose(entry, medicationReminders)));
  return doseEntries.find((entry) => entry.scheduledDose) ?? doseEntries[0];
}
