import { v4, v5 } from 'uuid';
import { z } from 'zod';

// Part of the storage format: a different namespace would duplicate every derived record.
const ID_NAMESPACE = '6f1d3c0a-8b52-4e7d-9a41-2c5e7b90d318';

export const idSchema = z.uuid();

export function createRandomId(): string {
  return v4();
}

/** Equal `naturalKey` values give equal ids, so repeating an operation cannot add a duplicate. */
export function deriveId(naturalKey: string): string {
  return v5(naturalKey, ID_NAMESPACE);
}
