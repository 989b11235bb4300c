import { reaction } from 'mobx';

import { createTextFile } from '../../../dev/fakes/fake-file-picker-service';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';
import { pickFile, previewImport } from '../../../tests/support/file-actions';
import { listAllEntries } from '../../../tests/support/health-fixtures';
import { VISIBLE_HEADER } from '../../../tests/support/import-fixtures';
import { deriveCheckInId } from '../../domain/check-in/check-in-entry';

const CSV_LINES = [VISIBLE_HEADER, '2027-01-08,Fatigue,General,1', '2027-01-09,Fatigue,General,2'];

/** Makes every step of a task exceed the time slice. */
function slowDownTasks({ services: { clock } }) {
  let nowMs = clock.getEpochMs();
  jest.spyOn(clock, 'getEpochMs').mockImplementation(() => (nowMs += 100));
}

async function startSlowImport() {
  const device = createTestStores();
  const { file } = await previewImport(device, CSV_LINES);
  slowDownTasks(device);
  void device.stores.imports.importFile(file);
  return device;
}

describe('file selection', () => {
  test.each([
    ['imports', 20_000_001, 'Choose a file of up to 20 MB.'],
    ['restore', 100_000_001, 'Choose a file of up to 100 MB.'],
  ])('%s refuses %i bytes without reading them', async (storeName, sizeBytes, message) => {
    const file = { name: 'large', sizeBytes, readText: jest.fn() };

    expect(await pickFile(createTestStores(), storeName, file)).toMatchObject({ message });
    expect(file.readText).not.toHaveBeenCalled();
  });

  test.each([
    ['at the size limit', { sizeBytes: 20_000_000 }, 'preview'],
    ['over the size limit', { sizeBytes: 20_000_001 }, 'failed'],
    [
      'that is unreadable',
      { readText: () => Promise.reject(new Error('Invalid UTF-8')) },
      'failed',
    ],
  ])('deletes its copy of a file %s', async (_description, overrides, status) => {
    const device = createTestStores();
    const file = { ...createTextFile('export.csv', CSV_LINES.join('\n')), ...overrides };

    expect(await pickFile(device, 'imports', file)).toMatchObject({ status });
    expect(device.services.filePicker.copiedFileNames.size).toBe(0);
  });

  test('stays idle when the picker is cancelled', async () => {
    const { stores, services } = createTestStores();
    const selection = stores.imports.selectFile();

    services.filePicker.cancelSelection();
    await selection;

    expect(stores.imports.state).toEqual({ status: 'idle' });
  });

  test('ignores a second request while the picker is open', async () => {
    const { imports } = createTestStores().stores;
    void imports.selectFile();

    await imports.selectFile();

    expect(imports.state).toEqual({ status: 'idle' });
  });
});

describe('long tasks', () => {
  test('reports progress that never decreases', async () => {
    const { imports } = (await startSlowImport()).stores;
    const fractions = [];
    reaction(
      () => imports.state.fraction ?? 1,
      (fraction) => fractions.push(fraction),
    );

    await jest.runAllTimersAsync();

    expect(fractions.length).toBeGreaterThan(2);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
  });

  test('keeps a check-in that the user saves while the import is writing', async () => {
    const { stores } = await startSlowImport();
    const checkIn = createEntryFixture('dailyCheckIn', { id: deriveCheckInId('2027-01-09') });
    reaction(
      () => stores.journal.getEntries('2027-01-08'),
      () => stores.journal.saveEntry(checkIn),
    );

    await jest.runAllTimersAsync();

    expect(stores.journal.getEntries('2027-01-09')).toEqual([checkIn]);
  });

  test('finishes writing after the screen closes', async () => {
    const { stores } = await startSlowImport();

    stores.imports.resetState();
    await jest.runAllTimersAsync();

    expect(listAllEntries(stores)).toHaveLength(2);
  });

  test('shows a toast if a write finishes after the screen closes', async () => {
    const { stores } = await startSlowImport();

    stores.imports.resetState();
    await jest.advanceTimersByTimeAsync(100);

    expect(stores.feedback.toast).toMatchObject({ type: 'success', text: 'Import complete' });
  });

  test('shows a toast if a write fails after the screen closes', async () => {
    const { stores, services } = await startSlowImport();
    services.keyValueStore.failWritesAfter(0);

    stores.imports.resetState();
    await jest.advanceTimersByTimeAsync(100);

    expect(stores.feedback.toast).toEqual({ type: 'error', text: 'The import didn’t finish' });
  });

  test('cancels a backup when the screen closes', async () => {
    const device = createTestStores();
    device.stores.journal.saveEntry(createEntryFixture('note'));
    slowDownTasks(device);
    void device.stores.backup.shareBackup();

    device.stores.backup.resetState();
    await jest.runAllTimersAsync();

    expect(device.services.fileSharing.sheetFiles).toEqual([]);
  });
});
