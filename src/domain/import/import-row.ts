import { SkippedRowError } from './skipped-rows';
import type { RowTime, TimestampReader } from './timestamp-reader';
import type { NumberRule } from '../forms/number-field';
import { parseNumber } from '../locale/parse-number';

export type Column =
  | 'date'
  | 'spelledDate'
  | 'weekday'
  | 'time'
  | 'timeZone'
  | 'category'
  | 'name'
  | 'value'
  | 'note'
  | 'systolic'
  | 'diastolic'
  | 'bloodPressure'
  | 'heartRate'
  | 'position'
  | 'symptoms';

export type ColumnIndexes = Partial<Record<Column, number>>;

/** What all rows of one file share. */
export interface RowContext {
  columnIndexes: ColumnIndexes;
  decimalSeparator: string;
  timestampReader: TimestampReader;
}

const EMPTY_CELL_PATTERN = /^(?:[-–—]+|null|n\/a)$/i;
const INTEGER_OR_EXPONENT_PATTERN = /^\d+(?:(?:\.\d+)?e[+-]?\d{1,2})?$/i;

/** Returns an empty string for an absent cell and for a placeholder such as `-` or `null`. */
export function cleanCell(cell = ''): string {
  const text = cell.trim();
  return EMPTY_CELL_PATTERN.test(text) ? '' : text;
}

/** Typed access to the cells of one data row. Its parsing methods throw SkippedRowError. */
export class ImportRow {
  constructor(
    readonly rowNumber: number,
    private readonly cells: readonly string[],
    private readonly context: RowContext,
  ) {}

  getText(column: Column): string {
    const index = this.context.columnIndexes[column];
    return index === undefined ? '' : cleanCell(this.cells[index]);
  }

  parseTime(timeText = this.getText('time')): RowTime {
    return this.context.timestampReader.readTime(
      this.getText('date') || this.getText('spelledDate'),
      timeText,
      this.getText('timeZone'),
    );
  }

  parseDecimal(text: string, label: string): number {
    if (text === '') throw new SkippedRowError('No value');
    if (INTEGER_OR_EXPONENT_PATTERN.test(text)) return Number(text);
    const { decimalSeparator } = this.context;
    const result = parseNumber(text, { decimalSeparator, groupingSeparator: '' });
    if (result.isValid) return result.value;
    const cause = result.failure === 'ambiguous' ? 'could be read two ways' : 'can’t be read';
    throw new SkippedRowError(`${label} ${cause}`, text);
  }

  parseInteger(text: string, rule: Pick<NumberRule, 'label' | 'min' | 'max'>): number {
    const { label, min, max } = rule;
    const value = this.parseDecimal(text, label);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new SkippedRowError(`${label} isn’t a whole number from ${min} to ${max}`, text);
  }
}
