import { z } from 'zod';

import type { JsonStorage } from './json-storage';
import { entrySchema, type Entry } from '../domain/entries/entry';
import { idSchema } from '../domain/ids';
import { localDateSchema, type LocalDate } from '../domain/time/local-date';

const PARTITION_KEY_PREFIX = 'entries/';
const PENDING_MOVE_KEY = 'pendingMove';

const entryMoveSchema = z.object({
  entryId: idSchema,
  sourceDate: localDateSchema,
  destinationDate: localDateSchema,
});

type EntryMove = z.infer<typeof entryMoveSchema>;

/**
 * Stores entries in one partition per local day.
 *
 * A move between days takes two partition writes, so it is recorded under `pendingMove` first. It
 * takes effect with the destination write. From then on reads hide the source copy, and
 * `completePendingMove` removes that copy before any other partition changes.
 */
export class EntryRepository {
  private pendingMove: EntryMove | undefined;

  constructor(private readonly storage: JsonStorage) {
    this.pendingMove = storage.readValue(PENDING_MOVE_KEY, entryMoveSchema);
  }

  listDates(): LocalDate[] {
    return this.storage
      .listKeys(PARTITION_KEY_PREFIX)
      .map((key) => key.slice(PARTITION_KEY_PREFIX.length));
  }

  readDay(date: LocalDate): Entry[] {
    const entries = this.readPartition(date);
    const move = this.pendingMove;
    if (move?.sourceDate !== date || !this.isInDestination(move)) return entries;
    return entries.filter((entry) => entry.id !== move.entryId);
  }

  writeDay(date: LocalDate, entries: readonly Entry[]): void {
    this.completePendingMove();
    this.writePartition(date, entries);
  }

  beginMove(move: EntryMove, destinationEntries: readonly Entry[]): void {
    this.completePendingMove();
    this.storage.writeValue(PENDING_MOVE_KEY, move);
    this.pendingMove = move;
    this.writePartition(move.destinationDate, destinationEntries);
  }

  completePendingMove(): void {
    if (!this.pendingMove) return;
    const { sourceDate } = this.pendingMove;
    this.writePartition(sourceDate, this.readDay(sourceDate));
    this.storage.removeValue(PENDING_MOVE_KEY);
    this.pendingMove = undefined;
  }

  private isInDestination(move: EntryMove): boolean {
    return this.readPartition(move.destinationDate).some((entry) => entry.id === move.entryId);
  }

  private readPartition(date: LocalDate): Entry[] {
    return this.storage.readList(PARTITION_KEY_PREFIX + date, entrySchema) ?? [];
  }

  private writePartition(date: LocalDate, entries: readonly Entry[]): void {
    if (entries.length === 0) this.storage.removeValue(PARTITION_KEY_PREFIX + date);
    else this.storage.writeValue(PARTITION_KEY_PREFIX + date, entries);
  }
}
