import { screen } from '@testing-library/react-native';

import {
  answerPermissionPrompt,
  renderAppWithReminders,
} from '../../../tests/support/reminder-app';
import {
  createMedicationReminder,
  createReminderWithRequestCount,
} from '../../../tests/support/reminder-fixtures';
import { pressButton, setSwitch } from '../../../tests/support/user-actions';

function renderList(notificationState = {}, reminders = [createMedicationReminder()]) {
  return renderAppWithReminders(reminders, { url: '/reminders', notificationState });
}

test('shows an empty state', async () => {
  await renderList({}, []);

  expect(screen.getByRole('heading', { name: 'No reminders yet' })).toBeOnTheScreen();
});

test('cancels a reminder that is switched off', async () => {
  const app = await renderList();

  await setSwitch('Tablets', false);

  expect(app.services.notifications.listScheduledRequests()).toEqual([]);
});

test('refuses to switch on a reminder beyond the limit', async () => {
  await renderList({}, [
    createReminderWithRequestCount(60),
    createMedicationReminder({ isEnabled: false }),
  ]);

  await setSwitch('Tablets', true);

  expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 60\. To make room/);
  expect(screen.getByRole('switch', { name: 'Tablets' })).not.toBeChecked();
});

test('marks a reminder as off without the permission', async () => {
  await renderList({ permission: 'blocked' });

  expect(screen.getByText(/off – permission needed/)).toBeOnTheScreen();
});

test('activates reminders when the permission is granted in the prompt', async () => {
  const app = await renderList({ permission: 'requestable' });
  await pressButton('Allow notifications');

  await answerPermissionPrompt(app, true);

  expect(app.services.notifications.listScheduledRequests()).toHaveLength(1);
});

test('opens system settings if the prompt is no longer available', async () => {
  const app = await renderList({ permission: 'blocked' });

  await pressButton('Open phone settings');

  expect(app.services.lifecycle.state.value.isSystemSettingsOpen).toBe(true);
});

test('activates reminders on return from system settings', async () => {
  const app = await renderList({ permission: 'blocked' });
  app.services.notifications.setPermission('granted');

  await app.resumeApp();

  expect(screen.getByRole('switch', { name: 'Tablets' })).toBeChecked();
});

test('shows a scheduling failure in place of the switch', async () => {
  await renderList({ isSchedulingFailing: true });

  expect(screen.getByText(/off – couldn’t be scheduled/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('schedules on a retry after a failure', async () => {
  const app = await renderList({ isSchedulingFailing: true });
  app.services.notifications.state.updateValue({ isSchedulingFailing: false });

  await pressButton('Try again');

  expect(screen.getByRole('switch', { name: 'Tablets' })).toBeChecked();
});

test('fires on time after exact alarms are allowed', async () => {
  const app = await renderList({ hasExactAlarmPermission: false });
  await pressButton('Allow on-time reminders');
  await answerPermissionPrompt(app, true);

  app.services.clock.setTime('2027-01-10T09:00:00-08:00');

  expect(app.services.notifications.listDeliveredNotifications()).toHaveLength(1);
});
