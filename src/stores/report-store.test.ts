import { ReportStore } from './report-store';
import { UK_LOCALE, US_LOCALE } from '../../dev/fakes/fake-locale-service';
import { createTestStores } from '../../tests/support/create-test-stores';
import { createEntryFixture } from '../../tests/support/entry-fixtures';

function createReportStore() {
  const { stores, services } = createTestStores();
  return { store: new ReportStore(stores), stores, services };
}

async function startSharing(store, format) {
  void store.shareReport(format);
  await jest.advanceTimersByTimeAsync(1);
}

test('includes the last minute of the range and excludes the next', () => {
  const { store, stores } = createReportStore();
  stores.journal.applyBatch([
    createEntryFixture('symptom', { occurredAt: '2027-01-07T23:59:00-08:00' }),
    createEntryFixture('symptom', { occurredAt: '2027-01-08T00:00:00-08:00' }),
  ]);

  store.setCustomRange({ startDate: '2027-01-01', endDate: '2027-01-07' });

  expect(store.computeReport().days.flatMap((day) => day.entries)).toMatchObject([
    { occurredAt: '2027-01-07T23:59:00-08:00' },
  ]);
});

test.each([
  ['2026-10-12', undefined],
  ['2026-10-11', 'A report can cover up to 90 days. These dates cover 91.'],
])('for a range from %s to 2027-01-09, rangeError is %j', (startDate, expectedError) => {
  const { store } = createReportStore();

  store.setCustomRange({ startDate, endDate: '2027-01-09' });

  expect(store.rangeError).toBe(expectedError);
});

test('starts a custom range from the selected preset', () => {
  const { store } = createReportStore();
  store.selectRangeOption(7);

  store.selectRangeOption('custom');

  expect(store.range).toEqual({ startDate: '2027-01-03', endDate: '2027-01-09' });
});

test('states that patterns cover 90 days in a 7-day report', () => {
  const { store } = createReportStore();
  store.selectRangeOption(7);

  store.updateOptions({ hasPatterns: true });

  expect(store.computeReport().detailTables[0].footnote).toContain('Oct 11, 2026 – Jan 8, 2027');
});

test('remembers the options after a restart', () => {
  const { store, services } = createReportStore();

  store.updateOptions({ patientName: 'Alex', hasMood: true });

  expect(new ReportStore(createTestStores(services).stores).options).toMatchObject({
    patientName: 'Alex',
    hasMood: true,
  });
});

test.each([
  [612, US_LOCALE],
  [595, UK_LOCALE],
])('prints on paper that is %i pt wide in its region', async (widthPt, locale) => {
  const { store, stores, services } = createReportStore();
  services.locale.state.updateValue(locale);
  stores.device.refreshState();

  await startSharing(store, 'pdf');

  expect(services.fileSharing.sheetFiles[0].content).toContain(`size: ${widthPt}pt`);
});

test('shows no error if the user cancels the share sheet', async () => {
  const { store, stores, services } = createReportStore();
  await startSharing(store, 'textAndCsv');

  services.fileSharing.closeShareSheet('cancelled');
  await jest.advanceTimersByTimeAsync(1);

  expect(stores.feedback.toast).toBeUndefined();
  expect(store.pendingFormat).toBeUndefined();
});

test('shares once on a double tap', async () => {
  const { store, services } = createReportStore();

  await Promise.all([startSharing(store, 'pdf'), startSharing(store, 'pdf')]);

  expect(services.fileSharing.cachedFileNames).toHaveLength(1);
});

test('tells the user if the files cannot be written', async () => {
  const { store, stores, services } = createReportStore();
  services.fileSharing.state.updateValue({ isWriteFailing: true });

  await startSharing(store, 'textAndCsv');

  expect(stores.feedback.toast.text).toMatch(/^Couldn’t share the report/);
});

test('refuses to share a range of more than 90 days', async () => {
  const { store, stores, services } = createReportStore();
  store.setCustomRange({ startDate: '2020-01-01', endDate: '2027-01-09' });

  await startSharing(store, 'pdf');

  expect(stores.feedback.toast.text).toMatch(/^A report can cover up to 90 days/);
  expect(services.fileSharing.sheetFiles).toEqual([]);
});

test('tells the user if the journal cannot be read for sharing', async () => {
  const { store, stores } = createReportStore();
  jest.spyOn(stores.journal, 'getEntriesInRange').mockImplementation(() => {
    throw new Error('Read failed');
  });

  await startSharing(store, 'pdf');

  expect(stores.feedback.toast.text).toMatch(/^Couldn’t share the report/);
});
