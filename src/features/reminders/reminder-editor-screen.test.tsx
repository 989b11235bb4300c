import { screen } from '@testing-library/react-native';

import { MIDODRINE } from '../../../tests/support/entry-fixtures';
import {
  answerPermissionPrompt,
  renderAppWithReminders,
} from '../../../tests/support/reminder-app';
import {
  createMedicationReminder,
  createReminderWithRequestCount,
} from '../../../tests/support/reminder-fixtures';
import {
  fillField,
  pressButton,
  selectRadio,
  selectTime,
  toggleCheckbox,
} from '../../../tests/support/user-actions';

function renderEditor(reminders = [], notificationState = {}) {
  return renderAppWithReminders(reminders, { url: '/reminders/edit', notificationState });
}

async function openStoredReminder(overrides = {}) {
  const app = await renderAppWithReminders([createMedicationReminder(overrides)], {
    url: '/reminders',
  });
  await pressButton(/^Tablets/);
  return app;
}

test('saves the selected medication, times and weekdays', async () => {
  const app = await renderEditor();
  await selectRadio('Midodrine');
  await pressButton('Add a time');
  await selectRadio('Some days');
  await toggleCheckbox('Monday');

  await pressButton('Save');

  expect(app.stores.reminders.value).toMatchObject([
    { medicationId: MIDODRINE.id, times: ['09:00', '13:00'], weekdays: [1] },
  ]);
});

test('shows when the reminder fires next', async () => {
  await renderEditor();

  await selectTime('Time 1', '15:00');

  expect(screen.getByText('Next: Today at 3:00 PM')).toBeOnTheScreen();
});

test('previews the label on the lock screen', async () => {
  await renderEditor();

  await fillField('Label', 'Tea time');

  expect(screen.getByText('Tea time')).toBeOnTheScreen();
});

test('refuses to save beyond the limit', async () => {
  await renderEditor([createReminderWithRequestCount(60)]);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/the limit is 60/);
});

test('keeps the reminder if the permission is denied after saving', async () => {
  const app = await renderEditor([], { permission: 'requestable' });
  await pressButton('Save');

  await answerPermissionPrompt(app, false);

  expect(
    screen.getByRole('button', { name: /^Medication reminder.*permission needed/s }),
  ).toBeOnTheScreen();
});

test('cancels the notification of a removed time', async () => {
  const app = await openStoredReminder({ times: ['09:00', '13:00'] });
  await pressButton('Remove time 1');

  await pressButton('Save');

  expect(app.services.notifications.listScheduledRequests()).toMatchObject([
    { trigger: { time: '13:00' } },
  ]);
});

test('cancels the notifications of a deleted reminder', async () => {
  const app = await openStoredReminder();
  await pressButton('Delete');

  await app.pressDialogButton('Delete');

  expect(app.services.notifications.listScheduledRequests()).toEqual([]);
});

test('stays open with an error if the write fails', async () => {
  const app = await renderEditor();
  app.services.keyValueStore.failWritesAfter(0);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
});
