import type { DeviceStore } from '../device-store';
import type { JournalStore } from './journal-store';
import type { Entry, EntryKind } from '../../domain/entries/entry';
import { rankTriggers } from '../../domain/entries/trigger-usage';
import { listSuggestedActivities } from '../../domain/exercise/exercise-form';
import { addDays, createTrailingRange } from '../../domain/time/local-date';

const LOOKUP_DAY_LIMIT = 30;

type KindEntry<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

/** Lookups over the newest days only, so their cost does not grow with the journal. */
export class RecentEntriesStore {
  constructor(
    private readonly journal: JournalStore,
    private readonly device: DeviceStore,
  ) {}

  /** Scans newest first and stops at the first match or after `dayLimit` days. */
  findLatestEntry<Kind extends EntryKind>(
    kind: Kind,
    isMatch: (entry: KindEntry<Kind>) => boolean = () => true,
    dayLimit: number = LOOKUP_DAY_LIMIT,
  ): KindEntry<Kind> | undefined {
    // Starts at tomorrow, which can hold entries after westward travel.
    for (let dayOffset = 1; dayOffset > -dayLimit; dayOffset--) {
      const latestEntry = this.journal
        .getEntries(addDays(this.device.today, dayOffset))
        .filter((entry): entry is KindEntry<Kind> => entry.kind === kind)
        .find(isMatch);
      if (latestEntry) return latestEntry;
    }
    return undefined;
  }

  listTriggers(): string[] {
    return rankTriggers(this.listEntries());
  }

  listActivities(): string[] {
    return listSuggestedActivities(this.listEntries());
  }

  private listEntries(): Entry[] {
    return this.journal
      .getEntriesInRange(createTrailingRange(this.device.today, LOOKUP_DAY_LIMIT))
      .reverse();
  }
}
