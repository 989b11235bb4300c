import { formatDateExtent, formatFrequencies } from './format-values';
import type { ReportRow, ReportTable } from './report-table';
import { getEntryDate, type Entry } from '../entries/entry';
import { joinTextParts, type FormatContext } from '../entries/entry-text';
import { groupItems } from '../lists/group-items';
import type { Locale } from '../locale/locale';
import { formatMedication, type Medication } from '../medications/medication';
import type { DoseStatus, MedicationEntry } from '../medications/medication-entry';

const MAX_LISTED_PERIOD_COUNT = 5;

const STATUS_COLUMNS: { title: string; status: DoseStatus }[] = [
  { title: 'Taken', status: 'taken' },
  { title: 'Late', status: 'late' },
  { title: 'Skipped', status: 'skipped' },
];

/** Consecutive entries with the same dose. */
interface DosePeriod {
  dose: string;
  entries: MedicationEntry[];
}

function formatDose(dose: string): string {
  return dose || 'no dose noted';
}

function listDosePeriods(entries: readonly MedicationEntry[]): DosePeriod[] {
  const periods: DosePeriod[] = [];
  for (const entry of entries) {
    const lastPeriod = periods.at(-1);
    if (lastPeriod?.dose === entry.dose) lastPeriod.entries.push(entry);
    else periods.push({ dose: entry.dose, entries: [entry] });
  }
  return periods;
}

function formatDoseChanges(entries: readonly MedicationEntry[], locale: Locale): string {
  const periods = listDosePeriods(entries);
  if (periods.length <= 1) return '';
  if (periods.length > MAX_LISTED_PERIOD_COUNT) {
    return `Dose varied: ${formatFrequencies(entries.map(({ dose }) => formatDose(dose)))}`;
  }
  return periods
    .map(
      (period) =>
        `${formatDose(period.dose)}: ${formatDateExtent(period.entries.map(getEntryDate), locale)}`,
    )
    .join('\n');
}

function buildMedicationRow(
  { name, dose: currentDose, isArchived }: Pick<Medication, 'name' | 'dose' | 'isArchived'>,
  entries: readonly MedicationEntry[],
  locale: Locale,
): ReportRow {
  // The current dose may have begun after the range ended.
  const dose = entries.at(-1)?.dose ?? currentDose;
  return {
    title: formatMedication({ name, dose }),
    values: STATUS_COLUMNS.map(({ status }) =>
      String(entries.filter(({ doseStatus }) => doseStatus === status).length),
    ),
    details: joinTextParts([
      formatDoseChanges(entries, locale),
      entries.length === 0 && 'No doses logged',
      !isArchived && dose !== currentDose && `Now ${formatDose(currentDose)}`,
      isArchived && 'No longer on the list',
    ]),
  };
}

/** Lists the active medications, then any other that `entries` mention. `entries` are oldest first. */
export function buildMedicationTable(
  entries: readonly Entry[],
  medications: readonly Medication[],
  context: FormatContext,
): ReportTable {
  const doseEntries = entries.filter((entry) => entry.kind === 'medication');
  const entriesById = groupItems(doseEntries, ({ medicationId }) => medicationId);
  const activeMedications = medications.filter(({ isArchived }) => !isArchived);
  const otherMedications = [...entriesById.keys()]
    .filter((id) => !activeMedications.some((medication) => medication.id === id))
    .map((id) => ({ id, name: context.getMedicationName(id), dose: '', isArchived: true }));
  return {
    topic: 'medications',
    title: 'Medications',
    rowHeader: 'Medication',
    valueColumns: STATUS_COLUMNS,
    detailsHeader: 'Dose changes',
    rows: [...activeMedications, ...otherMedications].map((medication) =>
      buildMedicationRow(medication, entriesById.get(medication.id) ?? [], context.locale),
    ),
    emptyText: 'No medications listed.',
  };
}
