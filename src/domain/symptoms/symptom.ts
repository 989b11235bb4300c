import { z } from 'zod';

import { deriveId, idSchema } from '../ids';
import { normalizeName } from '../lists/named-item';
import { EPOCH_TIMESTAMP, utcTimestampSchema } from '../time/zoned-timestamp';

export const MAX_SYMPTOM_NAME_LENGTH = 40;

export const symptomSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_SYMPTOM_NAME_LENGTH),
  isArchived: z.boolean(),
  updatedAt: utcTimestampSchema,
});

export type Symptom = z.infer<typeof symptomSchema>;

const DEFAULT_SYMPTOM_NAMES = [
  'Dizziness',
  'Fatigue',
  'Palpitations',
  'Brain fog',
  'Headache',
  'Nausea',
];

export function deriveSymptomId(name: string): string {
  return deriveId(`symptom/${normalizeName(name)}`);
}

export const DEFAULT_SYMPTOMS: readonly Symptom[] = DEFAULT_SYMPTOM_NAMES.map((name) => ({
  id: deriveSymptomId(name),
  name,
  isArchived: false,
  updatedAt: EPOCH_TIMESTAMP,
}));
