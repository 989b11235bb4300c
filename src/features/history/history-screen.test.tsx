import { screen } from '@testing-library/react-native';

import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { settleApp } from '../../../tests/support/settle-app';
import {
  fillField,
  openTab,
  pressButton,
  selectDate,
  selectRadio,
} from '../../../tests/support/user-actions';

const ENTRIES = [
  createEntryFixture('symptom'),
  createEntryFixture('note', { note: 'Long shower', occurredAt: '2026-12-20T08:00:00-08:00' }),
];
const SYMPTOM_LABEL = 'Dizziness, 6 of 10, 8:00 AM';
const NOTE_LABEL = 'Note, Long shower, 8:00 AM';

function renderHistory() {
  return renderApp({ url: '/history', entries: ENTRIES });
}

async function searchEntries(text) {
  await pressButton('Search');
  await fillField('Search entries', text);
  await settleApp();
}

/** Fails if more than one entry is listed. */
function getOnlyEntryCard() {
  return screen.getByRole('button', { name: /AM$/ });
}

test('says that an empty journal has no entries', async () => {
  await renderApp({ url: '/history' });

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('groups entries under their day', async () => {
  await renderHistory();

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'History',
    'Today',
    'Dec 20, 2026',
  ]);
});

test.each([
  [/^All kinds/, 'Note', NOTE_LABEL],
  [/^Symptom, filter/, 'Dizziness', SYMPTOM_LABEL],
  [/^Any date/, 'Last 7 days', SYMPTOM_LABEL],
])('filters with %s set to %s', async (filterName, optionName, expectedLabel) => {
  await renderHistory();
  await pressButton(filterName);

  await selectRadio(optionName);

  expect(getOnlyEntryCard()).toHaveAccessibleName(expectedLabel);
});

test('filters by a custom date range', async () => {
  await renderHistory();
  await pressButton(/^Any date/);
  await selectDate('To', '2026-12-20');

  await pressButton('Show these dates');

  expect(getOnlyEntryCard()).toHaveAccessibleName(NOTE_LABEL);
});

test('filters by search text', async () => {
  await renderHistory();

  await searchEntries('shower');

  expect(getOnlyEntryCard()).toHaveAccessibleName(NOTE_LABEL);
});

test('clears a filter that matches nothing', async () => {
  await renderHistory();
  await searchEntries('migraine');

  await pressButton('Clear filters');

  expect(screen.getAllByRole('button', { name: /AM$/ })).toHaveLength(2);
});

test('shows an entry that was saved while the tab was hidden', async () => {
  await renderHistory();
  await openTab('Today');
  await pressButton('250 ml, add fluid');

  await openTab('History');

  expect(screen.getByRole('button', { name: '250 ml, 9:41 AM' })).toBeOnTheScreen();
});

test('does not recompute its rows after a save while the tab is hidden', async () => {
  const app = await renderHistory();
  await openTab('Today');
  const snapshotSpy = jest.spyOn(app.stores.history, 'createSnapshot');

  await pressButton('250 ml, add fluid');

  expect(snapshotSpy).not.toHaveBeenCalled();
});
