export interface Locale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code, such as `US`. */
  regionCode: string | undefined;
  decimalSeparator: string;
  groupingSeparator: string;
  is24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number;
}
