import type { ReactNode } from 'react';

import { EntryFormLayout } from './entry-form-layout';
import { useEntryForm } from './use-entry-form';
import type { NoteEntry } from '../../domain/notes/note-entry';
import { parseNoteForm } from '../../domain/notes/note-form';
import { TextField } from '../../ui/fields/text-field';

export function NoteForm({ entry }: { entry?: NoteEntry }): ReactNode {
  const form = useEntryForm({ entry, initialValues: { note: '' }, parseFields: parseNoteForm });
  return (
    <EntryFormLayout kind="note" entry={entry} form={form}>
      <TextField
        label="What would you like to remember?"
        multiline
        autoFocus={!entry}
        {...form.bindText('note')}
      />
    </EntryFormLayout>
  );
}
