import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import {
  connectHealth,
  createConnectedStores,
  listAllEntries,
} from '../../../tests/support/health-fixtures';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/time/duration';

const ENTRY = createEntryFixture('vitals', { heartRate: 112 });
const ENTRY_MS = Date.parse(ENTRY.occurredAt);

async function createExportContext(deviceState = {}) {
  const context = await createConnectedStores([], deviceState);
  const { stores, services } = context;
  const { journal } = stores;
  return {
    ...context,
    listReadings: () => context.health.database.value.readings,
    async saveEntry(entry) {
      journal.saveEntry(entry);
      await jest.advanceTimersByTimeAsync(0);
    },
    async disconnectProvider() {
      const disconnection = stores.health.confirmAndDisconnectProvider();
      services.dialogs.pressButton('Disconnect');
      await disconnection;
    },
    reconnectProvider: () => connectHealth(stores, services, { isWriteFailing: false }),
    async deleteEntry(entry) {
      journal.deleteEntry(entry);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

describe('written values', () => {
  test('writes the heart rate and blood pressure of a vitals entry', async () => {
    const { saveEntry, listReadings } = await createExportContext();

    await saveEntry({ ...ENTRY, systolic: 104, diastolic: 72, position: 'sitting' });

    expect(listReadings()).toMatchObject([
      { heartRate: 112, measuredAtMs: ENTRY_MS },
      { systolic: 104, diastolic: 72, position: 'sitting', measuredAtMs: ENTRY_MS },
    ]);
  });

  test('writes each reading of a standing test at its own time', async () => {
    const { saveEntry, listReadings } = await createExportContext();
    const readings = [
      { minute: 1, elapsedSeconds: 75, heartRate: 95, symptomIds: [] },
      { minute: 3, heartRate: 104, systolic: 104, diastolic: 72, symptomIds: [] },
    ];

    await saveEntry(createEntryFixture('standingTest', { readings }));

    expect(listReadings()).toMatchObject([
      { heartRate: 70, measuredAtMs: ENTRY_MS },
      { heartRate: 95, measuredAtMs: ENTRY_MS + 75_000 },
      { heartRate: 104, measuredAtMs: ENTRY_MS + 180_000 },
      { systolic: 104, position: 'standing', measuredAtMs: ENTRY_MS + 180_000 },
    ]);
  });

  test('writes the peak heart rate of an episode', async () => {
    const { saveEntry, listReadings } = await createExportContext();

    await saveEntry(createEntryFixture('episode', { peakHeartRate: 150 }));

    expect(listReadings()).toMatchObject([{ heartRate: 150 }]);
  });

  test.each([
    ['an entry from a file', { source: 'import' }],
    ['an entry from the health store', { source: 'health' }],
    ['a systolic value alone', { heartRate: undefined, systolic: 104 }],
  ])('does not write %s', async (_description, fields) => {
    const { saveEntry, listReadings } = await createExportContext();

    await saveEntry({ ...ENTRY, ...fields });

    expect(listReadings()).toEqual([]);
  });

  test.each([
    [9, 0],
    [10, 1],
  ])(
    'after %i minutes, has written %i readings timed 10 minutes ahead',
    async (elapsedMinutes, expectedCount) => {
      const { services, sync, saveEntry, listReadings } = await createExportContext();
      await saveEntry({ ...ENTRY, occurredAt: '2027-01-09T09:51:00-08:00' });
      services.clock.advanceTime(elapsedMinutes * MS_PER_MINUTE);

      await sync.runSync();

      expect(listReadings()).toHaveLength(expectedCount);
    },
  );
});

describe('edit, delete and undo', () => {
  test.each([0, -MS_PER_HOUR])(
    'replaces an edited reading after a clock change of %i ms',
    async (clockChangeMs) => {
      const { services, saveEntry, listReadings } = await createExportContext();
      await saveEntry(ENTRY);
      services.clock.advanceTime(clockChangeMs);

      await saveEntry({ ...ENTRY, heartRate: 121 });

      expect(listReadings()).toMatchObject([{ heartRate: 121 }]);
    },
  );

  test('deletes a value that an edit removed', async () => {
    const { saveEntry, listReadings } = await createExportContext();
    await saveEntry({ ...ENTRY, systolic: 104, diastolic: 72 });

    await saveEntry(ENTRY);

    expect(listReadings()).toMatchObject([{ type: 'heartRate' }]);
  });

  test('does not write again when only the note changes', async () => {
    const { health, saveEntry } = await createExportContext();
    await saveEntry(ENTRY);
    const saveReading = jest.spyOn(health, 'saveReading');

    await saveEntry({ ...ENTRY, note: 'After the stairs' });

    expect(saveReading).not.toHaveBeenCalled();
  });

  test('deletes the reading of a deleted entry', async () => {
    const { saveEntry, deleteEntry, listReadings } = await createExportContext();
    await saveEntry(ENTRY);

    await deleteEntry(ENTRY);

    expect(listReadings()).toEqual([]);
  });

  test('holds one reading after an undo that precedes the deletion in the store', async () => {
    const { stores, saveEntry, listReadings } = await createExportContext();
    await saveEntry(ENTRY);
    stores.journal.deleteEntry(ENTRY);

    await saveEntry(ENTRY);

    expect(listReadings()).toMatchObject([{ heartRate: 112 }]);
  });

  test('holds one reading after an undo that follows the deletion in the store', async () => {
    const { saveEntry, deleteEntry, listReadings } = await createExportContext();
    await saveEntry(ENTRY);
    await deleteEntry(ENTRY);

    await saveEntry(ENTRY);

    expect(listReadings()).toHaveLength(1);
  });
});

describe('disconnection', () => {
  /** The store holds the reading of ENTRY. */
  async function createDisconnectedContext() {
    const context = await createExportContext();
    await context.saveEntry(ENTRY);
    await context.disconnectProvider();
    return context;
  }

  test('never writes an entry that was added while disconnected', async () => {
    const { saveEntry, reconnectProvider, listReadings } = await createDisconnectedContext();
    await saveEntry(createEntryFixture('vitals', { heartRate: 80 }));

    await reconnectProvider();

    expect(listReadings()).toMatchObject([{ heartRate: 112 }]);
  });

  test('does not write an edit while disconnected', async () => {
    const { saveEntry, listReadings } = await createDisconnectedContext();

    await saveEntry({ ...ENTRY, heartRate: 121 });

    expect(listReadings()).toMatchObject([{ heartRate: 112 }]);
  });

  test('writes an edit at the next connection', async () => {
    const { saveEntry, reconnectProvider, listReadings } = await createDisconnectedContext();
    await saveEntry({ ...ENTRY, heartRate: 121 });

    await reconnectProvider();

    expect(listReadings()).toMatchObject([{ heartRate: 121 }]);
  });

  test('applies a deletion at the next connection', async () => {
    const { deleteEntry, reconnectProvider, listReadings } = await createDisconnectedContext();
    await deleteEntry(ENTRY);

    await reconnectProvider();

    expect(listReadings()).toEqual([]);
  });

  test('keeps the reading of an undone deletion at the next connection', async () => {
    const { saveEntry, deleteEntry, reconnectProvider, listReadings } =
      await createDisconnectedContext();
    await deleteEntry(ENTRY);
    await saveEntry(ENTRY);

    await reconnectProvider();

    expect(listReadings()).toMatchObject([{ heartRate: 112 }]);
  });

  test('retries a failed write at the next connection', async () => {
    const { saveEntry, disconnectProvider, reconnectProvider, listReadings } =
      await createExportContext({ isWriteFailing: true });
    await saveEntry(ENTRY);
    await disconnectProvider();

    await reconnectProvider();

    expect(listReadings()).toMatchObject([{ heartRate: 112 }]);
  });

  test('queues no edit before the first connection', () => {
    const { journal, health } = createTestStores().stores;
    journal.saveEntry(ENTRY);

    journal.saveEntry({ ...ENTRY, heartRate: 121 });

    expect(health.exporter.pendingWrites).toEqual([]);
  });
});

describe('failures', () => {
  test('saves the entry if the write fails', async () => {
    const { stores, saveEntry } = await createExportContext({ isWriteFailing: true });

    await saveEntry(ENTRY);

    expect(listAllEntries(stores)).toEqual([ENTRY]);
  });

  test('saves the entry if the queue cannot be stored', async () => {
    const { stores, services, saveEntry } = await createExportContext();
    services.keyValueStore.failWritesAfter(1);

    await saveEntry(ENTRY);

    expect(listAllEntries(stores)).toEqual([ENTRY]);
  });

  test.each([{ isWriteFailing: true }, { isWriteAllowed: false }])(
    'retries a write at the next sync, after a restart, once %j ends',
    async (deviceState) => {
      const { services, health, saveEntry, listReadings } = await createExportContext(deviceState);
      await saveEntry(ENTRY);
      health.state.updateValue({ isWriteFailing: false, isWriteAllowed: true });

      await createTestStores(services).stores.health.sync.runSync();

      expect(listReadings()).toMatchObject([{ heartRate: 112 }]);
    },
  );

  test('does not retry a value that the store rejected', async () => {
    const { health, sync, saveEntry } = await createExportContext({
      providerName: 'Health Connect',
    });
    const saveReading = jest.spyOn(health, 'saveReading');
    await saveEntry(createEntryFixture('vitals', { systolic: 210, diastolic: 110 }));

    await sync.runSync();

    expect(saveReading).toHaveBeenCalledTimes(1);
  });

  test('deletes the previous value of an edit that the store rejected', async () => {
    const { saveEntry, listReadings } = await createExportContext({
      providerName: 'Health Connect',
    });
    await saveEntry({ ...ENTRY, systolic: 120, diastolic: 110 });

    await saveEntry({ ...ENTRY, systolic: 210, diastolic: 110 });

    expect(listReadings()).toMatchObject([{ type: 'heartRate' }]);
  });

  test('retries a write whose response never arrived', async () => {
    const { health, sync, saveEntry, listReadings } = await createExportContext();
    jest.spyOn(health, 'saveReading').mockReturnValueOnce(new Promise(jest.fn()));
    await saveEntry(ENTRY);
    await jest.advanceTimersByTimeAsync(10_000);

    await sync.runSync();

    expect(listReadings()).toHaveLength(1);
  });

  test('keeps at most 50 writes while writing is not permitted', async () => {
    const { stores, saveEntry } = await createExportContext({ isWriteAllowed: false });
    const entries = Array.from({ length: 55 }, () =>
      createEntryFixture('vitals', { heartRate: 80 }),
    );

    await Promise.all(entries.map(saveEntry));

    expect(stores.health.exporter.pendingWrites).toHaveLength(50);
  });
});
