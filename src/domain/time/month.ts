import type { LocalDate } from './local-date';

/** Returns `YYYY-MM`. */
export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}
