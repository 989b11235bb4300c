import { z } from 'zod';

import { healthReadingSchema, listHealthReadings } from './health-reading';
import type { Entry } from '../entries/entry';

const pendingWriteSchema = z.object({
  operation: z.enum(['save', 'delete']),
  reading: healthReadingSchema,
  version: z.int(),
});

export const exportQueueSchema = z.object({
  writes: z.array(pendingWriteSchema),
  lastVersion: z.int(),
});

export type PendingWrite = z.infer<typeof pendingWriteSchema>;
export type ExportQueue = z.infer<typeof exportQueueSchema>;
export type ReadingChange = Omit<PendingWrite, 'version'>;

export const EMPTY_EXPORT_QUEUE: ExportQueue = { writes: [], lastVersion: 0 };

/** An addition has no `previousEntry`; a deletion has no `entry`. */
export function listReadingChanges(
  previousEntry: Entry | undefined,
  entry: Entry | undefined,
): ReadingChange[] {
  const previousReadings = listHealthReadings(previousEntry);
  const readings = listHealthReadings(entry);
  const previousJsonTexts = previousReadings.map((reading) => JSON.stringify(reading));
  const syncIds = readings.map((reading) => reading.syncId);
  return [
    ...previousReadings
      .filter((reading) => !syncIds.includes(reading.syncId))
      .map((reading): ReadingChange => ({ operation: 'delete', reading })),
    ...readings
      .filter((reading) => !previousJsonTexts.includes(JSON.stringify(reading)))
      .map((reading): ReadingChange => ({ operation: 'save', reading })),
  ];
}

/**
 * A change replaces the pending write of the same reading. A store ignores a version that is not
 * higher than its own, so versions increase even if the clock is set back.
 */
export function enqueueChanges(
  queue: ExportQueue,
  changes: readonly ReadingChange[],
  nowMs: number,
): ExportQueue {
  const version = Math.max(nowMs, queue.lastVersion + 1);
  const changedSyncIds = changes.map((change) => change.reading.syncId);
  return {
    writes: [
      ...queue.writes.filter((write) => !changedSyncIds.includes(write.reading.syncId)),
      ...changes.map((change) => ({ ...change, version })),
    ],
    lastVersion: version,
  };
}
