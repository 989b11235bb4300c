import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';

const FIRST_ENTRY = createEntryFixture('note', { note: 'First' });
const SECOND_ENTRY = createEntryFixture('note', { note: 'Second' });

function createJournal(entries) {
  const app = createTestStores();
  app.stores.journal.applyBatch(entries);
  return app;
}

async function requestDeletion({ stores, services }, entry, buttonLabel = 'Delete') {
  const deletion = stores.entryActions.confirmAndDeleteEntry(entry);
  services.dialogs.pressButton(buttonLabel);
  await deletion;
}

test('keeps the entry if the confirmation is cancelled', async () => {
  const app = createJournal([FIRST_ENTRY]);

  await requestDeletion(app, FIRST_ENTRY, 'Cancel');

  expect(app.stores.journal.getEntries(TODAY)).toEqual([FIRST_ENTRY]);
});

test('restores only the second of two deleted entries', async () => {
  const app = createJournal([FIRST_ENTRY, SECOND_ENTRY]);
  await requestDeletion(app, FIRST_ENTRY);
  jest.advanceTimersByTime(4000);
  await requestDeletion(app, SECOND_ENTRY);
  jest.advanceTimersByTime(4000);

  app.stores.feedback.undoToastAction();

  expect(app.stores.journal.getEntries(TODAY)).toEqual([SECOND_ENTRY]);
});

test.each([
  [4999, 1],
  [5000, 0],
])('an undo after %d ms leaves %d entries', async (delayMs, expectedCount) => {
  const app = createJournal([FIRST_ENTRY]);
  await requestDeletion(app, FIRST_ENTRY);
  jest.advanceTimersByTime(delayMs);

  app.stores.feedback.undoToastAction();

  expect(app.stores.journal.getEntries(TODAY)).toHaveLength(expectedCount);
});

test('offers a failed undo again', async () => {
  const app = createJournal([FIRST_ENTRY]);
  await requestDeletion(app, FIRST_ENTRY);
  app.services.keyValueStore.failWritesAfter(0);
  app.stores.feedback.undoToastAction();
  app.services.keyValueStore.failWritesAfter(Infinity);

  app.stores.feedback.undoToastAction();

  expect(app.stores.journal.getEntries(TODAY)).toEqual([FIRST_ENTRY]);
});

test('saves only the note of a health entry that a sync removed during the edit', () => {
  const { stores } = createJournal([]);
  const removedEntry = createEntryFixture('vitals', { source: 'health', restingHeartRate: 60 });

  stores.entryActions.updateEntry(removedEntry, { ...removedEntry, note: 'Slept badly' });

  expect(stores.journal.getEntries(TODAY)).toMatchObject([{ kind: 'note', note: 'Slept badly' }]);
});
