import { z } from 'zod';

import type { JsonStorage } from './json-storage';
import { createListRepository, createValueRepository, type Repository } from './repository';
import {
  EMPTY_EXPORT_QUEUE,
  exportQueueSchema,
  type ExportQueue,
} from '../domain/health/export-queue';
import {
  healthConnectionSchema,
  INITIAL_HEALTH_CONNECTION,
  type HealthConnection,
} from '../domain/health/health-connection';
import { latestVitalsSchema, type LatestVitals } from '../domain/health/latest-vitals';

export function createDeletedSampleRepository(storage: JsonStorage): Repository<readonly string[]> {
  return createListRepository(storage, 'health/deletedSampleIds', z.string());
}

export function createHealthConnectionRepository(
  storage: JsonStorage,
): Repository<HealthConnection> {
  return createValueRepository(
    storage,
    'health/connection',
    healthConnectionSchema,
    INITIAL_HEALTH_CONNECTION,
  );
}

export function createExportQueueRepository(storage: JsonStorage): Repository<ExportQueue> {
  return createValueRepository(
    storage,
    'health/exportQueue',
    exportQueueSchema,
    EMPTY_EXPORT_QUEUE,
  );
}

export function createLatestVitalsRepository(storage: JsonStorage): Repository<LatestVitals> {
  return createValueRepository(storage, 'health/latestVitals', latestVitalsSchema, {});
}
