import { toBaseAmount, type AmountUnit } from './units';

const QUICK_ADD_AMOUNTS: Record<AmountUnit, number> = { ml: 250, oz: 8, mgSodium: 500, gSalt: 1 };

const COMMON_AMOUNTS: Record<AmountUnit, number[]> = {
  ml: [250, 500, 750],
  oz: [8, 16, 24],
  mgSodium: [250, 500, 1000],
  gSalt: [1, 2, 3],
};

const SUGGESTION_COUNT = 3;

export function getQuickAddBaseAmount(unit: AmountUnit): number {
  return toBaseAmount(QUICK_ADD_AMOUNTS[unit], unit);
}

/** Returns base amounts in ascending order. `lastBaseAmount` displaces the largest common amount. */
export function listSuggestedAmounts(
  unit: AmountUnit,
  lastBaseAmount: number | undefined,
): number[] {
  const commonAmounts = COMMON_AMOUNTS[unit].map((amount) => toBaseAmount(amount, unit));
  const amounts = new Set(lastBaseAmount ? [lastBaseAmount, ...commonAmounts] : commonAmounts);
  return [...amounts].slice(0, SUGGESTION_COUNT).sort((left, right) => left - right);
}
