import { mergeById, type IdReplacements } from './merge-records';
import { normalizeName } from '../lists/named-item';
import type { Reminder } from '../reminders/reminder';

function replaceMedicationId(reminder: Reminder, idReplacements: IdReplacements): Reminder {
  if (reminder.kind !== 'medication' || reminder.medicationId === undefined) return reminder;
  const medicationId = idReplacements.get(reminder.medicationId) ?? reminder.medicationId;
  return { ...reminder, medicationId };
}

/** Equal for reminders that prompt for the same thing at the same times. */
function getReminderKey(reminder: Reminder): string {
  const { kind, label, times, weekdays } = reminder;
  const target = reminder.kind === 'tracking' ? reminder.entryKind : reminder.medicationId;
  return [kind, target ?? normalizeName(label), [...times].sort(), [...weekdays].sort()].join('/');
}

/**
 * A reminder that was set up on both phones becomes one. Stored reminders stay first, which gives
 * them priority within the notification limit.
 */
export function mergeReminders(
  storedReminders: readonly Reminder[],
  incomingReminders: readonly Reminder[],
  idReplacements: IdReplacements,
): readonly Reminder[] {
  const storedIds = new Set(storedReminders.map(({ id }) => id));
  const incomingIds = new Set(incomingReminders.map(({ id }) => id));
  const unmatchedIdsByKey = new Map(
    storedReminders
      .filter(({ id }) => !incomingIds.has(id))
      .map((reminder) => [getReminderKey(reminder), reminder.id]),
  );
  const reminders = incomingReminders
    .map((reminder) => replaceMedicationId(reminder, idReplacements))
    .map((reminder) => {
      if (storedIds.has(reminder.id)) return reminder;
      return { ...reminder, id: unmatchedIdsByKey.get(getReminderKey(reminder)) ?? reminder.id };
    });
  return mergeById(storedReminders, reminders);
}
