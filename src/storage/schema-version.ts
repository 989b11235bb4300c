import type { KeyValueStore } from '../services/key-value-store';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

export class UnsupportedSchemaVersionError extends Error {
  override name = 'UnsupportedSchemaVersionError';

  constructor(storedVersion: number) {
    super(`Unsupported schemaVersion ${storedVersion}; maximum is ${SCHEMA_VERSION}`);
  }
}

/** Stores the version in a new store. Throws, without writing, if a newer release wrote the data. */
export function initializeSchemaVersion(keyValueStore: KeyValueStore): void {
  const storedVersion = Number(keyValueStore.getString(SCHEMA_VERSION_KEY));
  if (storedVersion > SCHEMA_VERSION) throw new UnsupportedSchemaVersionError(storedVersion);
  if (storedVersion !== SCHEMA_VERSION)
    keyValueStore.setString(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
}
