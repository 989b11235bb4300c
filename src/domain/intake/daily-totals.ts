import type { IntakeAmounts } from './intake-entry';
import type { Entry } from '../entries/entry';

/** A total is undefined, not 0, if no entry records that quantity. */
export function computeDailyTotals(entries: readonly Entry[]): IntakeAmounts {
  const totals: IntakeAmounts = {};
  for (const entry of entries) {
    if (entry.kind !== 'intake') continue;
    if (entry.fluidMl !== undefined) totals.fluidMl = (totals.fluidMl ?? 0) + entry.fluidMl;
    if (entry.sodiumMg !== undefined) totals.sodiumMg = (totals.sodiumMg ?? 0) + entry.sodiumMg;
  }
  return totals;
}
