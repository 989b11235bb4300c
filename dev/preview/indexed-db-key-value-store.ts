import { clear, del, entries, set, setMany } from 'idb-keyval';

import { FakeKeyValueStore } from '../fakes/fake-key-value-store';

/** Mirrors each write to IndexedDB. Five years of entries exceed the quota of localStorage. */
export class IndexedDbKeyValueStore extends FakeKeyValueStore {
  static async openStore(): Promise<IndexedDbKeyValueStore> {
    return new IndexedDbKeyValueStore(new Map(await entries<string, string>()));
  }

  override setString(key: string, value: string): void {
    super.setString(key, value);
    void set(key, value);
  }

  override removeKey(key: string): void {
    super.removeKey(key);
    void del(key);
  }

  override eraseAll(): void {
    super.eraseAll();
    void clear();
  }
}

/** Replaces the persisted values. An open store does not see them. */
export async function replacePersistedValues(values: Map<string, string>): Promise<void> {
  await clear();
  await setMany([...values]);
}
