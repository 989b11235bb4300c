import { createEntryFixture } from './entry-fixtures';
import type { VitalsEntry } from '../../src/domain/vitals/vitals-entry';

export const WEEK_RANGE = { startDate: '2027-01-03', endDate: '2027-01-09' };
export const MONTH_RANGE = { startDate: '2026-12-11', endDate: '2027-01-09' };

/** A timestamp in January 2027. `dayOfMonth` is 1 to 9. */
export function createJanuaryTimestamp(dayOfMonth: number, time = '08:00') {
  return `2027-01-0${dayOfMonth}T${time}:00-08:00`;
}

export function createVitalsFixture(fields: Partial<VitalsEntry>, dayOfMonth = 9, time = '08:00') {
  return createEntryFixture('vitals', {
    occurredAt: createJanuaryTimestamp(dayOfMonth, time),
    ...fields,
  });
}
