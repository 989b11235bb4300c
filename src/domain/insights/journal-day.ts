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
