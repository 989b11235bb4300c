import type { FieldResult } from './form-result';
import { formatNumber } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import { parseNumber, type NumberParseFailure } from '../locale/parse-number';

/** Both bounds are inclusive. */
export interface NumberRule {
  label: string;
  unit: string;
  min: number;
  max: number;
  isInteger: boolean;
}

function formatParseFailure(failure: NumberParseFailure, label: string): string {
  switch (failure) {
    case 'negative':
      return `${label} can’t be negative.`;
    case 'ambiguous':
      return `${label} could be read two ways. Type it without a thousands separator.`;
    case 'malformed':
      return `${label} must be a number, without letters or symbols.`;
  }
}

export function parseNumberField(
  text: string,
  rule: NumberRule,
  locale: Locale,
): FieldResult<number> {
  if (text.trim() === '') return {};

  const result = parseNumber(text, locale);
  if (!result.isValid) return { error: formatParseFailure(result.failure, rule.label) };
  if (rule.isInteger && !Number.isInteger(result.value)) {
    return { error: `${rule.label} must be a whole number.` };
  }
  if (result.value < rule.min || result.value > rule.max) {
    const rangeText = `${formatNumber(rule.min, locale, 1)} and ${formatNumber(rule.max, locale, 1)}`;
    return { error: `${rule.label} must be between ${rangeText} ${rule.unit}.` };
  }
  return { value: result.value };
}

export function parseRequiredNumberField(
  text: string,
  rule: NumberRule,
  locale: Locale,
): FieldResult<number> {
  if (text.trim() === '') return { error: `Enter the ${rule.label.toLowerCase()}.` };
  return parseNumberField(text, rule, locale);
}

export function formatNumberField(value: number | undefined, locale: Locale): string {
  return value === undefined ? '' : formatNumber(value, locale, 4);
}
