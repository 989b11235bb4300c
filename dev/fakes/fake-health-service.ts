import type { FakeAppLifecycle } from './fake-app-lifecycle';
import { FakeState } from './fake-state';
import type { HealthAccess } from '../../src/domain/health/health-connection';
import {
  APPLE_HEALTH,
  HEALTH_CONNECT,
  type HealthProvider,
} from '../../src/domain/health/health-provider';
import { writeTypeSchema, type HealthReading } from '../../src/domain/health/health-reading';
import type { HealthSample, ReadType, SampleType } from '../../src/domain/health/health-sample';
import type { LocalDate } from '../../src/domain/time/local-date';
import { resolveWallClockMs } from '../../src/domain/time/zoned-timestamp';
import {
  HEALTH_PAGE_SIZE,
  RejectedReadingError,
  type DailySteps,
  type HealthAvailability,
  type HealthService,
  type SamplePage,
  type SampleQuery,
  type StepQuery,
} from '../../src/services/health-service';

const MAX_HEALTH_CONNECT_SYSTOLIC = 200;

interface DeviceState {
  providerName: string;
  availability: HealthAvailability;
  isPromptAnswered: boolean;
  isReadAllowed: boolean;
  isWriteAllowed: boolean;
  readDelayMs: number;
  failingTypes: readonly ReadType[];
  isWriteFailing: boolean;
  pageSize: number;
}

/** The latest change of one sample. A deletion has no `sample`. */
interface SampleChange {
  sequenceNumber: number;
  type: SampleType;
  id: string;
  sample?: HealthSample;
}

interface Database {
  changes: SampleChange[];
  stepCounts: Record<LocalDate, number>;
  readings: (HealthReading & { version: number })[];
}

export class FakeHealthService implements HealthService {
  readonly state = new FakeState<DeviceState>({
    providerName: APPLE_HEALTH.name,
    availability: 'available',
    isPromptAnswered: false,
    isReadAllowed: false,
    isWriteAllowed: false,
    readDelayMs: 0,
    failingTypes: [],
    isWriteFailing: false,
    pageSize: HEALTH_PAGE_SIZE,
  });
  readonly database = new FakeState<Database>({ changes: [], stepCounts: {}, readings: [] });
  readonly promptState = new FakeState({ isOpen: false });
  private resolvePrompt: (() => void) | undefined;

  constructor(private readonly lifecycle: FakeAppLifecycle) {}

  get provider(): HealthProvider {
    return this.state.value.providerName === APPLE_HEALTH.name ? APPLE_HEALTH : HEALTH_CONNECT;
  }

  getAvailability(): Promise<HealthAvailability> {
    return Promise.resolve(this.state.value.availability);
  }

  requestAccess(): Promise<void> {
    if (this.state.value.isPromptAnswered) return Promise.resolve();
    this.promptState.updateValue({ isOpen: true });
    return new Promise((resolve) => {
      this.resolvePrompt = resolve;
    });
  }

  getAccess(): Promise<HealthAccess> {
    const { isPromptAnswered, isReadAllowed, isWriteAllowed } = this.state.value;
    const { readTypes, isReadDenialHidden } = this.provider;
    const isReadable = isReadDenialHidden ? isPromptAnswered : isReadAllowed;
    return Promise.resolve({
      readableTypes: isReadable ? readTypes : [],
      writableTypes: isWriteAllowed ? writeTypeSchema.options : [],
      isPromptRequired: isReadDenialHidden && !isPromptAnswered,
    });
  }

  async readSamplePage({ type, startMs, anchor }: SampleQuery): Promise<SamplePage> {
    await this.simulateRead(type);
    const { isReadAllowed, pageSize } = this.state.value;
    const anchorNumber = Number(anchor ?? 0);
    const unreadChanges = this.database.value.changes.filter(
      (change) => isReadAllowed && change.type === type && change.sequenceNumber > anchorNumber,
    );
    const changes = unreadChanges.slice(0, pageSize);
    return {
      samples: changes.flatMap(({ sample }) =>
        sample && sample.measuredAtMs >= startMs ? sample : [],
      ),
      deletedSampleIds: changes.filter((change) => !change.sample).map((change) => change.id),
      anchor: changes.at(-1)?.sequenceNumber.toString() ?? anchor,
      hasMore: unreadChanges.length > pageSize,
    };
  }

  async readDailySteps({ startMs, endMs, timeZone }: StepQuery): Promise<DailySteps[]> {
    await this.simulateRead('steps');
    if (!this.state.value.isReadAllowed) return [];
    return Object.entries(this.database.value.stepCounts).flatMap(([date, stepCount]) => {
      const midnightMs = resolveWallClockMs(date, '00:00', timeZone);
      return midnightMs >= startMs && midnightMs < endMs ? { date, stepCount } : [];
    });
  }

  async saveReading(reading: HealthReading, version: number): Promise<void> {
    await this.simulateWrite();
    const isOverLimit = 'systolic' in reading && reading.systolic > MAX_HEALTH_CONNECT_SYSTOLIC;
    if (this.provider === HEALTH_CONNECT && isOverLimit) throw new RejectedReadingError(reading);
    const storedReading = this.database.value.readings.find(
      ({ syncId }) => syncId === reading.syncId,
    );
    if (storedReading && storedReading.version >= version) return;
    this.database.updateValue({
      readings: [...this.listOtherReadings(reading), { ...reading, version }],
    });
  }

  async deleteReading(reading: HealthReading): Promise<void> {
    await this.simulateWrite();
    this.database.updateValue({ readings: this.listOtherReadings(reading) });
  }

  openHealthApp(): Promise<void> {
    return this.lifecycle.openSystemSettings();
  }

  answerPrompt(isAllowed: boolean): void {
    this.state.updateValue({
      isPromptAnswered: true,
      isReadAllowed: isAllowed,
      isWriteAllowed: isAllowed,
    });
    this.promptState.updateValue({ isOpen: false });
    this.resolvePrompt?.();
  }

  /** Adds samples as another app would. A sample replaces the one with the same id. */
  addSamples(samples: readonly HealthSample[]): void {
    this.appendChanges(samples.map((sample) => ({ type: sample.type, id: sample.id, sample })));
  }

  deleteSample({ type, id }: Pick<HealthSample, 'type' | 'id'>): void {
    this.appendChanges([{ type, id }]);
  }

  setStepCount(date: LocalDate, stepCount: number): void {
    this.database.updateValue({
      stepCounts: { ...this.database.value.stepCounts, [date]: stepCount },
    });
  }

  private appendChanges(addedChanges: readonly Omit<SampleChange, 'sequenceNumber'>[]): void {
    const { changes } = this.database.value;
    const nextNumber = (changes.at(-1)?.sequenceNumber ?? 0) + 1;
    const changedIds = new Set(addedChanges.map((change) => change.id));
    this.database.updateValue({
      changes: [
        ...changes.filter((change) => !changedIds.has(change.id)),
        ...addedChanges.map((change, index) => ({ ...change, sequenceNumber: nextNumber + index })),
      ],
    });
  }

  private listOtherReadings({ syncId }: HealthReading): Database['readings'] {
    return this.database.value.readings.filter((reading) => reading.syncId !== syncId);
  }

  private async simulateRead(type: ReadType): Promise<void> {
    const { readDelayMs, failingTypes } = this.state.value;
    if (readDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, readDelayMs));
    if (failingTypes.includes(type)) throw new Error(`Simulated read failure for type "${type}"`);
  }

  private simulateWrite(): Promise<void> {
    const { isWriteAllowed, isWriteFailing } = this.state.value;
    if (isWriteAllowed && !isWriteFailing) return Promise.resolve();
    return Promise.reject(
      new Error(`Simulated write failure; isWriteAllowed is ${isWriteAllowed}`),
    );
  }
}
