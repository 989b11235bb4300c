import { screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/time/duration';
import { TODAY } from '../support/entry-fixtures';
import { renderAppWithReminders, tapNotification } from '../support/reminder-app';
import { createMedicationReminder, createTrackingReminder } from '../support/reminder-fixtures';
import { advanceClock } from '../support/settle-app';
import { fillField, pressButton, selectRadio, selectTime } from '../support/user-actions';

const DOSE_REMINDER = createMedicationReminder({ times: ['09:43'] });
const TWO_MINUTES_MS = 2 * MS_PER_MINUTE;

async function createReminderTwoMinutesAhead() {
  const app = await renderAppWithReminders([], { url: '/settings' });
  await pressButton('Reminders');
  await pressButton('New reminder');
  await selectRadio('Tracking');
  await selectTime('Time 1', '09:43');
  await fillField('Label', 'How are you?');
  await pressButton('Save');
  return app;
}

async function launchFromNotification(app, title, action = 'open') {
  app.services.notifications.removeResponseListener();
  app.services.clock.advanceTime(TWO_MINUTES_MS);
  app.services.notifications.tapNotification(title, action);
  await app.restartApp();
}

describe('check 8: reminder fires', () => {
  test('delivers the notification at its time', async () => {
    const app = await createReminderTwoMinutesAhead();

    await advanceClock(TWO_MINUTES_MS);

    expect(app.services.notifications.listDeliveredNotifications()).toMatchObject([
      { title: 'How are you?', deliveredAtMs: Date.parse('2027-01-09T09:43:00-08:00') },
    ]);
  });

  test('opens the quick-add sheet on a tap in the foreground', async () => {
    const app = await createReminderTwoMinutesAhead();
    await advanceClock(TWO_MINUTES_MS);

    await tapNotification(app, 'How are you?');

    expect(screen.getByRole('heading', { name: 'Symptom' })).toBeOnTheScreen();
  });

  test('selects the medication on a tap from the background', async () => {
    const app = await renderAppWithReminders([DOSE_REMINDER]);
    app.services.clock.advanceTime(TWO_MINUTES_MS);

    await tapNotification(app, 'Tablets');
    await app.resumeApp();

    expect(screen.getByRole('radio', { name: /^Midodrine/ })).toBeChecked();
  });

  test('selects the medication on a cold start', async () => {
    const app = await renderAppWithReminders([DOSE_REMINDER]);

    await launchFromNotification(app, 'Tablets');

    expect(screen.getByRole('radio', { name: /^Midodrine/ })).toBeChecked();
  });

  test.each([
    ['vitals', 'Vitals'],
    ['standingTest', 'Standing test'],
    ['dailyCheckIn', 'Daily check-in'],
  ])('opens the %s form on a cold start', async (entryKind, expectedHeading) => {
    const app = await renderAppWithReminders([
      createTrackingReminder({ entryKind, times: ['09:43'] }),
    ]);

    await launchFromNotification(app, 'Journal');

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('opens the sheet for the same reminder on two consecutive days', async () => {
    const app = await renderAppWithReminders([createTrackingReminder()]);
    await app.resumeApp(MS_PER_DAY);
    await tapNotification(app, 'Journal');
    await pressButton('Close');
    await app.resumeApp(MS_PER_DAY);

    await tapNotification(app, 'Journal');

    expect(screen.getByRole('heading', { name: 'Symptom' })).toBeOnTheScreen();
  });
});

describe('notification actions', () => {
  test.each([
    ['take', 'taken'],
    ['skip', 'skipped'],
  ])('logs %s as one %s entry on a cold start', async (action, doseStatus) => {
    const app = await renderAppWithReminders([DOSE_REMINDER]);

    await launchFromNotification(app, 'Tablets', action);

    expect(app.stores.journal.getEntries(TODAY)).toMatchObject([{ doseStatus }]);
  });

  test('dismisses the notification', async () => {
    const app = await renderAppWithReminders([DOSE_REMINDER]);
    await app.resumeApp(TWO_MINUTES_MS);

    await tapNotification(app, 'Tablets', 'take');

    expect(app.services.notifications.listDeliveredNotifications()).toEqual([]);
  });

  test('keeps one entry after Taken on Today and then on the notification', async () => {
    const app = await renderAppWithReminders([DOSE_REMINDER]);
    await pressButton(/^Taken, Midodrine/);
    await app.resumeApp(TWO_MINUTES_MS);

    await tapNotification(app, 'Tablets', 'take');

    expect(screen.getByText('Already logged: Taken, 9:41 AM')).toBeOnTheScreen();
    expect(app.stores.journal.getEntries(TODAY)).toHaveLength(1);
  });
});

test('check 12: leaves no reminder scheduled after erasing all data', async () => {
  const app = await renderAppWithReminders([DOSE_REMINDER, createTrackingReminder()], {
    url: '/erase',
  });
  await fillField('Type DELETE to confirm', 'DELETE');

  await pressButton('Erase everything');

  expect(app.services.notifications.listScheduledRequests()).toEqual([]);
  expect(app.stores.reminders.value).toEqual([]);
});
