import { autorun } from 'mobx';

import { createFakeServices } from '../../../dev/fakes/create-fake-services';
import { writeSampleJournal } from '../../../dev/sample-data/write-sample-journal';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture, TODAY } from '../../../tests/support/entry-fixtures';

const YESTERDAY = '2027-01-08';

function listPartitionKeys(storageSpy) {
  return storageSpy.mock.calls.map(([key]) => key).filter((key) => key.startsWith('entries/'));
}

test('keeps the local day and time of an entry after travel', () => {
  const { stores, services } = createTestStores();
  services.clock.setTime('2027-01-10T23:30:00-08:00');
  stores.entryActions.addEntry({ kind: 'intake', fluidMl: 250 });
  services.clock.setTimeZone('Europe/London');

  const { journal } = createTestStores(services).stores;

  expect(journal.getEntries('2027-01-10')).toMatchObject([
    { occurredAt: '2027-01-10T23:30:00-08:00' },
  ]);
});

test('orders entries in a repeated DST hour by instant', () => {
  const { journal } = createTestStores().stores;
  const earlierEntry = createEntryFixture('note', { occurredAt: '2027-10-31T02:30:00+02:00' });
  const laterEntry = createEntryFixture('note', { occurredAt: '2027-10-31T02:30:00+01:00' });

  journal.saveEntry(earlierEntry);
  journal.saveEntry(laterEntry);

  expect(journal.getEntries('2027-10-31')).toEqual([laterEntry, earlierEntry]);
});

test('refuses an entry that it could not read back', () => {
  const { journal } = createTestStores().stores;

  expect(() => journal.saveEntry(createEntryFixture('symptom', { severity: 11 }))).toThrow(
    'severity',
  );
});

test('leaves the day unchanged if the write fails', () => {
  const { stores, services } = createTestStores();
  services.keyValueStore.failWritesAfter(0);

  expect(() => stores.journal.saveEntry(createEntryFixture('note'))).toThrow('disk is full');
  expect(stores.journal.getEntries(TODAY)).toEqual([]);
});

test('does not notify the observers of other days after a save', () => {
  const { journal } = createTestStores().stores;
  const observeYesterday = jest.fn(() => journal.getEntries(YESTERDAY));
  autorun(observeYesterday);

  journal.saveEntry(createEntryFixture('note'));

  expect(observeYesterday).toHaveBeenCalledTimes(1);
});

test.each([
  [0, TODAY],
  [1, TODAY],
  [2, YESTERDAY],
  [3, YESTERDAY],
  [4, YESTERDAY],
])(
  'keeps exactly one copy if a move is interrupted after %d writes',
  (writeCount, expectedDate) => {
    const { stores, services } = createTestStores();
    const entry = createEntryFixture('note');
    stores.journal.saveEntry(entry);
    services.keyValueStore.failWritesAfter(writeCount);

    stores.feedback.attemptWrite(() =>
      stores.journal.saveEntry({ ...entry, occurredAt: `${YESTERDAY}T08:00:00-08:00` }, TODAY),
    );

    const entries = createTestStores(services).stores.journal.getEntriesInRange({
      startDate: YESTERDAY,
      endDate: TODAY,
    });
    expect(entries).toMatchObject([{ occurredAt: `${expectedDate}T08:00:00-08:00` }]);
  },
);

describe.each([10, 400])('with a journal of %d days', (dayCount) => {
  function createSampleServices() {
    const services = createFakeServices();
    writeSampleJournal(services, dayCount);
    return services;
  }

  test('reads only the partition of today at launch', () => {
    const services = createSampleServices();
    const readSpy = jest.spyOn(services.keyValueStore, 'getString');

    const { stores } = createTestStores(services);
    stores.start();
    stores.journal.getEntries(TODAY);

    expect(listPartitionKeys(readSpy)).toEqual(['entries/2027-01-09']);
  });

  test('writes only the partition of today on save', () => {
    const { stores, services } = createTestStores(createSampleServices());
    const writeSpy = jest.spyOn(services.keyValueStore, 'setString');

    stores.entryActions.addEntry({ kind: 'intake', fluidMl: 250 });

    expect(writeSpy.mock.calls.map(([key]) => key)).toEqual(['entries/2027-01-09']);
  });
});
