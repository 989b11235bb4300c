import { FakeState } from './fake-state';
import type { Locale } from '../../src/domain/locale/locale';
import type { LocaleService } from '../../src/services/locale-service';

export const US_LOCALE: Locale = {
  languageTag: 'en-US',
  regionCode: 'US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  is24HourClock: false,
  firstWeekday: 0,
};
export const UK_LOCALE: Locale = {
  ...US_LOCALE,
  languageTag: 'en-GB',
  regionCode: 'GB',
  is24HourClock: true,
  firstWeekday: 1,
};
export const GERMAN_LOCALE: Locale = {
  ...UK_LOCALE,
  languageTag: 'de-DE',
  regionCode: 'DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
};

export class FakeLocaleService implements LocaleService {
  readonly state = new FakeState(US_LOCALE);

  getLocale(): Locale {
    return this.state.value;
  }
}
