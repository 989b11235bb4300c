import { getCalendars, getLocales } from 'expo-localization';

import { nativeLocaleService } from './native-locale-service';
import { GERMAN_LOCALE } from '../../../dev/fakes/fake-locale-service';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

test('maps the device locale, with Monday as weekday 1', () => {
  getLocales.mockReturnValue([
    { languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: true, firstWeekday: 2 }]);

  expect(nativeLocaleService.getLocale()).toEqual(GERMAN_LOCALE);
});
