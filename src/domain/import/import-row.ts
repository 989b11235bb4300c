import { cleanCell, toKeyword } from './cell-text';
import { SkippedRowError } from './skipped-rows';
import type { RowTime, TimestampReader } from './timestamp-reader';
import type { NumberRule } from '../forms/number-field';
import type { Locale } from '../locale/locale';
import { parseNumber } from '../locale/parse-number';
import type { Position } from '../vitals/measurements';

export type MeasurementColumn = 'systolic' | 'diastolic' | 'bloodPressure' | 'heartRate';

export type Column =
  | 'date'
  | 'spelledDate'
  | 'weekday'
  | 'time'
  | 'meridiem'
  | 'timeZone'
  | 'category'
  | 'name'
  | 'value'
  | 'note'
  | MeasurementColumn
  | `${Position}.${MeasurementColumn}`
  | 'position'
  | 'symptoms';

export type ColumnIndexes = Partial<Record<Column, number>>;

/** What all rows of one file share. */
export interface RowContext {
  columnIndexes: ColumnIndexes;
  /** An empty separator is unknown, which makes a number such as "1.500" ambiguous. */
  separators: Pick<Locale, 'decimalSeparator' | 'groupingSeparator'>;
  keywordsByText: Map<string, string>;
  timestampReader: TimestampReader;
}

const INTEGER_OR_EXPONENT_PATTERN = /^\d+(?:(?:\.\d+)?e[+-]?\d{1,2})?$/i;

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

  parseKeyword(column: 'category' | 'name'): string {
    const text = this.getText(column);
    if (text === '') throw new SkippedRowError(`No ${column}`);
    const { keywordsByText } = this.context;
    const keyword = keywordsByText.get(text) ?? toKeyword(text);
    keywordsByText.set(text, keyword);
    return keyword;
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
    const result = parseNumber(text, this.context.separators);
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
