import { waitWithTimeout } from './wait-with-timeout';
import {
  enqueueChanges,
  type ExportQueue,
  type PendingWrite,
  type ReadingChange,
} from '../../domain/health/export-queue';
import { RejectedReadingError } from '../../services/health-service';
import { createExportQueueRepository } from '../../storage/health-repositories';
import { PersistedValue } from '../persisted-value';
import type { RootStore } from '../root-store';

const REQUEST_TIMEOUT_MS = 10_000;

/** Bounds the queue, which a vitals save rewrites, for a user who never allows writing. */
const MAX_UNPERMITTED_WRITE_COUNT = 50;

/** Writes manual readings to the health store through a stored queue. */
export class HealthExportStore {
  private readonly queue: PersistedValue<ExportQueue>;
  private readonly disposal = new AbortController();
  private lastFlush = Promise.resolve(true);

  constructor(private readonly root: Pick<RootStore, 'services' | 'storageStatus'>) {
    this.queue = new PersistedValue(createExportQueueRepository(root.storageStatus.storage));
  }

  get pendingWrites(): readonly PendingWrite[] {
    return this.queue.value.writes;
  }

  /** Returns before the health store is called. Throws if the queue cannot be saved. */
  exportChanges(changes: readonly ReadingChange[]): void {
    const nowMs = this.root.services.clock.getEpochMs();
    this.queue.setValue(enqueueChanges(this.queue.value, changes, nowMs));
    void this.flushQueue();
  }

  /** Runs after any earlier flush. Never rejects: resolves to false if a write needs a retry. */
  flushQueue(): Promise<boolean> {
    this.lastFlush = this.lastFlush
      .then(() => this.sendPendingWrites())
      .catch((error: unknown) => {
        if (!this.disposal.signal.aborted) this.root.services.crashReporter.recordError(error);
        return false;
      });
    return this.lastFlush;
  }

  clearQueue(): void {
    this.removeWrites(this.pendingWrites);
  }

  dispose(): void {
    this.disposal.abort();
  }

  private async sendPendingWrites(): Promise<boolean> {
    if (this.pendingWrites.length === 0) return true;
    const { health, clock } = this.root.services;
    const { writableTypes } = await this.awaitResponse(health.getAccess());
    const isPermitted = (write: PendingWrite): boolean =>
      writableTypes.includes(write.reading.type);
    this.removeWrites(
      this.pendingWrites
        .filter((write) => !isPermitted(write))
        .slice(0, -MAX_UNPERMITTED_WRITE_COUNT),
    );

    let isComplete = true;
    for (const write of this.pendingWrites.filter(isPermitted)) {
      // Health Connect rejects a future time, which a standing test entered without the timer has.
      const isDue =
        write.operation === 'delete' || write.reading.measuredAtMs <= clock.getEpochMs();
      if (!isDue || !this.pendingWrites.includes(write)) continue;
      if (await this.sendWrite(write)) this.removeWrites([write]);
      else isComplete = false;
    }
    return isComplete;
  }

  /** Resolves to false if the write needs a retry. */
  private async sendWrite({ operation, reading, version }: PendingWrite): Promise<boolean> {
    const { health, crashReporter } = this.root.services;
    try {
      await this.awaitResponse(
        operation === 'save' ? health.saveReading(reading, version) : health.deleteReading(reading),
      );
      return true;
    } catch (error) {
      this.disposal.signal.throwIfAborted();
      crashReporter.recordError(error);
      return error instanceof RejectedReadingError;
    }
  }

  /** Rejects after REQUEST_TIMEOUT_MS, so that a lost response does not block later flushes. */
  private async awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    const { signal } = this.disposal;
    const response = await waitWithTimeout(
      request.then((result) => ({ result })),
      REQUEST_TIMEOUT_MS,
      signal,
    );
    signal.throwIfAborted();
    if (!response) throw new Error(`Health store request timed out after ${REQUEST_TIMEOUT_MS} ms`);
    return response.result;
  }

  private removeWrites(removedWrites: readonly PendingWrite[]): void {
    if (removedWrites.length === 0) return;
    const writes = this.pendingWrites.filter((write) => !removedWrites.includes(write));
    this.queue.setValue({ ...this.queue.value, writes });
  }
}
