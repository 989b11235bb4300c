import type { DateOrder, DateParser } from './date-parser';
import { splitDateAndTime } from './parse-time';
import { visitItems, type Task } from '../tasks/task';
import type { LocalDate } from '../time/local-date';

/** A date from the file, with the two days that it can denote. */
export interface AmbiguousDate extends Record<DateOrder, LocalDate> {
  text: string;
}

interface DateOrderEvidence {
  /** Undefined if no date reveals the order, or if the file uses both orders. */
  dateOrder: DateOrder | undefined;
  ambiguousDate: AmbiguousDate | undefined;
}

/** A date that is valid in only one order, such as 13/02/2026, reveals the order of the file. */
export function* detectDateOrder(
  dateCells: readonly string[],
  dateParser: DateParser,
): Task<DateOrderEvidence> {
  const revealedOrders = new Set<DateOrder>();
  let ambiguousDate: AmbiguousDate | undefined;
  yield* visitItems([...new Set(dateCells)], (cell) => {
    const { dateText } = splitDateAndTime(cell.trim());
    const { dayFirst, monthFirst } = dateParser.parseDate(dateText);
    if (dayFirst === monthFirst) return;
    if (dayFirst && monthFirst) ambiguousDate ??= { text: dateText, dayFirst, monthFirst };
    else revealedOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  });
  const dateOrder = revealedOrders.size === 1 ? [...revealedOrders][0] : undefined;
  return { dateOrder, ambiguousDate };
}

const SHORT_DATE_PATTERN = /^(\d\d)[./-](\d\d?)[./-](\d\d?)(?!\d)/;

/**
 * Returns a date such as 26/02/03 if the file's dates appear to begin with a two-digit year. Their
 * last part then changes more often than the other two, as a day does and a year does not.
 */
export function findYearFirstDate(dateCells: readonly string[]): string | undefined {
  const matches = dateCells
    .map((cell) => SHORT_DATE_PATTERN.exec(cell.trim()))
    .filter((match) => match !== null);
  const countValues = (partIndex: number): number =>
    new Set(matches.map((match) => match[partIndex])).size;
  return countValues(3) > Math.max(countValues(1), countValues(2)) ? matches[0]?.[0] : undefined;
}
