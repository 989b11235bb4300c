import { createTestStores } from '../../../tests/support/create-test-stores';
import { MIDODRINE } from '../../../tests/support/entry-fixtures';
import {
  createMedicationReminder,
  createReminderWithRequestCount,
  createStoresWithReminders,
  createTrackingReminder,
} from '../../../tests/support/reminder-fixtures';

test('keeps a saved reminder after a restart', async () => {
  const { stores, services } = await createStoresWithReminders([]);
  const reminder = createTrackingReminder();

  stores.reminders.saveReminder(reminder);

  expect(createTestStores(services).stores.reminders.value).toEqual([
    { ...reminder, updatedAt: '2027-01-09T17:41:00.000Z' },
  ]);
});

test('accepts the 60th request', async () => {
  const { stores } = await createStoresWithReminders([createReminderWithRequestCount(59)]);

  expect(stores.reminders.validateReminder(createTrackingReminder())).toBeUndefined();
});

test('rejects the 61st request and says how to make room', async () => {
  const { stores } = await createStoresWithReminders([createReminderWithRequestCount(60)]);

  expect(stores.reminders.validateReminder(createTrackingReminder())).toMatch(
    /61 scheduled notifications, and the limit is 60\. To make room, remove a time/,
  );
});

test('counts an edited reminder once toward the limit', async () => {
  const reminder = createReminderWithRequestCount(60);
  const { stores } = await createStoresWithReminders([reminder]);

  expect(stores.reminders.validateReminder({ ...reminder, label: 'Renamed' })).toBeUndefined();
});

test('restores a disabled Monday reminder without scheduling it', async () => {
  const { stores, services } = await createStoresWithReminders([]);
  const reminder = createTrackingReminder({ weekdays: [1], isEnabled: false });

  stores.reminders.replaceReminders([reminder]);
  await jest.advanceTimersByTimeAsync(0);

  expect(stores.reminders.value).toEqual([reminder]);
  expect(services.notifications.listScheduledRequests()).toEqual([]);
});

test('restores a reminder beyond the limit as disabled', async () => {
  const { stores } = await createStoresWithReminders([]);

  const disabledCount = stores.reminders.replaceReminders(
    [59, 2, 1].map(createReminderWithRequestCount),
  );

  expect(disabledCount).toBe(1);
  expect(stores.reminders.value.map((reminder) => reminder.isEnabled)).toEqual([true, false, true]);
});

test('restores a reminder of an archived medication as disabled', async () => {
  const { stores } = await createStoresWithReminders([]);
  stores.medications.saveItem({ ...MIDODRINE, isArchived: true });

  stores.reminders.replaceReminders([createMedicationReminder()]);

  expect(stores.reminders.value).toMatchObject([{ isEnabled: false }]);
});

test('disables only the reminders of the given medication', async () => {
  const { stores } = await createStoresWithReminders([
    createMedicationReminder(),
    createTrackingReminder(),
  ]);

  stores.reminders.disableMedicationReminders(MIDODRINE.id);

  expect(stores.reminders.value.map((reminder) => reminder.isEnabled)).toEqual([false, true]);
});
