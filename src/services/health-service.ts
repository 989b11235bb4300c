import type { HealthAccess } from '../domain/health/health-connection';
import type { HealthProvider } from '../domain/health/health-provider';
import type { HealthReading } from '../domain/health/health-reading';
import type { HealthSample, SampleType } from '../domain/health/health-sample';
import type { StepTotal } from '../domain/health/step-total';

/** Health Connect's maximum page size. */
export const HEALTH_PAGE_SIZE = 5000;

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

export interface SampleQuery {
  type: SampleType;
  startMs: number;
  /** The `anchor` of the previous page. Without it, the query returns every existing sample. */
  anchor?: string;
}

export interface SamplePage {
  /** Added and changed samples, without those that this app wrote. */
  samples: HealthSample[];
  deletedSampleIds: string[];
  anchor: string | undefined;
  hasMore: boolean;
}

/** Both bounds are midnight in `timeZone`, the device's time zone. `endMs` is exclusive. */
export interface StepQuery {
  startMs: number;
  endMs: number;
  timeZone: string;
}

export type DailySteps = Omit<StepTotal, 'updatedAt'>;

export interface HealthService {
  readonly provider: HealthProvider;
  getAvailability: () => Promise<HealthAvailability>;
  /** Shows the system prompt if the system still offers it. Also resolves after a denial. */
  requestAccess: () => Promise<void>;
  getAccess: () => Promise<HealthAccess>;
  readSamplePage: (query: SampleQuery) => Promise<SamplePage>;
  /** A day without steps is absent or has a `stepCount` of 0. */
  readDailySteps: (query: StepQuery) => Promise<DailySteps[]>;
  /**
   * Adds the reading, or replaces a lower `version` with the same `syncId`. Rejects with
   * RejectedReadingError if a retry cannot succeed.
   */
  saveReading: (reading: HealthReading, version: number) => Promise<void>;
  /** Also resolves if the store has no reading with this `syncId`. */
  deleteReading: (reading: HealthReading) => Promise<void>;
  /** Leaves the app for the place where the user changes permissions or updates the store. */
  openHealthApp: () => Promise<void>;
}

export class RejectedReadingError extends Error {
  override name = 'RejectedReadingError';

  constructor({ type }: HealthReading, cause?: unknown) {
    super(`The health store rejected the value of a reading of type "${type}"`, { cause });
  }
}
