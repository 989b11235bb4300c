import { mergeById, type IdReplacements } from './merge-records';
import type { Reminder } from '../reminders/reminder';

function replaceMedicationId(reminder: Reminder, idReplacements: IdReplacements): Reminder {
  if (reminder.kind !== 'medication' || reminder.medicationId === undefined) return reminder;
  const medicationId = idReplacements.get(reminder.medicationId) ?? reminder.medicationId;
  return { ...reminder, medicationId };
}

/** Stored reminders stay first, which gives them priority within the notification limit. */
export function mergeReminders(
  storedReminders: readonly Reminder[],
  incomingReminders: readonly Reminder[],
  idReplacements: IdReplacements,
): readonly Reminder[] {
  return mergeById(
    storedReminders,
    incomingReminders.map((reminder) => replaceMedicationId(reminder, idReplacements)),
  );
}
