import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';

import { NotificationCard } from './notification-card';
import { isPromptIdentifier } from '../../src/domain/standing-test/test-prompts';
import { MS_PER_SECOND } from '../../src/domain/time/duration';
import type { FakeNotificationService } from '../fakes/fake-notification-service';

const BANNER_DURATION_MS = 15 * MS_PER_SECOND;

/** Presents each new notification. It then remains in the dev panel's notification center. */
export const NotificationBanner = observer(function NotificationBanner({
  notifications,
}: {
  notifications: FakeNotificationService;
}): ReactNode {
  const { deliveredNotifications } = notifications.state.value;
  const [presentedNotifications, setPresentedNotifications] = useState(deliveredNotifications);
  const notification = deliveredNotifications.findLast(
    // The preview is always in the foreground, where the adapter suppresses standing-test prompts.
    (candidate) =>
      !presentedNotifications.includes(candidate) && !isPromptIdentifier(candidate.identifier),
  );

  useEffect(() => {
    const timer = setInterval(() => notifications.deliverDueNotifications(), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [notifications]);

  useEffect(() => {
    const timer = setTimeout(
      () => setPresentedNotifications(deliveredNotifications),
      BANNER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [deliveredNotifications]);

  if (!notification) return null;
  const hideBanner = (): void => setPresentedNotifications(deliveredNotifications);
  return (
    <section aria-label="Notification" className="notification-banner">
      <NotificationCard
        notification={notification}
        onRespond={(action) => {
          hideBanner();
          notifications.sendResponse(notification, action);
        }}
        onDismiss={hideBanner}
      />
    </section>
  );
});
