import { act } from '@testing-library/react-native';

import { arrangeReminders } from './reminder-fixtures';
import { renderApp } from './render-app';
import { settleApp } from './settle-app';

/** Renders the app with MIDODRINE and `reminders`. `notificationState` overrides the fake's state. */
export function renderAppWithReminders(reminders, { notificationState = {}, ...options } = {}) {
  return renderApp({
    ...options,
    arrange: (stores, services) => {
      arrangeReminders(stores, services, reminders);
      services.notifications.state.updateValue(notificationState);
    },
  });
}

export async function tapNotification(app, title, action = 'open') {
  await act(() => app.services.notifications.tapNotification(title, action));
  await settleApp();
}

export async function answerPermissionPrompt(app, isAllowed) {
  await act(() => app.services.notifications.answerPrompt(isAllowed));
  await settleApp();
}
