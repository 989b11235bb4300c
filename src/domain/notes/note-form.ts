import type { NoteEntry } from './note-entry';
import type { EntryFields } from '../entries/entry-base';
import type { FormResult } from '../forms/form-result';

type NoteFormValues = Pick<NoteEntry, 'note'>;

export function parseNoteForm({
  note,
}: NoteFormValues): FormResult<NoteFormValues, EntryFields<NoteEntry>> {
  if (note.trim() === '') return { isValid: false, errors: { note: 'Write a note first.' } };
  return { isValid: true, output: { kind: 'note' } };
}
