import { screen } from '@testing-library/react-native';

import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import {
  fillField,
  listAnnouncements,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../../tests/support/user-actions';

test.each([
  ['Racing heart', 0],
  ['Near-faint', 0],
  ['Faint', 1],
])('"%s" shows %i urgent-care notices', async (typeLabel, expectedCount) => {
  await renderApp();
  await pressButton('Episode');

  await selectRadio(typeLabel);

  expect(screen.queryAllByText(/^Get urgent care if/)).toHaveLength(expectedCount);
});

test('announces the urgent-care notice', async () => {
  await renderApp();
  await pressButton('Episode');

  await selectRadio('Faint');

  expect(listAnnouncements()).toContainEqual(expect.stringMatching(/^Get urgent care if/));
});

test('shows every optional field on the card', async () => {
  await renderApp();
  await pressButton('Episode');
  await selectRadio('Racing heart');
  await selectRadio('Sitting');
  await toggleCheckbox('Heat');
  await pressButton('Heart rate, duration and note');
  await fillField('Peak heart rate, bpm', '148');
  await fillField('Duration, min', '10');
  await fillField('Note', 'On the bus');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Racing heart/ })).toHaveAccessibleName(
    'Racing heart, 148 bpm, 10 min, Sitting, Heat, On the bus, 9:41 AM',
  );
});

describe('a stored episode', () => {
  const episode = createEntryFixture('episode', { peakHeartRate: 130, position: 'standing' });
  let app;

  beforeEach(async () => {
    app = await renderApp({ entries: [episode] });
    await pressButton(/^Near-faint/);
  });

  test('keeps its other fields when the type changes', async () => {
    await selectRadio('Faint');
    await pressButton('Save');

    expect(app.stores.journal.getEntries(TODAY)).toEqual([
      { ...episode, episodeType: 'syncope', updatedAt: expect.any(String) },
    ]);
  });

  test('is restored by undo after deletion', async () => {
    await pressButton('Delete');
    await app.pressDialogButton('Delete');

    await pressButton('Undo');

    expect(app.stores.journal.getEntries(TODAY)).toEqual([episode]);
  });
});
