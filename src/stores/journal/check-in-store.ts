import { listCheckInDates, resolveCheckInTime } from '../../domain/check-in/check-in-date';
import {
  deriveCheckInId,
  type CheckInEntry,
  type SymptomRating,
} from '../../domain/check-in/check-in-entry';
import type { CheckInFormValues } from '../../domain/check-in/check-in-form';
import { filterRatings } from '../../domain/check-in/symptom-ratings';
import { addDays, type LocalDate } from '../../domain/time/local-date';
import type { RootStore } from '../root-store';

const PREVIOUS_RATINGS_DAY_LIMIT = 90;

/** Reads and writes the one check-in that a day can have. */
export class CheckInStore {
  constructor(private readonly root: Pick<RootStore, 'device' | 'journal' | 'entryActions'>) {}

  findCheckIn(date: LocalDate): CheckInEntry | undefined {
    return this.root.journal.getEntries(date).find((entry) => entry.kind === 'dailyCheckIn');
  }

  /** The backdating limit applies to a new check-in only; a stored one is editable at any age. */
  isDateEditable(date: LocalDate): boolean {
    const isRecent = listCheckInDates(this.root.device.today).includes(date);
    return isRecent || this.findCheckIn(date) !== undefined;
  }

  /** Returns the ratings of `symptomIds` in the latest check-in before `date` that has any. */
  listPreviousRatings(date: LocalDate, symptomIds: readonly string[]): SymptomRating[] {
    for (let ageDays = 1; ageDays <= PREVIOUS_RATINGS_DAY_LIMIT; ageDays++) {
      const checkIn = this.findCheckIn(addDays(date, -ageDays));
      const ratings = filterRatings(checkIn?.symptomRatings ?? [], symptomIds);
      if (ratings.length > 0) return ratings;
    }
    return [];
  }

  /** Adds the check-in of `date`, or updates it if it exists. Throws if the write fails. */
  saveCheckIn(date: LocalDate, values: CheckInFormValues): void {
    const { device, entryActions } = this.root;
    const draft = { kind: 'dailyCheckIn', ...values } as const;
    const storedCheckIn = this.findCheckIn(date);
    if (storedCheckIn) return entryActions.updateEntry(storedCheckIn, draft);
    entryActions.addEntry({
      ...draft,
      id: deriveCheckInId(date),
      occurredAt: resolveCheckInTime(date, device.getZonedNow(), device.timeZone),
    });
  }
}
