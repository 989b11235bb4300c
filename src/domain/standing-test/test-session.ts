import { z } from 'zod';

import { measurementFormValuesSchema } from './measurement-form';
import {
  hasAllReadings,
  MEASUREMENT_MINUTES,
  testContextSchema,
  testMeasurementsSchema,
  type EndCause,
  type StandingTestEntry,
} from './standing-test-entry';
import { idSchema } from '../ids';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '../time/duration';
import { toUtcTimestamp, zonedTimestampSchema } from '../time/zoned-timestamp';

export const REST_DURATION_MINUTES = 5;
export const REST_DURATION_SECONDS = REST_DURATION_MINUTES * SECONDS_PER_MINUTE;

const TIMEOUT_SECONDS = { lying: 30 * SECONDS_PER_MINUTE, standing: 15 * SECONDS_PER_MINUTE };

const measurementMinuteSchema = z.literal(MEASUREMENT_MINUTES);

const lyingSessionSchema = z.object({
  phase: z.literal('lying'),
  startMs: z.number(),
  context: testContextSchema,
  hasRestTimer: z.boolean(),
  baselineDraft: measurementFormValuesSchema.optional(),
});

const readingDraftSchema = z.object({
  minute: measurementMinuteSchema,
  values: measurementFormValuesSchema,
  /** When the heart rate was last typed, which is closer to the measurement than the save is. */
  elapsedSeconds: z.int().min(0),
});

const standingSessionSchema = z.object({
  phase: z.literal('standing'),
  startMs: z.number(),
  context: testContextSchema,
  entryId: idSchema,
  occurredAt: zonedTimestampSchema,
  measurements: testMeasurementsSchema,
  skippedMinutes: z.array(measurementMinuteSchema),
  /** A stack of unsaved forms. The last one is on screen. */
  drafts: z.array(readingDraftSchema),
});

/** A test in progress. `startMs` is the start of its current phase. */
export const testSessionSchema = z.discriminatedUnion('phase', [
  lyingSessionSchema,
  standingSessionSchema,
]);

export type LyingSession = z.infer<typeof lyingSessionSchema>;
export type ReadingDraft = z.infer<typeof readingDraftSchema>;
export type StandingSession = z.infer<typeof standingSessionSchema>;
export type TestSession = z.infer<typeof testSessionSchema>;

/** Returns 0 if the device's clock was set to a time before the start. */
export function computeElapsedSeconds({ startMs }: TestSession, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - startMs) / MS_PER_SECOND));
}

export function hasTimedOut(session: TestSession, nowMs: number): boolean {
  return computeElapsedSeconds(session, nowMs) > TIMEOUT_SECONDS[session.phase];
}

export function buildSessionEntry(
  session: StandingSession,
  endCause: EndCause,
  nowMs: number,
): StandingTestEntry {
  const createdAt = toUtcTimestamp(nowMs);
  return {
    id: session.entryId,
    kind: 'standingTest',
    occurredAt: session.occurredAt,
    note: '',
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
    ...session.context,
    ...session.measurements,
    isComplete: hasAllReadings(session.measurements),
    endCause,
    durationSeconds: endCause === 'timeout' ? undefined : computeElapsedSeconds(session, nowMs),
  };
}
