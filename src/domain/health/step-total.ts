import { z } from 'zod';

import { localDateSchema } from '../time/local-date';
import { utcTimestampSchema } from '../time/zoned-timestamp';

/** One local day's steps from the health store. A day without step data has no total. */
export const stepTotalSchema = z.object({
  date: localDateSchema,
  stepCount: z.int().min(1),
  updatedAt: utcTimestampSchema,
});

export type StepTotal = z.infer<typeof stepTotalSchema>;
