import { DAYS_PER_WEEK } from '../time/duration';
import { addDays, getWeekday } from '../time/local-date';
import {
  getLocalDate,
  resolveWallClockMs,
  toZonedTimestamp,
  type LocalTime,
} from '../time/zoned-timestamp';

/** Repeating triggers use the device's local time. `weekday` is 0 for Sunday through 6. */
export type NotificationTrigger =
  | { type: 'daily'; time: LocalTime }
  | { type: 'weekly'; weekday: number; time: LocalTime }
  | { type: 'date'; epochMs: number };

/** `title` and `body` appear on the lock screen, so they must not contain a health value. */
export interface NotificationRequest {
  identifier: string;
  title: string;
  body: string;
  trigger: NotificationTrigger;
  /** Adds the Taken and Skip buttons. */
  hasDoseActions?: boolean;
}

export interface NotificationResponse {
  identifier: string;
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'take' | 'skip';
  deliveredAtMs: number;
}

/** Returns the first time after `nowMs` at which `trigger` fires, or undefined for a past date. */
export function computeNextTriggerMs(
  trigger: NotificationTrigger,
  nowMs: number,
  timeZone: string,
): number | undefined {
  if (trigger.type === 'date') return trigger.epochMs > nowMs ? trigger.epochMs : undefined;
  const today = getLocalDate(toZonedTimestamp(nowMs, timeZone));
  for (let dayOffset = 0; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
    const date = addDays(today, dayOffset);
    if (trigger.type === 'weekly' && trigger.weekday !== getWeekday(date)) continue;
    const triggerMs = resolveWallClockMs(date, trigger.time, timeZone);
    if (triggerMs > nowMs) return triggerMs;
  }
  return undefined;
}
