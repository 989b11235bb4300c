import { cleanCell } from './cell-text';
import { readCsvRows } from './csv-rows';
import { detectDateOrder, findYearFirstDate, type AmbiguousDate } from './date-order';
import { DateParser, type DateOrder } from './date-parser';
import { EntryCollector } from './entry-collector';
import { findHeader, formatMissingColumns } from './find-header';
import type { ImportFormat } from './import-format';
import { ImportRow, type ColumnIndexes, type RowContext } from './import-row';
import { parseHeaderOffset } from './parse-time';
import type { RatingScale } from './rating-scale';
import { SkippedRowError, type SkippedRow } from './skipped-rows';
import { TimestampReader } from './timestamp-reader';
import type { Entry } from '../entries/entry';
import type { Medication } from '../medications/medication';
import type { Symptom } from '../symptoms/symptom';
import { completeTask, runSubtask, visitItems, type Task } from '../tasks/task';

interface ImportOptions {
  /** IANA name. Applies to each row that states no time zone or UTC offset. */
  timeZone: string;
  /** BCP 47 tag. Supplies month names and the decimal separator, and never the date order. */
  locale: string;
  /** The user's answer to an `ambiguousDates` result. */
  dateOrder?: DateOrder;
}

export interface ParsedImportFile extends Pick<ImportFormat, 'sourceName' | 'conversionNote'> {
  status: 'parsed';
  entries: Entry[];
  skippedRows: SkippedRow[];
  /** The items that `entries` refer to. */
  symptoms: Symptom[];
  medications: Medication[];
  scales: RatingScale[];
  /** Names of the columns that hold values and are not imported. */
  ignoredColumns: string[];
}

type ImportResult =
  | ParsedImportFile
  | { status: 'ambiguousDates'; ambiguousDate: AmbiguousDate }
  | { status: 'invalid'; message: string };

/** Spreadsheets delimit with semicolons where the decimal separator is a comma. */
function inferSeparators(delimiter: string, locale: string): RowContext['separators'] {
  const hasDecimalComma = new Intl.NumberFormat(locale).format(0.5).includes(',');
  if (hasDecimalComma && delimiter === ';')
    return { decimalSeparator: ',', groupingSeparator: '.' };
  if (!hasDecimalComma && delimiter !== ';')
    return { decimalSeparator: '.', groupingSeparator: ',' };
  // The file and the locale disagree. Apps write a period in comma-delimited files in any locale.
  return { decimalSeparator: delimiter === ',' ? '.' : '', groupingSeparator: '' };
}

function* collectEntries(
  rows: readonly string[][],
  headerRowIndex: number,
  format: ImportFormat,
  context: RowContext,
): Task<EntryCollector> {
  const collector = new EntryCollector(format.sourceName);
  const columnCount = rows[headerRowIndex]?.length ?? 0;

  function readRow(cells: readonly string[], rowIndex: number): void {
    const lastValueIndex = cells.findLastIndex((cell) => cell.trim() !== '');
    if (rowIndex <= headerRowIndex || lastValueIndex < 0) return;
    const rowNumber = rowIndex + 1;
    try {
      if (lastValueIndex >= columnCount)
        throw new SkippedRowError('More cells than the header has');
      format.readRow(new ImportRow(rowNumber, cells, context), collector);
    } catch (error) {
      if (!(error instanceof SkippedRowError)) throw error;
      collector.skippedRows.push({ rowNumber, reason: error.reason, cellText: error.cellText });
    }
  }

  yield* runSubtask(0, 0.9, visitItems(rows, readRow));
  yield* runSubtask(0.9, 1, collector.completeCheckIns());
  return collector;
}

function* listIgnoredColumns(
  headerCells: readonly string[],
  dataRows: readonly string[][],
  columnIndexes: ColumnIndexes,
): Task<string[]> {
  const knownIndexes = Object.values(columnIndexes);
  const unknownIndexes = [...headerCells.keys()].filter((index) => !knownIndexes.includes(index));
  const filledIndexes = new Set<number>();
  yield* visitItems(unknownIndexes.length > 0 ? dataRows : [], (cells) => {
    for (const index of unknownIndexes) if (cleanCell(cells[index])) filledIndexes.add(index);
  });
  return unknownIndexes
    .filter((index) => filledIndexes.has(index))
    .map((index) => cleanCell(headerCells[index]) || `Column ${index + 1}`);
}

/** The pausable form of `parseImportFile`. */
export function* parseImportFileInSteps(text: string, options: ImportOptions): Task<ImportResult> {
  if (!/\S/.test(text)) return { status: 'invalid', message: 'The file is empty.' };
  const header = findHeader(text);
  if (!header || header.missingLabels.length > 0)
    return { status: 'invalid', message: formatMissingColumns(header) };

  const { format, delimiter, rowIndex, columnIndexes } = header;
  const { rows, malformedRowNumber } = yield* runSubtask(0, 0.1, readCsvRows(text, delimiter));
  if (malformedRowNumber !== undefined) {
    const message = `Row ${malformedRowNumber} has a stray or unclosed quotation mark. Correct it, or export the file again.`;
    return { status: 'invalid', message };
  }

  const dataRows = rows.slice(rowIndex + 1);
  const dateParser = new DateParser(options.locale);
  const dateIndex = columnIndexes.date ?? 0;
  const dateCells = dataRows.map((cells) => cells[dateIndex] ?? '');
  const yearFirstDate = findYearFirstDate(dateCells);
  if (yearFirstDate) {
    const message = `The year in dates such as ${yearFirstDate} could be first or last. Save the file with four-digit years.`;
    return { status: 'invalid', message };
  }
  const { dateOrder = options.dateOrder, ambiguousDate } = yield* runSubtask(
    0.1,
    0.2,
    detectDateOrder(dateCells, dateParser),
  );
  if (ambiguousDate && !dateOrder) return { status: 'ambiguousDates', ambiguousDate };

  const headerCells = rows[rowIndex] ?? [];
  const headerOffset = parseHeaderOffset(headerCells[columnIndexes.time ?? dateIndex]);
  const context = {
    columnIndexes,
    separators: inferSeparators(delimiter, options.locale),
    keywordsByText: new Map<string, string>(),
    // Without an ambiguous date, both orders give the same result.
    timestampReader: new TimestampReader(
      dateParser,
      dateOrder ?? 'dayFirst',
      options.timeZone,
      headerOffset,
    ),
  };
  const collector = yield* runSubtask(0.2, 0.98, collectEntries(rows, rowIndex, format, context));
  if (collector.entries.length + collector.skippedRows.length === 0)
    return { status: 'invalid', message: 'The file has column names but no rows.' };

  const ignoredColumns = yield* runSubtask(
    0.98,
    1,
    listIgnoredColumns(headerCells, dataRows, columnIndexes),
  );
  return {
    status: 'parsed',
    sourceName: format.sourceName,
    conversionNote: format.conversionNote,
    entries: collector.entries,
    skippedRows: collector.skippedRows,
    symptoms: collector.symptoms.listItems(),
    medications: collector.medications.listItems().map((item) => ({ ...item, dose: '' })),
    scales: [...collector.scales],
    ignoredColumns,
  };
}

/** Recognizes a CSV export by its header and converts its rows to entries. */
export function parseImportFile(text: string, options: ImportOptions): ImportResult {
  return completeTask(parseImportFileInSteps(text, options));
}
