import { z } from 'zod';

export const MAX_TRIGGER_LENGTH = 40;

export const triggerTagsSchema = z.array(z.string().min(1).max(MAX_TRIGGER_LENGTH));

export const STARTER_TRIGGERS = [
  'Standing',
  'Heat',
  'Shower',
  'Large meal',
  'Poor sleep',
  'Stress',
  'Period',
  'Infection',
];
