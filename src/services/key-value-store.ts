/** Synchronous persistent storage. Each mutating method throws if the write fails. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
  removeKey: (key: string) => void;
  getAllKeys: () => string[];
  /** Removes every key, and the bytes that held them. The store stays usable. */
  eraseAll: () => void;
}
