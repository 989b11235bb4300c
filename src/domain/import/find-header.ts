import { BEARABLE_FORMAT } from './bearable-format';
import { BLOOD_PRESSURE_FORMAT } from './blood-pressure-format';
import { toKeyword } from './cell-text';
import { readCsvRows } from './csv-rows';
import type { ImportFormat } from './import-format';
import type { ColumnIndexes } from './import-row';
import { VISIBLE_FORMAT } from './visible-format';
import { completeTask } from '../tasks/task';

const FORMATS = [BLOOD_PRESSURE_FORMAT, VISIBLE_FORMAT, BEARABLE_FORMAT];
// papaparse guesses a delimiter from equal cell counts, which title rows defeat.
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16_384;
const HEADER_SEARCH_ROW_COUNT = 50;
// Captures the first word in brackets, unless they list alternatives such as "(sys/dia)".
const QUALIFIER_PATTERN = /[([]\s*([a-z]+)\b[^/()[\]]*[)\]]/i;

export interface HeaderMatch {
  format: ImportFormat;
  delimiter: string;
  rowIndex: number;
  columnIndexes: ColumnIndexes;
  /** Empty if the row is a complete header of `format`. */
  missingLabels: string[];
}

/** Keeps a qualifier that `format` knows, as in "HR (standing)", and drops others, such as units. */
function toHeaderName(cell: string, format: ImportFormat): string {
  const qualifiedName = toKeyword(cell.replace(QUALIFIER_PATTERN, '$1'));
  const isAlias = format.columnAliases.some(([, aliases]) => aliases.includes(qualifiedName));
  return isAlias ? qualifiedName : toKeyword(cell);
}

function matchColumns(
  cells: readonly string[],
  format: ImportFormat,
): Pick<HeaderMatch, 'columnIndexes' | 'missingLabels'> {
  const headerNames = cells.map((cell) => toHeaderName(cell, format));
  const columnIndexes: ColumnIndexes = {};
  for (const [column, aliases] of format.columnAliases) {
    const columnIndex = aliases
      .map((alias) => headerNames.indexOf(alias))
      .find((index) => index >= 0 && !Object.values(columnIndexes).includes(index));
    if (columnIndex !== undefined) columnIndexes[column] = columnIndex;
  }
  const missingLabels = format.requirements
    .filter(({ columns }) => columns.every((column) => columnIndexes[column] === undefined))
    .map(({ label }) => label);
  return { columnIndexes, missingLabels };
}

function countMetRequirements(match: HeaderMatch | undefined): number {
  return match ? match.format.requirements.length - match.missingLabels.length : 0;
}

/** Returns the first complete header, otherwise the closest one, if any row has a known column. */
export function findHeader(text: string): HeaderMatch | undefined {
  let closestMatch: HeaderMatch | undefined;
  for (const delimiter of DELIMITERS) {
    const { rows } = completeTask(readCsvRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter));
    for (const [rowIndex, cells] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
      for (const format of FORMATS) {
        const match = { format, delimiter, rowIndex, ...matchColumns(cells, format) };
        if (match.missingLabels.length === 0) return match;
        if (countMetRequirements(match) > countMetRequirements(closestMatch)) closestMatch = match;
      }
    }
  }
  return closestMatch;
}

export function formatMissingColumns(closestMatch: HeaderMatch | undefined): string {
  const { missingLabels } = closestMatch ?? matchColumns([], BLOOD_PRESSURE_FORMAT);
  const labelsText = missingLabels.join(' and ');
  if (!closestMatch)
    return `It isn’t an export from Visible or Bearable. A spreadsheet must be saved as CSV UTF-8, with these columns: ${labelsText}.`;
  return `Some columns are missing. The file needs ${labelsText}.`;
}
