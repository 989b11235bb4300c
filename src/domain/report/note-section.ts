import { formatDateAndTime } from './format-values';
import type { ReportTable } from './report-table';
import type { Entry } from '../entries/entry';
import type { FormatContext } from '../entries/entry-text';
import { formatEntryFields } from '../entries/format-entry';

export function buildNoteTable(entries: readonly Entry[], context: FormatContext): ReportTable {
  return {
    topic: 'notes',
    title: 'Notes',
    rowHeader: 'When',
    valueColumns: [],
    detailsHeader: 'Note',
    rows: entries
      .filter(({ note }) => note !== '')
      .map((entry) => ({
        title: formatDateAndTime(entry.occurredAt, context.locale),
        values: [],
        highlight: entry.kind === 'note' ? undefined : formatEntryFields(entry, context).title,
        details: entry.note,
      })),
    emptyText: 'No notes written.',
  };
}
