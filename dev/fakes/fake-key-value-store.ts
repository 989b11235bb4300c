import type { KeyValueStore } from '../../src/services/key-value-store';

export class FakeKeyValueStore implements KeyValueStore {
  private isUnreadable = false;
  private remainingWriteCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  getString(key: string): string | undefined {
    if (this.isUnreadable) throw new Error(`Failed to read key "${key}"`);
    return this.values.get(key);
  }

  setString(key: string, value: string): void {
    this.consumeWrite(key);
    this.values.set(key, value);
  }

  // MMKV appends a removal to its file, so a removal can fail too.
  removeKey(key: string): void {
    this.consumeWrite(key);
    this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  eraseAll(): void {
    this.values.clear();
  }

  /** Simulates a disk that is full after `writeCount` more writes. `Infinity` frees it. */
  failWritesAfter(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  setUnreadable(isUnreadable: boolean): void {
    this.isUnreadable = isUnreadable;
  }

  private consumeWrite(key: string): void {
    if (this.remainingWriteCount <= 0)
      throw new Error(`Failed to write key "${key}": disk is full`);
    this.remainingWriteCount--;
  }
}
