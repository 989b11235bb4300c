import type { HealthConnectionStore } from './health-connection-store';
import { waitWithTimeout } from './wait-with-timeout';
import {
  enqueueChanges,
  listReadingChanges,
  type ExportQueue,
  type PendingWrite,
  type ReadingChange,
} from '../../domain/health/export-queue';
import type { HealthReading } from '../../domain/health/health-reading';
import { RejectedReadingError } from '../../services/health-service';
import { createExportQueueRepository } from '../../storage/health-repositories';
import type { EntryChange } from '../journal/journal-store';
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

  constructor(
    private readonly root: Pick<RootStore, 'services' | 'storageStatus'>,
    private readonly connection: HealthConnectionStore,
  ) {
    this.queue = new PersistedValue(createExportQueueRepository(root.storageStatus.storage));
  }

  get pendingWrites(): readonly PendingWrite[] {
    return this.queue.value.writes;
  }

  /**
   * Returns before the health store is called. Throws if the queue cannot be saved. After a
   * disconnection, only an edit, a deletion or its undo is queued, for the next connection.
   */
  handleEntryChange({ previousEntry, entry }: EntryChange): void {
    const changes = listReadingChanges(previousEntry, entry);
    if (changes.length === 0 || !this.connection.hasEverConnected) return;
    const isNewEntry = !previousEntry && !changes.some((change) => this.hasPendingWrite(change));
    if (isNewEntry && !this.isEnabled) return;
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

  dispose(): void {
    this.disposal.abort();
  }

  private get isEnabled(): boolean {
    return this.connection.value.isEnabled;
  }

  private hasPendingWrite({ reading }: ReadingChange): boolean {
    return this.pendingWrites.some((write) => write.reading.syncId === reading.syncId);
  }

  /** False if `write` was replaced or the user disconnected while an earlier write was awaited. */
  private isSendable(write: PendingWrite): boolean {
    // Health Connect rejects a future time, which a standing test entered without the timer has.
    const isDue =
      write.operation === 'delete' ||
      write.reading.measuredAtMs <= this.root.services.clock.getEpochMs();
    return isDue && this.isEnabled && this.pendingWrites.includes(write);
  }

  private async sendPendingWrites(): Promise<boolean> {
    if (!this.isEnabled || this.pendingWrites.length === 0) return true;
    const { writableTypes } = await this.awaitResponse(this.root.services.health.getAccess());
    const isPermitted = (write: PendingWrite): boolean =>
      writableTypes.includes(write.reading.type);
    this.removeWrites(
      this.pendingWrites
        .filter((write) => !isPermitted(write))
        .slice(0, -MAX_UNPERMITTED_WRITE_COUNT),
    );

    let isComplete = true;
    for (const write of this.pendingWrites.filter(isPermitted)) {
      if (!this.isSendable(write)) continue;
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
        operation === 'save' ? this.saveReading(reading, version) : health.deleteReading(reading),
      );
      return true;
    } catch (error) {
      this.disposal.signal.throwIfAborted();
      crashReporter.recordError(error);
      return false;
    }
  }

  private async saveReading(reading: HealthReading, version: number): Promise<void> {
    const { health, crashReporter } = this.root.services;
    try {
      await health.saveReading(reading, version);
    } catch (error) {
      if (!(error instanceof RejectedReadingError)) throw error;
      crashReporter.recordError(error);
      // If this was an edit, the store still holds the value that the user corrected.
      await health.deleteReading(reading);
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
