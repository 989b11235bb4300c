import Papa from 'papaparse';

import { CSV_HEADERS, type CsvRow } from './csv-columns';
import { listDayRows } from './csv-rows';
import { REPORT_DISCLAIMER, type Report } from '../report';

// Matches text that a spreadsheet would evaluate: a formula, or a dose such as "1/2" or "1-2", which
// becomes a date. Papa Parse prefixes a match with an apostrophe. Its default pattern misses
// multi-line formulas.
const EVALUATED_TEXT_PATTERN = /^\s*[=+\-@]|^[\t\r]|^\d{1,2}[/-]\d{1,2}([/-]\d+)?$/;

/** Returns RFC 4180 text. Excel needs the byte order mark to read it as UTF-8. */
export function renderReportCsv({ days, context }: Report): string {
  const rows: CsvRow[] = [
    CSV_HEADERS,
    ...days.flatMap((day) => listDayRows(day, context)),
    { date: REPORT_DISCLAIMER },
  ];
  const csv = Papa.unparse(rows, {
    columns: Object.keys(CSV_HEADERS),
    header: false,
    escapeFormulae: EVALUATED_TEXT_PATTERN,
  });
  return Papa.BYTE_ORDER_MARK + csv;
}
