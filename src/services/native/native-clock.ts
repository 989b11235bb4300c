import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const nativeClock: Clock = {
  getEpochMs: () => Date.now(),
  getTimeZone: () =>
    getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
