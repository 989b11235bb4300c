import type { HealthConnectionStore } from './health-connection-store';
import { stepTotalSchema } from '../../domain/health/step-total';
import { addDays, type LocalDate } from '../../domain/time/local-date';
import {
  getLocalDate,
  resolveWallClockMs,
  toZonedTimestamp,
} from '../../domain/time/zoned-timestamp';
import type { DailySteps, StepQuery } from '../../services/health-service';
import type { RootStore } from '../root-store';

/** A wearable can deliver its steps days late, so each sync reads these earlier days again. */
const OVERLAP_DAY_COUNT = 14;

export class StepImporter {
  constructor(
    private readonly root: Pick<RootStore, 'services' | 'device' | 'stepTotals'>,
    private readonly connection: HealthConnectionStore,
  ) {}

  /** Resolves to false if the read failed. Rejects if a local write fails or `signal` aborts. */
  async importSteps(signal: AbortSignal): Promise<boolean> {
    const { services, device, stepTotals } = this.root;
    const today = getLocalDate(device.getZonedNow());
    let days: DailySteps[];
    try {
      days = await services.health.readDailySteps(this.createQuery(today));
    } catch (error) {
      services.crashReporter.recordError(error);
      return false;
    }
    signal.throwIfAborted();

    const updatedAt = device.getUtcNow();
    const totals = days.flatMap(
      ({ date, stepCount }) =>
        stepTotalSchema.safeParse({ date, stepCount: Math.round(stepCount), updatedAt }).data ?? [],
    );
    stepTotals.saveTotals(
      totals.filter(({ date, stepCount }) => stepTotals.findTotal(date)?.stepCount !== stepCount),
    );
    // An empty result can be a hidden denial, whose days must be read again once access is allowed.
    if (totals.length > 0) this.connection.saveAnchors({ steps: today }, true);
    return true;
  }

  private createQuery(today: LocalDate): StepQuery {
    const timeZone = this.root.services.clock.getTimeZone();
    const { anchors, importStartMs } = this.connection.value;
    const getMidnightMs = (date: LocalDate): number => resolveWallClockMs(date, '00:00', timeZone);
    const importStartDate = getLocalDate(toZonedTimestamp(importStartMs, timeZone));
    const startDate = anchors.steps ? addDays(anchors.steps, -OVERLAP_DAY_COUNT) : importStartDate;
    return {
      startMs: Math.max(getMidnightMs(startDate), getMidnightMs(importStartDate)),
      endMs: getMidnightMs(addDays(today, 1)),
      timeZone,
    };
  }
}
