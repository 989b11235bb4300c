import { screen } from '@testing-library/react-native';

import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import { renderAppWithReminders } from '../../../tests/support/reminder-app';
import { createMedicationReminder } from '../../../tests/support/reminder-fixtures';
import { fillField, pressButton, setSwitch } from '../../../tests/support/user-actions';

async function openMidodrine(reminders, entries = []) {
  const app = await renderAppWithReminders(reminders, { url: '/medications', entries });
  await pressButton(/^Midodrine/);
  return app;
}

test('keeps the amount of a logged dose after the usual dose changes', async () => {
  await openMidodrine([], [createEntryFixture('medication')]);
  await fillField('Usual dose', '5 mg');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByText('Midodrine 2.5 mg')).toBeOnTheScreen();
});

test('switches off the reminders of an archived medication and says so', async () => {
  const app = await openMidodrine([createMedicationReminder()]);

  await pressButton('Archive');

  expect(screen.getByText('Midodrine archived. 1 reminder switched off.')).toBeOnTheScreen();
  expect(app.services.notifications.listScheduledRequests()).toEqual([]);
});

test('refuses to switch on the reminder of an archived medication', async () => {
  const app = await openMidodrine([createMedicationReminder()]);
  await pressButton('Archive');
  await app.restartApp({ launchUrl: '/reminders' });

  await setSwitch('Tablets', true);

  expect(screen.getByRole('alert')).toHaveTextContent(/This medication is archived/);
});

test('starts a reminder with the medication selected', async () => {
  await openMidodrine([]);

  await pressButton('Add a reminder');

  expect(screen.getByRole('radio', { name: 'Midodrine' })).toBeChecked();
});
