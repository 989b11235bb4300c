import { z } from 'zod';

import type { NumberRule } from '../forms/number-field';
import { createNumberSchema } from '../forms/number-schema';

export const HEART_RATE_RULE: NumberRule = {
  label: 'Heart rate',
  unit: 'bpm',
  min: 25,
  max: 250,
  isInteger: true,
};
export const SYSTOLIC_RULE: NumberRule = {
  label: 'Systolic',
  unit: 'mmHg',
  min: 50,
  max: 260,
  isInteger: true,
};
export const DIASTOLIC_RULE: NumberRule = {
  label: 'Diastolic',
  unit: 'mmHg',
  min: 30,
  max: 180,
  isInteger: true,
};
export const HRV_RULE: NumberRule = {
  label: 'HRV',
  unit: 'ms',
  min: 1,
  max: 500,
  isInteger: false,
};
export const VO2_RULE: NumberRule = {
  label: 'VO₂ max',
  unit: 'ml/kg/min',
  min: 1,
  max: 100,
  isInteger: false,
};

export const heartRateSchema = createNumberSchema(HEART_RATE_RULE);
export const systolicSchema = createNumberSchema(SYSTOLIC_RULE);
export const diastolicSchema = createNumberSchema(DIASTOLIC_RULE);

export const positionSchema = z.enum(['lying', 'sitting', 'standing']);
export type Position = z.infer<typeof positionSchema>;
export const POSITION_LABELS: Record<Position, string> = {
  lying: 'Lying',
  sitting: 'Sitting',
  standing: 'Standing',
};

export const hrvMethodSchema = z.enum(['sdnn', 'rmssd']);
export type HrvMethod = z.infer<typeof hrvMethodSchema>;
export const HRV_METHOD_LABELS: Record<HrvMethod, string> = { sdnn: 'SDNN', rmssd: 'RMSSD' };

export interface BloodPressure {
  systolic?: number;
  diastolic?: number;
}

export function isPressureOrdered({ systolic, diastolic }: BloodPressure): boolean {
  return systolic === undefined || diastolic === undefined || diastolic < systolic;
}

export function formatBloodPressure({ systolic, diastolic }: BloodPressure): string | undefined {
  if (systolic === undefined) return diastolic === undefined ? undefined : `Diastolic ${diastolic}`;
  return diastolic === undefined ? `Systolic ${systolic}` : `${systolic}/${diastolic}`;
}
