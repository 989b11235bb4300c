import { readJournalData, type DataStores } from './journal-tasks';
import { isUnedited } from '../../domain/backup/merge-records';
import { getEntryDate } from '../../domain/entries/entry';
import { planUndo, type ImportRecord } from '../../domain/import/import-record';
import { groupItems } from '../../domain/lists/group-items';
import type { NamedItem } from '../../domain/lists/named-item';
import { runSubtask, visitItems, type Task } from '../../domain/tasks/task';
import type { PersistedValue } from '../persisted-value';

function deleteUneditedItems<Item extends NamedItem>(
  list: PersistedValue<readonly Item[]>,
  itemIds: ReadonlySet<string>,
): void {
  const remainingItems = list.value.filter((item) => !itemIds.has(item.id) || !isUnedited(item));
  if (remainingItems.length < list.value.length) list.setValue(remainingItems);
}

/** Deletes the entries of one import, then its unused list items. Returns the number of entries. */
export function* deleteImportedData(stores: DataStores, record: ImportRecord): Task<number> {
  const storedData = yield* runSubtask(0, 0.5, readJournalData(stores));
  const { deletedEntries, unusedItemIds } = yield* runSubtask(
    0.5,
    0.6,
    planUndo(record, storedData),
  );
  const dayBatches = [...groupItems(deletedEntries, getEntryDate).values()];
  const deleteTask = visitItems(dayBatches, (entries) => stores.journal.applyBatch([], entries));
  yield* runSubtask(0.6, 1, deleteTask);
  deleteUneditedItems(stores.symptoms, unusedItemIds);
  deleteUneditedItems(stores.medications, unusedItemIds);
  return deletedEntries.length;
}
