import { z } from 'zod';

import { ENTRY_KINDS } from '../entries/entry';
import { idSchema } from '../ids';
import { localTimeSchema, utcTimestampSchema } from '../time/zoned-timestamp';

export const MAX_REMINDER_LABEL_LENGTH = 40;
export const ALL_WEEKDAYS: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

function hasUniqueItems(items: readonly unknown[]): boolean {
  return new Set(items).size === items.length;
}

const reminderBaseSchema = z.object({
  id: idSchema,
  label: z.string().min(1).max(MAX_REMINDER_LABEL_LENGTH),
  times: z.array(localTimeSchema).min(1).refine(hasUniqueItems),
  /** 0 for Sunday through 6 for Saturday. */
  weekdays: z.array(z.int().min(0).max(6)).min(1).refine(hasUniqueItems),
  isEnabled: z.boolean(),
  updatedAt: utcTimestampSchema,
});

export const reminderSchema = z.discriminatedUnion('kind', [
  reminderBaseSchema.extend({ kind: z.literal('medication'), medicationId: idSchema.optional() }),
  reminderBaseSchema.extend({
    kind: z.literal('tracking'),
    /** The form that a tap on the notification opens. */
    entryKind: z.enum(ENTRY_KINDS),
  }),
]);

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderSchedule = Pick<Reminder, 'times' | 'weekdays'>;

export const REMINDER_KINDS: readonly Reminder['kind'][] = ['medication', 'tracking'];
export const REMINDER_KIND_LABELS: Record<Reminder['kind'], string> = {
  medication: 'Medication',
  tracking: 'Tracking',
};

export function getReminderMedicationId(reminder: Reminder): string | undefined {
  return reminder.kind === 'medication' ? reminder.medicationId : undefined;
}

/** Returns the enabled reminders that name the medication. */
export function filterMedicationReminders(
  reminders: readonly Reminder[],
  medicationId: string,
): Reminder[] {
  return reminders.filter(
    (reminder) => reminder.isEnabled && getReminderMedicationId(reminder) === medicationId,
  );
}

export function isEveryDay(weekdays: readonly number[]): boolean {
  return weekdays.length === ALL_WEEKDAYS.length;
}
