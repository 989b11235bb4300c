import { screen } from '@testing-library/react-native';

import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';
import { renderAppWithReminders } from '../../../tests/support/reminder-app';
import { createMedicationReminder } from '../../../tests/support/reminder-fixtures';
import { openTab, pressButton, selectRadio, selectTime } from '../../../tests/support/user-actions';

async function selectMidodrine() {
  await pressButton('Medication');
  await selectRadio(/^Midodrine/);
}

async function openFormForLoggedDose() {
  const app = await renderAppWithReminders([createMedicationReminder()]);
  await pressButton(/^Taken, Midodrine/);
  await selectMidodrine();
  return app;
}

test('logs an as-needed dose in three taps', async () => {
  const app = await renderAppWithReminders([]);
  await selectMidodrine();

  await pressButton('Save');

  expect(app.stores.journal.getEntries(TODAY)).toMatchObject([
    { dose: '2.5 mg', doseStatus: 'taken' },
  ]);
});

test('shows when each medication was last taken', async () => {
  await renderAppWithReminders([], { entries: [createEntryFixture('medication')] });

  await pressButton('Medication');

  expect(screen.getByText('Last taken today, 8:00 AM')).toBeOnTheScreen();
});

test('selects late more than 60 minutes after the scheduled time', async () => {
  await renderAppWithReminders([createMedicationReminder({ times: ['08:40'] })]);

  await selectMidodrine();

  expect(screen.getByRole('radio', { name: 'Taken late' })).toBeChecked();
});

test('lists a dose that is logged at 15:00 for 09:00 under 09:00', async () => {
  const app = await renderAppWithReminders([createMedicationReminder()]);
  app.services.clock.setTime('2027-01-09T15:00:00-08:00');
  await app.resumeApp();
  await selectMidodrine();
  await pressButton('Now, change time');
  await selectTime('Time', '09:00');
  await pressButton('Save');

  await openTab('History');

  expect(
    screen.getByRole('button', { name: 'Midodrine 2.5 mg, Taken, 9:00 AM' }),
  ).toBeOnTheScreen();
});

test('logs the due dose', async () => {
  await renderAppWithReminders([createMedicationReminder()]);
  await selectMidodrine();

  await pressButton('Save');

  expect(screen.getByText('Logged')).toBeOnTheScreen();
});

test('says that the due dose is already logged', async () => {
  await openFormForLoggedDose();

  expect(screen.getByText('Your dose for 9:00 AM is already logged')).toBeOnTheScreen();
});

test('logs the next dose early', async () => {
  const app = await renderAppWithReminders([
    createMedicationReminder({ times: ['07:00', '11:00'] }),
  ]);
  await selectMidodrine();
  await selectRadio('11:00 AM');

  await pressButton('Save');

  expect(app.stores.journal.getEntries(TODAY)).toMatchObject([
    { doseStatus: 'taken', scheduledDose: { time: '11:00' } },
  ]);
});

test('refuses to log the same dose twice', async () => {
  const app = await openFormForLoggedDose();

  await pressButton('Save');

  expect(screen.getByText('To save, confirm which dose this is.')).toBeOnTheScreen();
  expect(app.stores.journal.getEntries(TODAY)).toHaveLength(1);
});

test('saves a confirmed extra dose', async () => {
  const app = await openFormForLoggedDose();
  await selectRadio('Extra dose');

  await pressButton('Save');

  expect(app.stores.journal.getEntries(TODAY)).toHaveLength(2);
});

test('switches to editing the entry of a logged dose', async () => {
  const app = await openFormForLoggedDose();
  await pressButton('Edit that entry');
  await selectRadio('Skipped');

  await pressButton('Save');

  expect(app.stores.journal.getEntries(TODAY)).toMatchObject([{ doseStatus: 'skipped' }]);
  expect(app.stores.entrySheet.openSheets).toEqual([]);
});
