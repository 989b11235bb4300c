import { ENTRY_KIND_LABELS, getEntryDate, type Entry } from '../../domain/entries/entry';
import type { EntryBase, EntryFields } from '../../domain/entries/entry-base';
import { formatEntryFields } from '../../domain/entries/format-entry';
import { createRandomId } from '../../domain/ids';
import type { RootStore } from '../root-store';

/** Kind-specific fields. By default the id is random, the time is now and the note is empty. */
export type EntryDraft = EntryFields<Entry> &
  Partial<Pick<EntryBase, 'id' | 'occurredAt' | 'note'>>;

/** "Symptom deleted" alone could mean the item in the user's list. */
function formatEntryNoun({ kind }: Entry): string {
  const label = ENTRY_KIND_LABELS[kind];
  return kind === 'symptom' || kind === 'medication' ? `${label} entry` : label;
}

/** The user's add, edit and delete operations, each with its toast and undo. */
export class EntryActionsStore {
  constructor(
    private readonly root: Pick<
      RootStore,
      'services' | 'device' | 'journal' | 'feedback' | 'formatContext'
    >,
  ) {}

  /** Throws if the write fails, so that a form can stay open. */
  addEntry(draft: EntryDraft): void {
    const { device, journal, feedback, formatContext } = this.root;
    const createdAt = device.getUtcNow();
    const entry: Entry = {
      ...draft,
      id: draft.id ?? createRandomId(),
      occurredAt: draft.occurredAt ?? device.getZonedNow(),
      note: draft.note ?? '',
      source: 'manual',
      createdAt,
      updatedAt: createdAt,
    };
    journal.saveEntry(entry);
    const { title } = formatEntryFields(entry, formatContext);
    feedback.showSuccess(`${title} saved`, () => journal.deleteEntry(entry));
  }

  /** Keeps the fields that `draft` omits. Throws if the write fails. */
  updateEntry(previousEntry: Entry, draft: EntryDraft): void {
    const { device, journal, feedback } = this.root;
    const isSampleRemoved =
      previousEntry.source === 'health' &&
      !journal.findEntry(getEntryDate(previousEntry), previousEntry.id);
    if (isSampleRemoved) {
      // A sync removed the sample while its form was open, so only the note is left to save.
      if (draft.note)
        this.addEntry({ kind: 'note', note: draft.note, occurredAt: previousEntry.occurredAt });
      return;
    }

    const entry: Entry = {
      ...previousEntry,
      ...draft,
      id: previousEntry.id,
      occurredAt: draft.occurredAt ?? previousEntry.occurredAt,
      note: draft.note ?? previousEntry.note,
      updatedAt: device.getUtcNow(),
    };
    journal.saveEntry(entry, getEntryDate(previousEntry));
    feedback.showSuccess('Changes saved');
  }

  /** Resolves to whether the entry was deleted. A failed write is shown in a toast. */
  async confirmAndDeleteEntry(entry: Entry): Promise<boolean> {
    const { services, journal, feedback, formatContext } = this.root;
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: 'Delete this entry?',
      message: formatEntryFields(entry, formatContext).title,
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed || !feedback.attemptWrite(() => journal.deleteEntry(entry))) return false;

    const kindLabel = formatEntryNoun(entry);
    feedback.showToast({
      type: 'deletion',
      text: `${kindLabel} deleted`,
      onUndo: () => {
        journal.saveEntry(entry);
        feedback.showSuccess(`${kindLabel} restored`);
      },
    });
    return true;
  }
}
