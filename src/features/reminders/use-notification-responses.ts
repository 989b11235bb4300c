import { useEffect, useEffectEvent } from 'react';

import { useEntryNavigation } from '../../components/use-entry-navigation';
import type { NotificationResponse } from '../../domain/notifications/notification';
import { resolveResponseTarget } from '../../domain/reminders/response-target';
import { isPromptIdentifier } from '../../domain/standing-test/test-prompts';
import { useStores } from '../../stores/store-context';

/** Handles each notification tap, including the one that launched the app. Call it in one layout. */
export function useNotificationResponses(): void {
  const { services, device, doses, entrySheet, reminders, reminderScheduler, standingTest } =
    useStores();
  const { openNewEntry } = useEntryNavigation();

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    // A response can arrive before the foreground event that refreshes the date and time zone.
    device.refreshState();
    // Android keeps a notification after one of its action buttons is pressed.
    reminderScheduler.dismissNotification(response.identifier);

    if (isPromptIdentifier(response.identifier)) {
      // The prompt of a test that has timed out must not open the preparation of a new one.
      standingTest.resumeSession();
      if (!standingTest.session) return;
    }

    const target = resolveResponseTarget(
      response,
      reminders.value,
      device.lastTickMs,
      device.timeZone,
    );
    if (!target) return;
    if (target.type === 'dose') doses.logDose(target.dose, target.action);
    else if (target.medicationId === undefined) openNewEntry(target.entryKind);
    else entrySheet.openSheet({ kind: 'medication', medicationId: target.medicationId });
  });

  useEffect(
    () => services.notifications.addResponseListener((response) => handleResponse(response)),
    [services],
  );
}
