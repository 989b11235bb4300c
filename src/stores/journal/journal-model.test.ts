import * as fc from 'fast-check';

import { createTestStores } from '../../../tests/support/create-test-stores';
import { deriveId } from '../../domain/ids';
import { MS_PER_HOUR } from '../../domain/time/duration';
import { toZonedTimestamp } from '../../domain/time/zoned-timestamp';

/** Applies each operation to the real stores and, if they report success, to a plain Map. */
class JournalHarness {
  app = createTestStores();
  expectedEntries = new Map();
  undoInModel = undefined;
  nextEntryNumber = 0;

  addEntry({ ageHours, note }) {
    const fields = {
      id: deriveId(`model/${this.nextEntryNumber++}`),
      occurredAt: this.createTimestamp(ageHours),
      note,
    };
    if (
      !this.attemptWrite(() => this.app.stores.entryActions.addEntry({ kind: 'note', ...fields }))
    )
      return;
    this.expectedEntries.set(fields.id, fields);
    this.undoInModel = () => this.expectedEntries.delete(fields.id);
  }

  editEntry({ entryIndex, note }) {
    this.updateEntry(entryIndex, { note });
  }

  moveEntry({ entryIndex, ageHours }) {
    this.updateEntry(entryIndex, { occurredAt: this.createTimestamp(ageHours) });
  }

  async deleteEntry({ entryIndex }) {
    const entry = this.selectEntry(entryIndex);
    if (!entry) return;
    this.undoInModel = undefined;
    const deletion = this.app.stores.entryActions.confirmAndDeleteEntry(entry);
    this.app.services.dialogs.pressButton('Delete');
    if (!(await deletion)) return;
    const fields = this.expectedEntries.get(entry.id);
    this.expectedEntries.delete(entry.id);
    this.undoInModel = () => this.expectedEntries.set(entry.id, fields);
  }

  undoLastAction() {
    const { feedback } = this.app.stores;
    feedback.undoToastAction();
    if (feedback.toast?.type === 'error') return;
    this.undoInModel?.();
    this.undoInModel = undefined;
  }

  restartApp() {
    this.app.stores.dispose();
    this.app = createTestStores(this.app.services);
    this.undoInModel = undefined;
  }

  changeTimeZone({ timeZone }) {
    this.app.services.clock.setTimeZone(timeZone);
    this.app.stores.device.refreshState();
  }

  limitWrites({ writeCount }) {
    this.app.services.keyValueStore.failWritesAfter(writeCount);
  }

  updateEntry(entryIndex, changes) {
    const entry = this.selectEntry(entryIndex);
    if (!entry) return;
    if (
      !this.attemptWrite(() =>
        this.app.stores.entryActions.updateEntry(entry, { kind: 'note', ...changes }),
      )
    )
      return;
    this.expectedEntries.set(entry.id, { ...this.expectedEntries.get(entry.id), ...changes });
  }

  attemptWrite(performWrite) {
    this.undoInModel = undefined;
    return this.app.stores.feedback.attemptWrite(performWrite);
  }

  selectEntry(entryIndex) {
    const entries = listAllEntries(this.app.stores);
    return entries[entryIndex % entries.length];
  }

  createTimestamp(ageHours) {
    const { clock } = this.app.services;
    return toZonedTimestamp(clock.getEpochMs() - ageHours * MS_PER_HOUR, clock.getTimeZone());
  }
}

function listAllEntries({ journal }) {
  return journal.listDates().flatMap((date) => journal.getEntries(date));
}

function serializeEntries(entries) {
  return [...entries].map(({ id, occurredAt, note }) => `${id} ${occurredAt} ${note}`).sort();
}

async function assertMatchesModel(operations) {
  const harness = new JournalHarness();
  for (const operation of operations) {
    await harness[operation.name](operation);
    const expectedEntries = serializeEntries(harness.expectedEntries.values());
    expect(serializeEntries(listAllEntries(harness.app.stores))).toEqual(expectedEntries);
    expect(serializeEntries(listAllEntries(createTestStores(harness.app.services).stores))).toEqual(
      expectedEntries,
    );
  }
}

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'addEntry',
    'editEntry',
    'moveEntry',
    'deleteEntry',
    'undoLastAction',
    'restartApp',
    'changeTimeZone',
    'limitWrites',
  ),
  entryIndex: fc.nat(20),
  ageHours: fc.nat(72),
  note: fc.string(),
  timeZone: fc.constantFrom('America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'),
  writeCount: fc.constantFrom(0, 1, 2, 3, 4, Infinity, Infinity, Infinity),
});

test('loses and duplicates no entry under any sequence of operations', async () => {
  const operations = fc.array(operationArbitrary, { minLength: 20, maxLength: 60 });

  await fc.assert(fc.asyncProperty(operations, assertMatchesModel), { seed: 1, numRuns: 150 });
});
