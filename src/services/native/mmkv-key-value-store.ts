import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../key-value-store';

const GENERATION_KEY = 'generation';

function getInstanceId(generation: number): string {
  return `journal-${generation}`;
}

// The default strategy discards every key after one corrupt byte.
function openInstance(id: string): MMKV {
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}

/**
 * `clearAll` leaves plaintext in the file, and `deleteMMKV` frees an instance that the library's
 * AppState listeners still reference. An erase therefore switches to a new instance id, and the
 * next launch deletes the retired files before anything opens them.
 */
export class MmkvKeyValueStore implements KeyValueStore {
  private readonly metadata = openInstance('journal-metadata');
  private generation = this.metadata.getNumber(GENERATION_KEY) ?? 0;
  private instance: MMKV;

  constructor() {
    for (let retiredGeneration = 0; retiredGeneration < this.generation; retiredGeneration++) {
      const retiredId = getInstanceId(retiredGeneration);
      if (existsMMKV(retiredId)) deleteMMKV(retiredId);
    }
    this.instance = openInstance(getInstanceId(this.generation));
  }

  getString(key: string): string | undefined {
    return this.instance.getString(key);
  }

  setString(key: string, value: string): void {
    this.instance.set(key, value);
  }

  removeKey(key: string): void {
    // `remove` returns false both for an absent key and for a failed write.
    if (!this.instance.remove(key) && this.instance.contains(key)) {
      throw new Error(`MMKV failed to remove key "${key}"`);
    }
  }

  getAllKeys(): string[] {
    return this.instance.getAllKeys();
  }

  eraseAll(): void {
    const nextGeneration = this.generation + 1;
    const nextInstance = openInstance(getInstanceId(nextGeneration));
    this.metadata.set(GENERATION_KEY, nextGeneration);

    const retiredInstance = this.instance;
    this.generation = nextGeneration;
    this.instance = nextInstance;
    retiredInstance.clearAll();
    retiredInstance.trim();
  }
}
