import type { CheckInEntry } from '../check-in/check-in-entry';
import type { Entry } from '../entries/entry';

/** Everything that was recorded on one local day. */
export interface JournalDay {
  entries: readonly Entry[];
  stepCount?: number;
}

export function findCheckIn({ entries }: JournalDay): CheckInEntry | undefined {
  return entries.find((entry) => entry.kind === 'dailyCheckIn');
}

export function hasManualEntry({ entries }: JournalDay): boolean {
  return entries.some((entry) => entry.source === 'manual');
}

/** True if check-ins number more than half of the days with a manual entry. */
export function hasRegularCheckIns(days: readonly JournalDay[]): boolean {
  return days.filter(findCheckIn).length > days.filter(hasManualEntry).length / 2;
}
