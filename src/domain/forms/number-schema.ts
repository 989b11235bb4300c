import { z } from 'zod';

import type { NumberRule } from './number-field';

/** Derives the storage schema from the form rule, so that each range is declared once. */
export function createNumberSchema(rule: NumberRule): z.ZodNumber {
  const schema = z.number().min(rule.min).max(rule.max);
  return rule.isInteger ? schema.int() : schema;
}
