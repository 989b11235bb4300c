import Papa from 'papaparse';

import { createTestStores } from './create-test-stores';
import type { Entry } from '../../src/domain/entries/entry';
import type { ReportOptions } from '../../src/domain/report/report-options';
import { ReportStore } from '../../src/stores/report-store';
import type { RootStore } from '../../src/stores/root-store';

interface TestReportOptions extends Partial<ReportOptions> {
  arrange?: (stores: RootStore) => unknown;
}

/** Builds the report of January 1–9, 2027 from a journal that holds `entries`. */
export function createTestReport(
  entries: Entry[],
  { arrange, ...options }: TestReportOptions = {},
) {
  const { stores } = createTestStores();
  stores.journal.applyBatch(entries);
  arrange?.(stores);
  const store = new ReportStore(stores);
  store.updateOptions(options);
  store.setCustomRange({ startDate: '2027-01-01', endDate: '2027-01-09' });
  return store.computeReport();
}

/** Returns one object per row, keyed by header. */
export function parseCsvRecords(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',', newline: '\r\n' })
    .data;
}
