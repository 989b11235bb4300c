import { z } from 'zod';

import type { JournalData } from '../backup/backup-file';
import { listReferencedIds } from '../backup/item-references';
import { isUnedited } from '../backup/merge-records';
import type { Entry } from '../entries/entry';
import { idSchema } from '../ids';
import { getReminderMedicationId } from '../reminders/reminder';
import { visitItems, type Task } from '../tasks/task';
import { utcTimestampSchema } from '../time/zoned-timestamp';

/** What an undo needs to know about one import. */
export const importRecordSchema = z.object({
  /** Identifies the import, and equals the `createdAt` of each entry that it added. */
  importedAt: utcTimestampSchema,
  sourceName: z.string(),
  /** Absent until the last entry is written, and so after an interruption. */
  entryCount: z.int().min(0).optional(),
  /** The symptoms and medications that the import added to the user's lists. */
  addedItemIds: z.array(idSchema),
});

export type ImportRecord = z.infer<typeof importRecordSchema>;

interface UndoPlan {
  deletedEntries: Entry[];
  /** The added items that no remaining entry or reminder refers to. */
  unusedItemIds: Set<string>;
}

/** Keeps each imported entry that the user has edited since. */
export function* planUndo(
  record: ImportRecord,
  { entries, reminders }: JournalData,
): Task<UndoPlan> {
  const deletedEntries: Entry[] = [];
  const reminderMedicationIds = reminders.map(getReminderMedicationId);
  const unusedItemIds = new Set(
    record.addedItemIds.filter((id) => !reminderMedicationIds.includes(id)),
  );
  yield* visitItems(entries, (entry) => {
    if (entry.createdAt === record.importedAt && isUnedited(entry)) deletedEntries.push(entry);
    else for (const id of listReferencedIds(entry)) unusedItemIds.delete(id);
  });
  return { deletedEntries, unusedItemIds };
}
