import * as fc from 'fast-check';

import { formatNumber } from './format-number';
import { parseNumber } from './parse-number';
import { GERMAN_LOCALE, US_LOCALE } from '../../../dev/fakes/fake-locale-service';

const LOCALES = {
  'en-US': US_LOCALE,
  'de-DE': GERMAN_LOCALE,
  'fr-FR': { ...GERMAN_LOCALE, groupingSeparator: '\u202f' },
};

test.each([
  ['1,200', 'en-US', 1200],
  ['1.200', 'de-DE', 1200],
  ['1 200', 'fr-FR', 1200],
  ["1'200", 'de-DE', 1200],
  ['1,200.5', 'en-US', 1200.5],
  ['1.200', 'en-US', 1.2],
  ['0,250', 'en-US', 0.25],
  [' 72 ', 'en-US', 72],
  ['٧٢', 'en-US', 72],
  ['７２', 'en-US', 72],
  ['8,5', 'de-DE', 8.5],
  ['8.5', 'de-DE', 8.5],
  ['.5', 'en-US', 0.5],
  ['5.', 'en-US', 5],
])('parses %j in %s as %d', (text, languageTag, expectedValue) => {
  expect(parseNumber(text, LOCALES[languageTag])).toEqual({ isValid: true, value: expectedValue });
});

test.each([
  ['72abc', 'en-US', 'malformed'],
  ['1e2', 'en-US', 'malformed'],
  ['.', 'en-US', 'malformed'],
  ['1,2,3', 'en-US', 'malformed'],
  ['7 2', 'en-US', 'malformed'],
  ['-5', 'en-US', 'negative'],
  ['1.200', 'fr-FR', 'ambiguous'],
])('rejects %j in %s as %s', (text, languageTag, expectedFailure) => {
  expect(parseNumber(text, LOCALES[languageTag])).toEqual({
    isValid: false,
    failure: expectedFailure,
  });
});

test('parses every number that formatNumber produces', () => {
  const property = fc.property(
    fc.nat(2_000_000),
    fc.constantFrom(...Object.values(LOCALES)),
    (thousandths, locale) => {
      const value = thousandths / 1000;

      expect(parseNumber(formatNumber(value, locale, 3), locale)).toEqual({ isValid: true, value });
    },
  );

  fc.assert(property, { seed: 1 });
});
