import {
  BASELINE_MINUTE,
  MEASUREMENT_MINUTES,
  READING_MINUTES,
  type MeasurementMinute,
} from './standing-test-entry';
import { formatReadingTitle } from './standing-test-labels';
import { findMeasurement } from './test-measurements';
import { REST_DURATION_SECONDS, type StandingSession, type TestSession } from './test-session';
import type { NotificationRequest } from '../notifications/notification';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '../time/duration';

export const SAFETY_ADVICE_TEXT = 'If you feel faint, sit or lie down right away.';
export const START_SPEECH_TEXT = `Stand up now and stay still. ${SAFETY_ADVICE_TEXT}`;
export const END_MESSAGE_TEXT = 'The test is over. You can sit or lie down.';

interface TestPrompt {
  /** The measurement that the prompt asks for. */
  minute: MeasurementMinute;
  /** Time since the start of the session's phase. */
  dueSeconds: number;
}

function listPrompts(session: TestSession): TestPrompt[] {
  if (session.phase === 'standing') {
    return READING_MINUTES.map((minute) => ({ minute, dueSeconds: minute * SECONDS_PER_MINUTE }));
  }
  if (!session.hasRestTimer) return [];
  return [{ minute: BASELINE_MINUTE, dueSeconds: REST_DURATION_SECONDS }];
}

function isAnswered(session: TestSession, minute: MeasurementMinute): boolean {
  if (session.phase === 'lying') return false;
  return (
    session.skippedMinutes.includes(minute) ||
    findMeasurement(session.measurements, minute) !== undefined
  );
}

export function listFuturePrompts(session: TestSession, elapsedSeconds: number): TestPrompt[] {
  return listPrompts(session).filter(({ dueSeconds }) => dueSeconds > elapsedSeconds);
}

/** Only the latest prompt can be due: a value measured at minute 6 is no 1-minute reading. */
export function findDueMinute(
  session: TestSession,
  elapsedSeconds: number,
): MeasurementMinute | undefined {
  const prompt = listPrompts(session).findLast(({ dueSeconds }) => dueSeconds <= elapsedSeconds);
  return prompt && !isAnswered(session, prompt.minute) ? prompt.minute : undefined;
}

/** A `missing` reading was skipped, or was unanswered when the next prompt came. */
export type ReadingStatus = 'saved' | 'missing' | 'due' | 'next' | 'pending';

export function getReadingStatus(
  session: StandingSession,
  minute: MeasurementMinute,
  elapsedSeconds: number,
): ReadingStatus {
  if (findMeasurement(session.measurements, minute)) return 'saved';
  if (findDueMinute(session, elapsedSeconds) === minute) return 'due';
  const futureMinutes = listFuturePrompts(session, elapsedSeconds).map((prompt) => prompt.minute);
  if (futureMinutes[0] === minute) return 'next';
  return futureMinutes.includes(minute) ? 'pending' : 'missing';
}

export function formatPromptText(minute: MeasurementMinute): string {
  return `Time for your ${formatReadingTitle(minute).toLowerCase()}`;
}

export function getPromptIdentifier(minute: MeasurementMinute): string {
  return `standing-test-${minute}`;
}

export function isPromptIdentifier(identifier: string): boolean {
  return MEASUREMENT_MINUTES.some((minute) => getPromptIdentifier(minute) === identifier);
}

export function buildPromptRequest(
  session: TestSession,
  { minute, dueSeconds }: TestPrompt,
): NotificationRequest {
  return {
    identifier: getPromptIdentifier(minute),
    title: 'Standing test',
    body: formatPromptText(minute),
    trigger: { type: 'date', epochMs: session.startMs + dueSeconds * MS_PER_SECOND },
  };
}
