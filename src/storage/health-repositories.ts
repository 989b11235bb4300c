import { z } from 'zod';

import type { JsonStorage } from './json-storage';
import { createListRepository, type Repository } from './repository';

export function createDeletedSampleRepository(storage: JsonStorage): Repository<readonly string[]> {
  return createListRepository(storage, 'health/deletedSampleIds', z.string());
}
