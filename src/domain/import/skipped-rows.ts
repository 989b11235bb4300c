import { groupItems } from '../lists/group-items';

export const DUPLICATE_ROW_REASON = 'Same as an earlier row';

const MAX_LISTED_ROW_COUNT = 4;
const MAX_LISTED_CELL_COUNT = 10;
const MAX_CELL_TEXT_LENGTH = 60;

export interface SkippedRow {
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: number;
  reason: string;
  /** The cell text that `reason` refers to, or an empty string. */
  cellText: string;
}

interface SkippedRowGroup {
  reason: string;
  rowCount: number;
  /** Such as "HRV, PacePoints". */
  cellTextSummary: string;
  /** Such as "Rows 4, 9". */
  rowNumberSummary: string;
}

/** Ends the reading of one row. `reason` is shown to the user. */
export class SkippedRowError extends Error {
  override name = 'SkippedRowError';

  constructor(
    readonly reason: string,
    readonly cellText = '',
  ) {
    super(`Row skipped with reason "${reason}"`);
  }
}

export function createUnsupportedRowError(trackerName: string): SkippedRowError {
  return new SkippedRowError('This kind of data isn’t imported', trackerName);
}

function truncateCellText({ cellText }: SkippedRow): string {
  return cellText.length > MAX_CELL_TEXT_LENGTH
    ? `${cellText.slice(0, MAX_CELL_TEXT_LENGTH)}…`
    : cellText;
}

function summarizeItems(items: readonly (string | number)[], maxListedCount: number): string {
  const listedText = items.slice(0, maxListedCount).join(', ');
  const unlistedCount = items.length - maxListedCount;
  return unlistedCount > 0 ? `${listedText} and ${unlistedCount} more` : listedText;
}

/** Returns one group per reason, largest first. */
export function groupSkippedRows(skippedRows: readonly SkippedRow[]): SkippedRowGroup[] {
  return [...groupItems(skippedRows, (row) => row.reason)]
    .map(([reason, rows]) => {
      const cellTexts = new Set(rows.map(truncateCellText).filter(Boolean));
      const rowNumbersText = summarizeItems(
        rows.map((row) => row.rowNumber),
        MAX_LISTED_ROW_COUNT,
      );
      return {
        reason,
        rowCount: rows.length,
        cellTextSummary: summarizeItems([...cellTexts], MAX_LISTED_CELL_COUNT),
        rowNumberSummary: `${rows.length === 1 ? 'Row' : 'Rows'} ${rowNumbersText}`,
      };
    })
    .sort((left, right) => right.rowCount - left.rowCount);
}
