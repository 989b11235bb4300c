import { joinTextParts } from '../entries/entry-text';

export const MISSING_VALUE_TEXT = '–';

export type ReportTopic =
  | 'symptoms'
  | 'medications'
  | 'standingTest'
  | 'episodes'
  | 'positions'
  | 'intake'
  | 'importedVitals'
  | 'activity'
  | 'patterns'
  | 'days'
  | 'notes';

export interface ValueColumn {
  title: string;
  /** "bpm", or "/10" for a rating. */
  unit?: string;
}

export interface ReportRow {
  title: string;
  /** One per value column. A value that was not recorded is an empty string. */
  values: string[];
  /** Emphasized text that precedes `details`. */
  highlight?: string;
  details: string;
  /** The first value as a proportion from 0 to 1, which is drawn as a bar. */
  barFraction?: number;
  /** The first value for a bar without a column header: "27 of 28 days". */
  barLabel?: string;
}

/** Display text only. The preview, the text file and the PDF differ in nothing but its layout. */
export interface ReportTable {
  topic: ReportTopic;
  title: string;
  rowHeader: string;
  valueColumns: ValueColumn[];
  detailsHeader: string;
  rows: ReportRow[];
  /** Shown in place of the rows if there are none. */
  emptyText?: string;
  footnote?: string;
}

function appendUnit(value: string, unit: string | undefined): string {
  if (unit === undefined) return value;
  return unit.startsWith('/') ? value + unit : `${value} ${unit}`;
}

/** Labels each recorded value, for a layout without column headers: "Average 5/10 · Worst 9/10". */
export function formatLabelledValues(
  columns: readonly ValueColumn[],
  values: readonly string[],
): string {
  return joinTextParts(
    columns.map(({ title, unit }, index) => {
      const value = values[index];
      return value && `${title} ${appendUnit(value, unit)}`;
    }),
  );
}

/** Returns `highlight` and `details` for a layout without column headers. */
export function formatRowDetails({ topic, detailsHeader }: ReportTable, row: ReportRow): string {
  const text = joinTextParts([row.highlight, row.details]);
  const isHeaderRequired = topic === 'symptoms' || topic === 'positions';
  return text && isHeaderRequired ? `${detailsHeader}: ${text}` : text;
}

/** Returns the non-empty lines that follow the title of `row` in a layout without columns. */
export function listRowLines(table: ReportTable, row: ReportRow): string[] {
  const lines = [
    formatLabelledValues(table.valueColumns, row.values),
    formatRowDetails(table, row),
  ];
  return lines.filter(Boolean);
}
