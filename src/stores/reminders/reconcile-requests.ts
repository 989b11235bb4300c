import type { NotificationRequest } from '../../domain/notifications/notification';
import { parseRequestIdentifier } from '../../domain/reminders/reminder-requests';
import type { Services } from '../../services/services';

/**
 * Makes the system's reminder requests equal to `requiredRequests` and leaves all other requests
 * unchanged. Resolves to the identifiers that are confirmed as scheduled. Calls must not overlap.
 */
export async function reconcileRequests(
  requiredRequests: readonly NotificationRequest[],
  { notifications, crashReporter }: Pick<Services, 'notifications' | 'crashReporter'>,
): Promise<Set<string>> {
  const requiredIdentifiers = new Set(requiredRequests.map((request) => request.identifier));
  // Cancelling first keeps the total within the system's limit.
  for (const identifier of await notifications.listScheduledIdentifiers()) {
    if (parseRequestIdentifier(identifier) && !requiredIdentifiers.has(identifier)) {
      await notifications.cancelNotification(identifier);
    }
  }

  // A listed request is rescheduled too: after a time-zone or permission change, Android still
  // lists it although its alarm is wrong or cancelled.
  const acceptedIdentifiers = new Set<string>();
  for (const request of requiredRequests) {
    try {
      await notifications.scheduleNotification(request);
      acceptedIdentifiers.add(request.identifier);
    } catch (error) {
      crashReporter.recordError(error);
    }
  }

  // iOS discards requests beyond its limit without an error.
  const scheduledIdentifiers = await notifications.listScheduledIdentifiers();
  return new Set(scheduledIdentifiers.filter((identifier) => acceptedIdentifiers.has(identifier)));
}
