import type { Locale } from './locale';

/** Omits digit grouping and trailing zeros, so the result is also valid field input. */
export function formatNumber(value: number, locale: Locale, maxFractionDigits = 0): string {
  const roundedValue = Number(value.toFixed(maxFractionDigits));
  return String(roundedValue).replace('.', locale.decimalSeparator);
}

/** Returns "+34", "0" or "−8", with a typographic minus sign. */
export function formatSignedInteger(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
