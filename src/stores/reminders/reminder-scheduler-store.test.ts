import {
  createMedicationReminder,
  createReminderWithRequestCount,
  createStoresWithReminders,
} from '../../../tests/support/reminder-fixtures';
import { MS_PER_MINUTE } from '../../domain/time/duration';
import { AppStore } from '../app-store';

const REMINDER = createMedicationReminder();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchStores(reminders) {
  const { services } = await createStoresWithReminders(reminders);
  await services.notifications.clearAllNotifications();
  const appStore = new AppStore(services);
  appStore.startStores();
  await flushPromises();
  return { appStore, stores: appStore.state.stores, ...services };
}

function scheduleStandingTestPrompts(notifications, promptCount) {
  const trigger = { type: 'date', epochMs: Date.now() + MS_PER_MINUTE };
  return Promise.all(
    Array.from({ length: promptCount }, (_, index) =>
      notifications.scheduleNotification({
        identifier: `standing-test-${index}`,
        title: 'Prompt',
        body: '',
        trigger,
      }),
    ),
  );
}

test('schedules the stored reminders at launch', async () => {
  const { notifications } = await launchStores([REMINDER]);

  expect(notifications.listScheduledRequests()).toMatchObject([{ title: 'Tablets' }]);
});

test('schedules only 10:15 after a reminder moves from 09:00 to 10:15', async () => {
  const { stores, notifications } = await launchStores([REMINDER]);

  stores.reminders.saveReminder({ ...REMINDER, times: ['10:15'] });
  await flushPromises();

  expect(notifications.listScheduledRequests()).toMatchObject([{ trigger: { time: '10:15' } }]);
});

test('fires at 20:00 local time after a time-zone change', async () => {
  const { clock, lifecycle, notifications } = await launchStores([
    { ...REMINDER, times: ['20:00'] },
  ]);

  clock.setTimeZone('America/New_York');
  lifecycle.returnToForeground();
  await flushPromises();
  clock.setTime('2027-01-09T23:59:00-05:00');

  expect(notifications.listDeliveredNotifications()).toMatchObject([
    { deliveredAtMs: Date.parse('2027-01-09T20:00:00-05:00') },
  ]);
});

test('fires at 20:00 local time after a DST change', async () => {
  const { clock, notifications } = await launchStores([{ ...REMINDER, times: ['20:00'] }]);

  clock.setTime('2027-03-14T23:59:00-07:00');

  expect(notifications.listDeliveredNotifications()).toMatchObject([
    { deliveredAtMs: Date.parse('2027-03-14T20:00:00-07:00') },
  ]);
});

test('keeps a standing test’s prompt when the last reminder is deleted', async () => {
  const { stores, notifications } = await launchStores([REMINDER]);
  await scheduleStandingTestPrompts(notifications, 1);

  stores.reminders.deleteReminder(REMINDER.id);
  await flushPromises();

  expect(await notifications.listScheduledIdentifiers()).toEqual(['standing-test-0']);
});

test('replaces a request at the limit while four standing-test prompts are scheduled', async () => {
  const { stores, notifications } = await launchStores([
    REMINDER,
    createReminderWithRequestCount(59),
  ]);
  await scheduleStandingTestPrompts(notifications, 4);

  stores.reminders.saveReminder({ ...REMINDER, times: ['10:15'] });
  await flushPromises();

  expect(notifications.listScheduledRequests()).toHaveLength(64);
});

describe('getStatus', () => {
  test('is pending until the system confirms the request', async () => {
    const { stores } = await launchStores([]);

    stores.reminders.saveReminder(REMINDER);

    expect(stores.reminderScheduler.getStatus(REMINDER)).toBe('pending');
  });

  test('is failed if the system silently discards the request', async () => {
    const { stores, notifications } = await launchStores([]);
    await scheduleStandingTestPrompts(notifications, 64);

    stores.reminders.saveReminder(REMINDER);
    await flushPromises();

    expect(stores.reminderScheduler.getStatus(REMINDER)).toBe('failed');
  });

  test.each(['getPermission', 'listScheduledIdentifiers', 'scheduleNotification'])(
    'is failed if %s rejects',
    async (methodName) => {
      const { stores, notifications } = await launchStores([REMINDER]);
      jest.spyOn(notifications, methodName).mockRejectedValue(new Error('Native failure'));

      await stores.reminderScheduler.reconcileNotifications();

      expect(stores.reminderScheduler.getStatus(REMINDER)).toBe('failed');
    },
  );
});

describe('eraseAllData', () => {
  test('leaves nothing scheduled by a reconciliation that was in flight', async () => {
    const { appStore, stores, notifications } = await launchStores([]);
    const scheduleNotification = notifications.scheduleNotification.bind(notifications);
    notifications.scheduleNotification = (request) =>
      new Promise((resolve) => setTimeout(() => resolve(scheduleNotification(request)), 100));
    stores.reminders.saveReminder(createReminderWithRequestCount(5));
    await jest.advanceTimersByTimeAsync(150);
    stores.reminders.saveReminder(REMINDER);

    await Promise.all([appStore.eraseAllData(), jest.advanceTimersByTimeAsync(2000)]);

    expect(notifications.listScheduledRequests()).toEqual([]);
  });

  test('cancels a standing test’s prompts', async () => {
    const { appStore, notifications } = await launchStores([]);
    await scheduleStandingTestPrompts(notifications, 4);

    await appStore.eraseAllData();

    expect(notifications.listScheduledRequests()).toEqual([]);
  });

  test('reschedules the reminders if the storage cannot be erased', async () => {
    const { appStore, keyValueStore, notifications } = await launchStores([REMINDER]);
    keyValueStore.eraseAll = () => {
      throw new Error('Storage failure');
    };

    await expect(appStore.eraseAllData()).rejects.toThrow('Storage failure');

    expect(notifications.listScheduledRequests()).toHaveLength(1);
  });
});
