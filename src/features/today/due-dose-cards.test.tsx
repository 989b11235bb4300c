import { screen } from '@testing-library/react-native';

import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';
import { renderAppWithReminders } from '../../../tests/support/reminder-app';
import { createMedicationReminder } from '../../../tests/support/reminder-fixtures';
import { advanceClock } from '../../../tests/support/settle-app';
import { pressButton } from '../../../tests/support/user-actions';
import { MS_PER_MINUTE } from '../../domain/time/duration';

const TAKEN_BUTTON_NAME = /^Taken, Midodrine 2.5 mg/;

test('logs a due dose in one tap', async () => {
  const app = await renderAppWithReminders([createMedicationReminder()]);

  await pressButton(TAKEN_BUTTON_NAME);

  expect(app.stores.journal.getEntries(TODAY)).toMatchObject([{ doseStatus: 'taken' }]);
});

test('replaces the button with a confirmation', async () => {
  await renderAppWithReminders([createMedicationReminder()]);

  await pressButton(TAKEN_BUTTON_NAME);

  expect(screen.getByText('Logged')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: TAKEN_BUTTON_NAME })).toBeNull();
});

test('removes the confirmation after a minute', async () => {
  await renderAppWithReminders([createMedicationReminder()]);
  await pressButton(TAKEN_BUTTON_NAME);

  await advanceClock(MS_PER_MINUTE);

  expect(screen.queryByText('Logged')).toBeNull();
});

test('offers the dose again after undo', async () => {
  await renderAppWithReminders([createMedicationReminder()]);
  await pressButton(TAKEN_BUTTON_NAME);

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: TAKEN_BUTTON_NAME })).toBeOnTheScreen();
});

test('shows a dose that becomes due while Today is open', async () => {
  await renderAppWithReminders([createMedicationReminder({ times: ['10:12'] })]);

  await advanceClock(MS_PER_MINUTE);

  expect(screen.getByText('Due 10:12 AM')).toBeOnTheScreen();
});

test('shows a due dose without the notification permission', async () => {
  await renderAppWithReminders([createMedicationReminder()], {
    notificationState: { permission: 'blocked' },
  });

  expect(screen.getByText('Due 9:00 AM')).toBeOnTheScreen();
});

test('shows a dose that was taken late on the previous day beside the due one', async () => {
  await renderAppWithReminders([createMedicationReminder()], {
    entries: [createEntryFixture('medication', { occurredAt: '2027-01-08T23:00:00-08:00' })],
  });

  expect(screen.getByText(/Last taken yesterday, 11:00\sPM/)).toBeOnTheScreen();
});
