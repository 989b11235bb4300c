import { runInAction } from 'mobx';

import type { LatestVitalsStore } from './latest-vitals-store';
import { getEntryDate, type Entry } from '../../domain/entries/entry';
import { isImportedEntry, type ImportedEntry } from '../../domain/health/imported-entry';
import { planSync, type SampleChanges } from '../../domain/health/sync-plan';
import { addDays } from '../../domain/time/local-date';
import { SampleDateIndex } from '../../storage/sample-date-index';
import type { EntryChange } from '../journal/journal-store';
import type { RootStore } from '../root-store';

/** Keeps the journal's health-store entries and their indexes consistent. A failed write throws. */
export class ImportedEntriesStore {
  private readonly dateIndex: SampleDateIndex;

  constructor(
    private readonly root: Pick<RootStore, 'storageStatus' | 'journal' | 'deletedSamples'>,
    private readonly latestVitals: LatestVitalsStore,
  ) {
    this.dateIndex = new SampleDateIndex(root.storageStatus.storage);
  }

  /** Idempotent, so changes can be applied again after an interruption. */
  applyChanges({ importedEntries, deletedSampleIds }: SampleChanges): void {
    const { journal, deletedSamples } = this.root;
    const excludedIds = new Set(deletedSamples.value);
    const changes = {
      importedEntries: importedEntries.filter((entry) => !excludedIds.has(entry.healthSampleId)),
      deletedSampleIds,
    };
    const plan = planSync(changes, this.listCandidateEntries(changes));
    runInAction(() => {
      this.dateIndex.addEntries(plan.currentEntries);
      for (const { entry, storedDate } of plan.moves) journal.saveEntry(entry, storedDate);
      journal.applyBatch(plan.savedEntries, plan.deletedEntries);
      this.latestVitals.updateVitals(plan.currentEntries);
    });
  }

  /** Indexes entries that reached the journal without a sync, as in a restore. */
  indexEntries(entries: readonly Entry[]): void {
    const importedEntries = entries.filter(isImportedEntry);
    this.dateIndex.addEntries(importedEntries);
    this.latestVitals.updateVitals(importedEntries);
  }

  /** Records the user's deletion of an imported entry, and its undo. */
  handleEntryChange({ previousEntry, entry }: EntryChange): void {
    const { deletedSamples } = this.root;
    if (isImportedEntry(entry)) {
      deletedSamples.removeId(entry.healthSampleId);
      this.latestVitals.updateVitals([entry]);
    } else if (isImportedEntry(previousEntry)) {
      deletedSamples.mergeIds([previousEntry.healthSampleId]);
      this.latestVitals.updateVitals([]);
    }
  }

  /** Adjacent days can hold an entry that is not indexed and was dated in another time zone. */
  private listCandidateEntries({
    importedEntries,
    deletedSampleIds,
  }: SampleChanges): ImportedEntry[] {
    const sampleIds = [
      ...deletedSampleIds,
      ...importedEntries.map((entry) => entry.healthSampleId),
    ];
    const indexedDates = sampleIds.flatMap((sampleId) => this.dateIndex.listDates(sampleId));
    const adjacentDates = [...new Set(importedEntries.map(getEntryDate))].flatMap((date) =>
      [-1, 0, 1].map((dayOffset) => addDays(date, dayOffset)),
    );
    return [...new Set([...indexedDates, ...adjacentDates])]
      .flatMap((date) => this.root.journal.getEntries(date))
      .filter(isImportedEntry);
  }
}
