import type { LocalDate } from '../time/local-date';

/** One value per day. Null marks a day on which the quantity was not logged. */
export interface Series {
  id: string;
  values: readonly (number | null)[];
}

/** A value is 1 on a day with the factor and 0 on a day without it. */
export interface FactorSeries extends Series {
  /** The shortest lag to test. Defaults to 0, the same day. */
  minLagDays?: number;
}

export interface JournalSeries {
  /** The date of index 0 in every series. */
  startDate: LocalDate;
  factors: readonly FactorSeries[];
  outcomes: readonly Series[];
}
