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

interface JournalFiles {
  metadata: MMKV;
  generation: number;
  instance: MMKV;
}

function openJournalFiles(): JournalFiles {
  const metadata = openInstance('journal-metadata');
  const generation = metadata.getNumber(GENERATION_KEY) ?? 0;
  for (let retiredGeneration = 0; retiredGeneration < generation; retiredGeneration++) {
    const retiredId = getInstanceId(retiredGeneration);
    if (existsMMKV(retiredId)) deleteMMKV(retiredId);
  }
  return { metadata, generation, instance: openInstance(getInstanceId(generation)) };
}

/**
 * `clearAll` leaves plaintext in the file, and `deleteMMKV` frees an instance that the library's
 * AppState listeners still reference. An erase therefore switches to a new instance id, and the
 * next launch deletes the retired files before anything opens them.
 */
export class MmkvKeyValueStore implements KeyValueStore {
  private files: JournalFiles | undefined;

  getString(key: string): string | undefined {
    return this.getFiles().instance.getString(key);
  }

  setString(key: string, value: string): void {
    this.getFiles().instance.set(key, value);
  }

  removeKey(key: string): void {
    const { instance } = this.getFiles();
    // `remove` returns false both for an absent key and for a failed write.
    if (!instance.remove(key) && instance.contains(key)) {
      throw new Error(`MMKV failed to remove key "${key}"`);
    }
  }

  getAllKeys(): string[] {
    return this.getFiles().instance.getAllKeys();
  }

  eraseAll(): void {
    const { metadata, generation: retiredGeneration, instance: retiredInstance } = this.getFiles();
    const generation = retiredGeneration + 1;
    const instance = openInstance(getInstanceId(generation));
    metadata.set(GENERATION_KEY, generation);

    this.files = { metadata, generation, instance };
    retiredInstance.clearAll();
    retiredInstance.trim();
  }

  /** Opens on first use, so that a failure leads to the launch error screen, which can retry. */
  private getFiles(): JournalFiles {
    this.files ??= openJournalFiles();
    return this.files;
  }
}
