import { z } from 'zod';

import type { HealthProvider } from './health-provider';
import type { WriteType } from './health-reading';
import { readTypeSchema, type ReadType } from './health-sample';
import { zonedTimestampSchema } from '../time/zoned-timestamp';

export const IMPORT_DAY_COUNT = 90;

/** Belongs to this phone, like the permissions behind it, so a backup does not contain it. */
export const healthConnectionSchema = z.object({
  isEnabled: z.boolean(),
  /** Fixed when the user connects, so that a long pause between syncs leaves no gap. */
  importStartMs: z.number(),
  /** Where the next read of each type continues. For steps, the date of the last read. */
  anchors: z.partialRecord(readTypeSchema, z.string().optional()),
  hasReceivedData: z.boolean(),
  lastSyncAt: zonedTimestampSchema.optional(),
});

export type HealthConnection = z.infer<typeof healthConnectionSchema>;

export const INITIAL_HEALTH_CONNECTION: HealthConnection = {
  isEnabled: false,
  importStartMs: 0,
  anchors: {},
  hasReceivedData: false,
};

export interface HealthAccess {
  /** Includes denied types if the provider hides a read denial. */
  readableTypes: readonly ReadType[];
  writableTypes: readonly WriteType[];
  /** True if the store reports that it has not asked the user, as after a move to a new phone. */
  isPromptRequired: boolean;
}

export type AccessWarning = 'readDenied' | 'readPossiblyDenied' | 'writeDenied';

export function findAccessWarning(
  access: HealthAccess,
  { hasReceivedData, lastSyncAt }: HealthConnection,
  provider: HealthProvider,
): AccessWarning | undefined {
  if (access.readableTypes.length === 0) return 'readDenied';
  if (provider.isReadDenialHidden && lastSyncAt && !hasReceivedData) return 'readPossiblyDenied';
  return access.writableTypes.length === 0 ? 'writeDenied' : undefined;
}
