import type { Locale } from './locale';

type Separators = Pick<Locale, 'decimalSeparator' | 'groupingSeparator'>;

export type NumberParseFailure = 'negative' | 'ambiguous' | 'malformed';

export type NumberParseResult =
  { isValid: true; value: number } | { isValid: false; failure: NumberParseFailure };

// Arabic-Indic, Persian, Devanagari, Bengali and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];
const UNGROUPED_PATTERN = /^(\d*)(?:([.,٫])(\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,٬'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d*))?$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

function joinDigits(integerText = '', fractionText = ''): NumberParseResult {
  return { isValid: true, value: Number(`0${integerText.replace(/\D/g, '')}.${fractionText}0`) };
}

/**
 * Parses a non-negative number. A period or comma that cannot be digit grouping is a decimal
 * separator in every locale, because Android keypads do not always offer the locale's own.
 * Locale parsing libraries need `NumberFormat.formatToParts`, which Hermes lacks on iOS.
 */
export function parseNumber(input: string, separators: Separators): NumberParseResult {
  const text = input.trim().replace(/\D/g, toAsciiDigit);
  if (/^[-−–]\s*[\d.,]/.test(text)) return { isValid: false, failure: 'negative' };

  const groupedMatch = GROUPED_PATTERN.exec(text);
  const ungroupedMatch = /\d/.test(text) ? UNGROUPED_PATTERN.exec(text) : null;

  // Text such as "1,200" matches both patterns, and only the locale can decide.
  if (groupedMatch && ungroupedMatch) {
    const separator = ungroupedMatch[2];
    if (separator === separators.decimalSeparator)
      return joinDigits(ungroupedMatch[1], ungroupedMatch[3]);
    if (separator === separators.groupingSeparator) return joinDigits(groupedMatch[1]);
    return { isValid: false, failure: 'ambiguous' };
  }

  const match = groupedMatch ?? ungroupedMatch;
  return match ? joinDigits(match[1], match[3]) : { isValid: false, failure: 'malformed' };
}
