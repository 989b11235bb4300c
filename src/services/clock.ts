export interface Clock {
  getEpochMs: () => number;
  /** Returns an IANA name, such as `Europe/Berlin`. */
  getTimeZone: () => string;
}
