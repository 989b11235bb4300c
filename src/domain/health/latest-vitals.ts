import { z } from 'zod';

import { vitalTypeSchema, type VitalType } from './health-sample';
import { formatCount, formatNumber } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../time/duration';
import { zonedTimestampSchema } from '../time/zoned-timestamp';

const latestVitalSchema = z.object({
  occurredAt: zonedTimestampSchema,
  value: z.union([z.number(), z.string()]),
});

export const latestVitalsSchema = z.partialRecord(vitalTypeSchema, latestVitalSchema);

export type LatestVital = z.infer<typeof latestVitalSchema>;
export type LatestVitals = z.infer<typeof latestVitalsSchema>;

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
  { occurredAt, value }: LatestVital,
  nowMs: number,
  locale: Locale,
): LatestValue {
  const { label, unit, fractionDigits } = VITAL_FORMATS[type];
  return {
    type,
    label,
    valueText: typeof value === 'number' ? formatNumber(value, locale, fractionDigits) : value,
    unit,
    ageText: formatAge(nowMs - Date.parse(occurredAt)),
  };
}
