import { ENTRY_KIND_LABELS, type Entry, type EntryKind } from './entry';
import type { FormatContext } from './entry-text';
import { formatEntry } from './format-entry';
import { getTriggerTags } from './trigger-usage';
import { listSymptomObservations } from '../symptoms/symptom-observations';
import type { DateRange } from '../time/local-date';

export interface EntryFilter {
  kind?: EntryKind;
  symptomId?: string;
  dateRange?: DateRange;
  searchText: string;
}

export const EMPTY_FILTER: EntryFilter = {
  kind: undefined,
  symptomId: undefined,
  dateRange: undefined,
  searchText: '',
};

export function isFilterActive(filter: EntryFilter): boolean {
  return Boolean(filter.kind ?? filter.symptomId ?? filter.dateRange ?? filter.searchText.trim());
}

/** A check-in rating of 0 records the absence of a symptom, so it is not a match. */
function listSymptomIds(entry: Entry): string[] {
  if (entry.kind === 'standingTest') return entry.readings.flatMap((reading) => reading.symptomIds);
  return listSymptomObservations([entry])
    .filter((observation) => entry.kind === 'symptom' || observation.severity > 0)
    .map((observation) => observation.symptomId);
}

function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '');
}

function buildSearchableText(entry: Entry, context: FormatContext): string {
  const { title, details } = formatEntry(entry, context);
  const symptomNames = listSymptomIds(entry).map(context.getSymptomName);
  const parts = [
    ENTRY_KIND_LABELS[entry.kind],
    title,
    details,
    ...symptomNames,
    ...getTriggerTags(entry),
  ];
  return normalizeSearchText(parts.join(' '));
}

/** Ignores `filter.dateRange`: the caller applies it to dates, before it reads any entries. */
export function filterEntries(
  entries: readonly Entry[],
  filter: EntryFilter,
  context: FormatContext,
): Entry[] {
  const searchTerms = normalizeSearchText(filter.searchText).split(/\s+/).filter(Boolean);
  return entries.filter((entry) => {
    if (filter.kind && entry.kind !== filter.kind) return false;
    if (filter.symptomId && !listSymptomIds(entry).includes(filter.symptomId)) return false;
    if (searchTerms.length === 0) return true;
    const searchableText = buildSearchableText(entry, context);
    return searchTerms.every((term) => searchableText.includes(term));
  });
}
