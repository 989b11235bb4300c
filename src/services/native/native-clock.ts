import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

// Constructing an Intl formatter costs about 0.5 ms on Hermes, and every save reads the time zone.
const supportedTimeZones = new Set<string>();

function isSupportedByIntl(timeZone: string): boolean {
  if (supportedTimeZones.has(timeZone)) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    return false;
  }
  supportedTimeZones.add(timeZone);
  return true;
}

export const nativeClock: Clock = {
  getEpochMs: () => Date.now(),
  getTimeZone() {
    const [{ timeZone }] = getCalendars();
    if (timeZone !== null && isSupportedByIntl(timeZone)) return timeZone;
    // Hermes on iOS can reject a zone that NSTimeZone.knownTimeZoneNames omits, such as
    // Asia/Kolkata or US/Pacific, until it has resolved that zone as the default.
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  },
};
