import { z } from 'zod';

import type { FieldResult } from '../forms/form-result';
import { parseNumberField } from '../forms/number-field';
import { formatNumber } from '../locale/format-number';
import type { Locale } from '../locale/locale';

export const MAX_FLUID_ML = 10_000;
export const MAX_SODIUM_MG = 20_000;
const ML_PER_OZ = 29.57;
const SODIUM_MG_PER_SALT_GRAM = 400;

export const fluidUnitSchema = z.enum(['ml', 'oz']);
export const saltUnitSchema = z.enum(['mgSodium', 'gSalt']);

export type FluidUnit = z.infer<typeof fluidUnitSchema>;
export type SaltUnit = z.infer<typeof saltUnitSchema>;
export type AmountUnit = FluidUnit | SaltUnit;

export interface IntakeUnits {
  fluidUnit: FluidUnit;
  saltUnit: SaltUnit;
}

/** A base amount is in the stored unit: ml of fluid or mg of sodium. */
interface UnitDefinition {
  quantityLabel: string;
  label: string;
  symbol: string;
  baseAmountPerUnit: number;
  maxBaseAmount: number;
  fractionDigits: number;
}

export const UNITS: Record<AmountUnit, UnitDefinition> = {
  ml: {
    quantityLabel: 'Fluid',
    label: 'ml',
    symbol: 'ml',
    baseAmountPerUnit: 1,
    maxBaseAmount: MAX_FLUID_ML,
    fractionDigits: 0,
  },
  oz: {
    quantityLabel: 'Fluid',
    label: 'oz',
    symbol: 'oz',
    baseAmountPerUnit: ML_PER_OZ,
    maxBaseAmount: MAX_FLUID_ML,
    fractionDigits: 1,
  },
  mgSodium: {
    quantityLabel: 'Salt (sodium)',
    label: 'mg sodium',
    symbol: 'mg',
    baseAmountPerUnit: 1,
    maxBaseAmount: MAX_SODIUM_MG,
    fractionDigits: 0,
  },
  gSalt: {
    quantityLabel: 'Salt',
    label: 'g salt',
    symbol: 'g',
    baseAmountPerUnit: SODIUM_MG_PER_SALT_GRAM,
    maxBaseAmount: MAX_SODIUM_MG,
    fractionDigits: 2,
  },
};

export function toBaseAmount(amount: number, unit: AmountUnit): number {
  return Math.round(amount * UNITS[unit].baseAmountPerUnit);
}

/** Formats the number alone: 250 in `oz` gives "8.5". */
export function formatAmountValue(baseAmount: number, unit: AmountUnit, locale: Locale): string {
  const { baseAmountPerUnit, fractionDigits } = UNITS[unit];
  return formatNumber(baseAmount / baseAmountPerUnit, locale, fractionDigits);
}

/** Formats with the full unit label: "1000 mg sodium". */
export function formatAmount(baseAmount: number, unit: AmountUnit, locale: Locale): string {
  return `${formatAmountValue(baseAmount, unit, locale)} ${UNITS[unit].label}`;
}

/** Formats with the unit symbol: "1000 mg". */
export function formatShortAmount(baseAmount: number, unit: AmountUnit, locale: Locale): string {
  return `${formatAmountValue(baseAmount, unit, locale)} ${UNITS[unit].symbol}`;
}

export function formatAmountField(
  baseAmount: number | undefined,
  unit: AmountUnit,
  locale: Locale,
): string {
  return baseAmount === undefined ? '' : formatAmountValue(baseAmount, unit, locale);
}

/** Parses `text`, which is in `unit`, to a base amount. */
export function parseAmountField(
  text: string,
  unit: AmountUnit,
  locale: Locale,
): FieldResult<number> {
  const { quantityLabel, symbol, baseAmountPerUnit, maxBaseAmount, fractionDigits } = UNITS[unit];
  const max = Math.floor(maxBaseAmount / baseAmountPerUnit);
  const rule = { label: quantityLabel, unit: symbol, min: 0, max, isInteger: fractionDigits === 0 };
  const { value, error } = parseNumberField(text, rule, locale);
  return value === undefined ? { error } : { value: toBaseAmount(value, unit) };
}

/** Expresses `text` in the other salt unit. Without a valid amount, states the conversion rate. */
export function formatSaltConversion(text: string, unit: SaltUnit, locale: Locale): string {
  const sodiumMg = parseAmountField(text, unit, locale).value ?? SODIUM_MG_PER_SALT_GRAM;
  const otherUnit = unit === 'gSalt' ? 'mgSodium' : 'gSalt';
  return `${formatAmount(sodiumMg, unit, locale)} = ${formatAmount(sodiumMg, otherUnit, locale)}`;
}
