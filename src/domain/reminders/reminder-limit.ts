import type { Reminder } from './reminder';
import { computeRequiredRequests } from './reminder-requests';

/** iOS retains 64 requests, and a running standing test needs four of them. */
const MAX_REMINDER_REQUEST_COUNT = 60;

/** `otherReminders` excludes the stored version of `reminder`. */
export function validateRequestLimit(
  reminder: Reminder,
  otherReminders: readonly Reminder[],
): string | undefined {
  const requestCount = computeRequiredRequests([reminder, ...otherReminders]).length;
  if (!reminder.isEnabled || requestCount <= MAX_REMINDER_REQUEST_COUNT) return undefined;
  return (
    `That makes ${requestCount} scheduled notifications, and the limit is ${MAX_REMINDER_REQUEST_COUNT}. ` +
    'To make room, remove a time, switch off another reminder, or repeat every day, which counts once per time.'
  );
}

/** Disables each reminder that does not fit in the limit together with those before it. */
export function disableRemindersOverLimit(reminders: readonly Reminder[]): Reminder[] {
  const limitedReminders: Reminder[] = [];
  for (const reminder of reminders) {
    const isOverLimit = validateRequestLimit(reminder, limitedReminders) !== undefined;
    limitedReminders.push(isOverLimit ? { ...reminder, isEnabled: false } : reminder);
  }
  return limitedReminders;
}
