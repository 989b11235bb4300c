import Papa from 'papaparse';

import type { Task } from '../tasks/task';

const BATCH_ROW_COUNT = 5000;

interface CsvRows {
  rows: string[][];
  /** The 1-based row with an unbalanced quotation mark, after which cell boundaries are unknown. */
  malformedRowNumber?: number;
}

/** papaparse recognizes a quoted cell only if no space precedes its opening quotation mark. */
function removePaddingBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

/** Keeps empty rows, so that row numbers equal those that a spreadsheet shows. */
export function* readCsvRows(rawText: string, delimiter: string): Task<CsvRows> {
  const text = removePaddingBeforeQuotes(
    rawText
      .replace(/^\uFEFF/, '')
      .replace(/\r\n?/g, '\n')
      .trimEnd(),
    delimiter,
  );
  const rows: string[][] = [];
  let offset = 0;
  while (offset < text.length) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(offset), {
      delimiter,
      newline: '\n',
      preview: BATCH_ROW_COUNT,
      // Fast mode splits the whole remaining text for each batch.
      fastMode: false,
    });
    const firstRowNumber = rows.length + 1;
    rows.push(...data);
    if (errors[0]) return { rows, malformedRowNumber: firstRowNumber + (errors[0].row ?? 0) };
    if (!meta.truncated) break;
    offset += meta.cursor;
    yield offset / text.length;
  }
  return { rows };
}
