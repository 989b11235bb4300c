import { screen } from '@testing-library/react-native';

import { createCheckInFixture } from '../../../tests/support/check-in-fixtures';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { pressButton, selectRadio } from '../../../tests/support/user-actions';

const getDay = (name) => screen.getByRole('radio', { name });

test('opens from History with today selected', async () => {
  await renderApp({ url: '/history' });

  await pressButton('Calendar');

  expect(getDay('9, Today, Nothing logged')).toBeChecked();
});

test('shows a 0 on a symptom-free day and only the date on an unlogged day', async () => {
  const checkIn = createCheckInFixture('2027-01-05', { Fatigue: 0 });

  await renderApp({ url: '/calendar', entries: [checkIn] });

  expect(getDay('5, Tuesday, No symptoms')).toHaveTextContent('50');
  expect(getDay('6, Wednesday, Nothing logged')).toHaveTextContent('6');
});

test('shows the entries of the pressed day', async () => {
  const episode = createEntryFixture('episode', { occurredAt: '2027-01-04T10:00:00-08:00' });
  await renderApp({ url: '/calendar', entries: [episode] });

  await selectRadio('4, Monday, Symptoms not rated, Episode');

  expect(screen.getByRole('button', { name: 'Near-faint, 10:00 AM' })).toBeOnTheScreen();
});

test('does not present a future day as unlogged', async () => {
  await renderApp({ url: '/calendar' });

  expect(screen.queryByRole('radio', { name: /^10, Sunday/ })).toBeNull();
});

test('disables "Next month" in the current month', async () => {
  await renderApp({ url: '/calendar' });

  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('reaches an entry whose date is after today', async () => {
  const note = createEntryFixture('note', { occurredAt: '2027-02-01T08:00:00+09:00' });
  await renderApp({ url: '/calendar', entries: [note] });

  await pressButton('Next month');

  expect(getDay('1, Monday, Symptoms not rated')).toBeChecked();
});

test.each([
  ['Previous month', 'November 2026'],
  ['Next month', 'January 2027'],
])('"%s" goes from December 2026 to %s', async (buttonName, expectedTitle) => {
  await renderApp({ url: '/calendar' });
  await pressButton('Previous month');

  await pressButton(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('returns to today from another month', async () => {
  await renderApp({ url: '/calendar' });
  await pressButton('Previous month');

  await pressButton('Go to today');

  expect(getDay(/^9, Today/)).toBeChecked();
});

test('updates a day after a check-in for it', async () => {
  await renderApp({ url: '/calendar' });
  await selectRadio(/^6, Wednesday/);
  await pressButton('Check in for this day');
  await selectRadio('4 of 10, Fatigue');

  await pressButton('Save');

  expect(getDay('6, Wednesday, Worst symptom 4 of 10')).toBeChecked();
});

test('offers no check-in for a day before the backdating limit', async () => {
  await renderApp({ url: '/calendar' });

  await selectRadio(/^1, Friday/);

  expect(screen.queryByRole('button', { name: 'Check in for this day' })).toBeNull();
});
