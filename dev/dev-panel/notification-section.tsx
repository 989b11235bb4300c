import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { CheckboxControl, PanelSection, SelectControl } from './controls';
import type { NotificationResponse } from '../../src/domain/notifications/notification';
import { toUtcTimestamp } from '../../src/domain/time/zoned-timestamp';
import type { NotificationPermission } from '../../src/services/notification-service';
import type { FakeServices } from '../fakes/create-fake-services';
import type { DeliveredNotification } from '../fakes/fake-notification-service';
import { NotificationCard } from '../system-ui/notification-card';

const PERMISSIONS: NotificationPermission[] = ['requestable', 'granted', 'blocked'];

export const NotificationSection = observer(function NotificationSection({
  services: { clock, lifecycle, notifications },
}: {
  services: FakeServices;
}): ReactNode {
  const [isColdStart, setIsColdStart] = useState(false);
  const state = notifications.state.value;
  const triggerTimesMs = state.scheduledNotifications.map(({ triggerMs }) => triggerMs);

  function updateState(changes: Partial<typeof state>): void {
    notifications.state.updateValue(changes);
    lifecycle.returnToForeground();
  }

  function advanceToNextNotification(): void {
    clock.setTime(toUtcTimestamp(Math.min(...triggerTimesMs)));
    lifecycle.returnToForeground();
  }

  function sendResponse(
    notification: DeliveredNotification,
    action: NotificationResponse['action'],
  ): void {
    if (isColdStart) notifications.removeResponseListener();
    notifications.sendResponse(notification, action);
    if (isColdStart) location.assign('/');
  }

  return (
    <PanelSection title="Notifications">
      <SelectControl
        label="Notification permission"
        options={PERMISSIONS}
        value={state.permission}
        onChange={(permission) => updateState({ permission })}
      />
      <CheckboxControl
        label="Exact alarms allowed (Android)"
        isChecked={state.hasExactAlarmPermission}
        onChange={(hasExactAlarmPermission) => updateState({ hasExactAlarmPermission })}
      />
      <CheckboxControl
        label="Scheduling fails"
        isChecked={state.isSchedulingFailing}
        onChange={(isSchedulingFailing) => updateState({ isSchedulingFailing })}
      />
      <p>
        {triggerTimesMs.length} scheduled, {state.deliveredNotifications.length} delivered
      </p>
      {triggerTimesMs.length > 0 && (
        <button onClick={advanceToNextNotification}>Advance to the next notification</button>
      )}
      {state.deliveredNotifications.length > 0 && (
        <CheckboxControl
          label="A tap below is a cold start"
          isChecked={isColdStart}
          onChange={setIsColdStart}
        />
      )}
      {state.deliveredNotifications.toReversed().map((notification) => (
        <NotificationCard
          key={notification.identifier}
          notification={notification}
          onRespond={(action) => sendResponse(notification, action)}
          onDismiss={() => void notifications.dismissNotification(notification.identifier)}
        />
      ))}
    </PanelSection>
  );
});
