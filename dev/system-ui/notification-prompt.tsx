import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { SystemDialog } from './system-dialog';
import type { FakeNotificationService } from '../fakes/fake-notification-service';

const PROMPT_TEXTS = {
  notifications: { title: 'Allow notifications?', message: 'They can include alerts and sounds.' },
  exactAlarms: { title: 'Alarms & reminders', message: 'Allow this app to set exact alarms?' },
};

export const NotificationPrompt = observer(function NotificationPrompt({
  notifications,
}: {
  notifications: FakeNotificationService;
}): ReactNode {
  const { openPrompt } = notifications.promptState.value;
  if (!openPrompt) return null;
  const { title, message } = PROMPT_TEXTS[openPrompt];
  return (
    <SystemDialog
      title={title}
      buttons={[
        { label: 'Don’t allow', onClick: () => notifications.answerPrompt(false) },
        { label: 'Allow', onClick: () => notifications.answerPrompt(true) },
      ]}
    >
      {message}
    </SystemDialog>
  );
});
