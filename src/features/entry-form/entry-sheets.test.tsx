import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';
import { renderApp } from '../../../tests/support/render-app';
import { settleApp } from '../../../tests/support/settle-app';
import {
  fillField,
  listAnnouncements,
  pressButton,
  selectDate,
  selectTime,
} from '../../../tests/support/user-actions';

const NOTE_LABEL = 'What would you like to remember?';

async function renderNoteForm() {
  const app = await renderApp();
  await pressButton('Note');
  await fillField(NOTE_LABEL, 'Felt faint');
  return app;
}

describe('saving', () => {
  test('closes the sheet and shows a toast', async () => {
    await renderNoteForm();

    await pressButton('Save');

    expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
    expect(screen.getByText('Note saved')).toBeOnTheScreen();
  });

  test('saves once on a double tap', async () => {
    const app = await renderNoteForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await settleApp();

    expect(app.stores.journal.getEntries(TODAY)).toHaveLength(1);
  });

  test('keeps the values and shows an error instead of a toast if the disk is full', async () => {
    const app = await renderNoteForm();
    app.services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Felt faint');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.queryByText('Note saved')).toBeNull();
  });

  test('announces the first validation error', async () => {
    await renderApp();
    await pressButton('Symptom');

    await pressButton('Save');

    expect(listAnnouncements()).toEqual(['Choose a symptom.']);
  });

  test('refuses a note of more than 1000 characters', async () => {
    await renderNoteForm();
    await fillField(NOTE_LABEL, 'a'.repeat(1001));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A note can have up to 1000 characters. This one has 1001.',
    );
  });
});

describe('closing', () => {
  test('keeps typed text if the user declines to discard it', async () => {
    const app = await renderNoteForm();
    await pressButton('Close');

    await app.pressDialogButton('Keep editing');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Felt faint');
  });

  test('discards typed text after confirmation', async () => {
    const app = await renderNoteForm();
    await pressButton('Close');

    await app.pressDialogButton('Discard');

    expect(screen.getByText('Nothing logged today')).toBeOnTheScreen();
  });

  test('closes on the Android back button', async () => {
    await renderApp();
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Note');

    await act(listenerSpy.mock.lastCall[1]);
    await settleApp();

    expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
  });

  test('closes on the screen reader escape gesture', async () => {
    await renderApp();
    await pressButton('Note');

    await fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape');
    await settleApp();

    expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
  });
});

test('hides the screen below the sheet from screen readers', async () => {
  await renderNoteForm();

  expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
});

test('hides the previous toast when a sheet opens', async () => {
  await renderApp();
  await pressButton('250 ml, add fluid');

  await pressButton('Note');

  expect(screen.queryByText('250 ml saved')).toBeNull();
});

describe('time field', () => {
  test.each([
    ['15 minutes ago', '9:26 AM'],
    ['1 hour ago', '8:41 AM'],
  ])('the shortcut "%s" logs at %s', async (shortcutTitle, expectedTime) => {
    await renderNoteForm();
    await pressButton('Now, change time');
    await pressButton(shortcutTitle);

    await pressButton('Save');

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  test('logs on the selected earlier day', async () => {
    const app = await renderNoteForm();
    await pressButton('Now, change time');
    await selectDate('Date', '2027-01-02');

    await pressButton('Save');

    expect(app.stores.journal.listDates()).toEqual(['2027-01-02']);
  });

  test('refuses a future time', async () => {
    await renderNoteForm();
    await pressButton('Now, change time');
    await selectTime('Time', '10:00');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('The time can’t be in the future.');
  });

  test('saves an edited note of a three-year-old entry', async () => {
    await renderApp({
      url: '/history',
      entries: [createEntryFixture('note', { occurredAt: '2024-01-09T08:00:00-08:00' })],
    });
    await pressButton(/^Note, A note/);
    await fillField(NOTE_LABEL, 'Edited');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Note, Edited, 8:00 AM' })).toBeOnTheScreen();
  });
});
