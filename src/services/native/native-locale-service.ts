import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleService } from '../locale-service';

export const nativeLocaleService: LocaleService = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      regionCode: locale.regionCode ?? undefined,
      decimalSeparator: locale.decimalSeparator ?? '.',
      groupingSeparator: locale.digitGroupingSeparator ?? ',',
      is24HourClock: calendar.uses24hourClock ?? false,
      // expo-localization numbers weekdays 1-7; Locale.firstWeekday uses 0-6.
      firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - 1,
    };
  },
};
