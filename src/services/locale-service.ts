import type { Locale } from '../domain/locale/locale';

export interface LocaleService {
  getLocale: () => Locale;
}
