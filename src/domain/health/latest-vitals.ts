import { z } from 'zod';

import { vitalTypeSchema, type VitalType } from './health-sample';
import { formatCount, formatNumber } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/duration';
import { localDateSchema } from '../time/local-date';
import type { VitalsEntry } from '../vitals/vitals-entry';

export const latestVitalDatesSchema = z.partialRecord(vitalTypeSchema, localDateSchema);

/** The day that holds the newest imported entry of each type. */
export type LatestVitalDates = z.infer<typeof latestVitalDatesSchema>;

export interface LatestValue {
  type: VitalType | 'steps';
  label: string;
  valueText: string;
  unit?: string;
  ageText: string;
}

const VITAL_FORMATS: Record<VitalType, { label: string; unit?: string; fractionDigits?: number }> =
  {
    restingHeartRate: { label: 'Resting', unit: 'bpm' },
    hrv: { label: 'HRV', unit: 'ms' },
    vo2: { label: 'VO₂ max', fractionDigits: 1 },
    ecgClass: { label: 'ECG' },
  };

function formatAge(ageMs: number): string {
  if (ageMs < MS_PER_MINUTE) return 'Just now';
  if (ageMs < MS_PER_HOUR) return `${Math.floor(ageMs / MS_PER_MINUTE)} min ago`;
  if (ageMs < MS_PER_DAY) return `${Math.floor(ageMs / MS_PER_HOUR)} h ago`;
  return `${formatCount(Math.floor(ageMs / MS_PER_DAY), 'day')} ago`;
}

export function formatLatestVital(
  type: VitalType,
  entry: VitalsEntry,
  nowMs: number,
  locale: Locale,
): LatestValue {
  const { label, unit, fractionDigits } = VITAL_FORMATS[type];
  const value = entry[type] ?? '';
  return {
    type,
    label,
    valueText: typeof value === 'number' ? formatNumber(value, locale, fractionDigits) : value,
    unit,
    ageText: formatAge(nowMs - Date.parse(entry.occurredAt)),
  };
}
