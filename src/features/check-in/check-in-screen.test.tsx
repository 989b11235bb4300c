import { screen } from '@testing-library/react-native';

import { createCheckInFixture, YESTERDAY } from '../../../tests/support/check-in-fixtures';
import { renderAppWithReminders, tapNotification } from '../../../tests/support/reminder-app';
import { createTrackingReminder } from '../../../tests/support/reminder-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { pressButton, selectRadio } from '../../../tests/support/user-actions';
import { MS_PER_DAY, MS_PER_HOUR } from '../../domain/time/duration';

const PREVIOUS_CHECK_IN = createCheckInFixture(YESTERDAY, { Fatigue: 8 });

async function selectDay(name) {
  await pressButton(/change day$/);
  await selectRadio(name);
}

test('moves unsaved answers to another day that has no check-in', async () => {
  const app = await renderApp({ url: '/check-in' });
  await pressButton('No symptoms');

  await selectDay('Sat, Jan 2');
  await pressButton('Save');

  expect(app.stores.journal.listDates()).toEqual(['2027-01-02']);
});

test('loads the stored check-in of the selected day', async () => {
  await renderApp({ url: '/check-in', entries: [PREVIOUS_CHECK_IN] });

  await selectDay('Yesterday, Checked in');

  expect(screen.getByRole('radio', { name: '8 of 10, Fatigue' })).toBeChecked();
});

test('asks before a stored check-in replaces unsaved answers', async () => {
  const app = await renderApp({ url: '/check-in', entries: [PREVIOUS_CHECK_IN] });
  await selectRadio('2 of 10, Fatigue');

  await selectDay('Yesterday, Checked in');
  await app.pressDialogButton('Keep editing');

  expect(screen.getByRole('radio', { name: '2 of 10, Fatigue' })).toBeChecked();
});

test('keeps unsaved answers when a reminder opens the check-in again', async () => {
  const reminder = createTrackingReminder({ entryKind: 'dailyCheckIn' });
  const app = await renderAppWithReminders([reminder], { url: `/check-in?date=${YESTERDAY}` });
  await selectRadio('2 of 10, Fatigue');
  await app.resumeApp(MS_PER_HOUR);

  await tapNotification(app, reminder.label);

  expect(screen.getByRole('radio', { name: '2 of 10, Fatigue' })).toBeChecked();
});

describe('left open across midnight', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ url: '/check-in' });
    await pressButton('No symptoms');
    await app.resumeApp(MS_PER_DAY);
  });

  test('names its day as yesterday', () => {
    expect(screen.getByRole('heading', { name: 'How was yesterday?' })).toBeOnTheScreen();
  });

  test('saves to the day that it shows', async () => {
    await pressButton('Save');

    expect(app.stores.journal.listDates()).toEqual(['2027-01-09']);
  });
});

test.each(['2027-01-01', '2027-01-10', '2027-02-30', 'tomorrow'])(
  'refuses a new check-in for date=%s',
  async (date) => {
    await renderApp({ url: `/check-in?date=${date}` });

    expect(screen.getByRole('heading', { name: 'This day can’t be filled in' })).toBeOnTheScreen();
  },
);

test('offers today instead of a refused date', async () => {
  await renderApp({ url: '/check-in?date=2020-01-01' });

  await pressButton('Check in for today');

  expect(screen.getByRole('heading', { name: 'How was today?' })).toBeOnTheScreen();
});
