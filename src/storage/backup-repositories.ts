import type { JsonStorage } from './json-storage';
import { createListRepository, createValueRepository, type Repository } from './repository';
import { importRecordSchema, type ImportRecord } from '../domain/import/import-record';
import { zonedTimestampSchema, type ZonedTimestamp } from '../domain/time/zoned-timestamp';

export function createLastBackupRepository(
  storage: JsonStorage,
): Repository<ZonedTimestamp | undefined> {
  return createValueRepository(storage, 'lastBackupAt', zonedTimestampSchema.optional(), undefined);
}

export function createImportRecordRepository(
  storage: JsonStorage,
): Repository<readonly ImportRecord[]> {
  return createListRepository(storage, 'imports', importRecordSchema);
}
