import {
  getReminderMedicationId,
  isEveryDay,
  type Reminder,
  type ReminderSchedule,
} from './reminder';
import type { NotificationRequest, NotificationTrigger } from '../notifications/notification';
import type { LocalTime } from '../time/zoned-timestamp';

export const REMINDER_NOTIFICATION_BODY = 'Tap to log it.';

const IDENTIFIER_PREFIX = 'reminder';

type RepeatingTrigger = Exclude<NotificationTrigger, { type: 'date' }>;

/** An every-day schedule needs one trigger per time; any other, one per time and weekday. */
export function listReminderTriggers({ times, weekdays }: ReminderSchedule): RepeatingTrigger[] {
  if (isEveryDay(weekdays)) return times.map((time) => ({ type: 'daily', time }));
  return times.flatMap((time) => weekdays.map((weekday) => ({ type: 'weekly', weekday, time })));
}

/** Returns `reminder/<reminderId>/<HH:mm>/<weekday or "daily">`. */
function formatRequestIdentifier(reminderId: string, trigger: RepeatingTrigger): string {
  const recurrence = trigger.type === 'weekly' ? trigger.weekday : 'daily';
  return [IDENTIFIER_PREFIX, reminderId, trigger.time, recurrence].join('/');
}

/** Returns the identifier of the request that fires on `weekday` at `time`. */
export function getRequestIdentifier(reminder: Reminder, weekday: number, time: LocalTime): string {
  return formatRequestIdentifier(
    reminder.id,
    isEveryDay(reminder.weekdays) ? { type: 'daily', time } : { type: 'weekly', weekday, time },
  );
}

/** Returns undefined if the request does not belong to a reminder. */
export function parseRequestIdentifier(
  identifier: string,
): { reminderId: string; time: LocalTime } | undefined {
  const [prefix, reminderId, time] = identifier.split('/');
  return prefix === IDENTIFIER_PREFIX && reminderId && time ? { reminderId, time } : undefined;
}

export function computeRequiredRequests(reminders: readonly Reminder[]): NotificationRequest[] {
  return reminders
    .filter((reminder) => reminder.isEnabled)
    .flatMap((reminder) =>
      listReminderTriggers(reminder).map((trigger) => ({
        identifier: formatRequestIdentifier(reminder.id, trigger),
        title: reminder.label,
        body: REMINDER_NOTIFICATION_BODY,
        trigger,
        hasDoseActions: getReminderMedicationId(reminder) !== undefined,
      })),
    );
}
