import { findEntryDose, type DoseWithEntry } from './dose-entry';
import type { Reminder } from './reminder';
import {
  findNearestDose,
  getDoseKey,
  isSameDose,
  listCandidateDoses,
  listDefaultDoses,
  listDosesDueAt,
  toLocalDateTime,
  type ScheduledDose,
} from './scheduled-dose';
import type { MedicationEntry } from '../medications/medication-entry';
import type { ZonedTimestamp } from '../time/zoned-timestamp';

export type DoseOption = ScheduledDose | 'extra';

/** What a medication entry can count as. */
export interface DoseChoice {
  /** Empty if no scheduled dose is near the entry's time. */
  options: DoseOption[];
  /** Undefined if the user has to select an option. */
  defaultOption?: DoseOption;
  /** The dose that would be the default if another entry had not logged it. */
  loggedDose?: DoseWithEntry;
}

interface DoseChoiceInput {
  medicationReminders: readonly Reminder[];
  occurredAt: ZonedTimestamp;
  findEntry: (dose: ScheduledDose) => MedicationEntry | undefined;
  /** The stored version of the entry that is being edited, unless its medication is changed. */
  storedEntry?: MedicationEntry;
}

export function getDoseOptionKey(option: DoseOption): string {
  return option === 'extra' ? option : getDoseKey(option);
}

/** An edited entry keeps its dose, unless its new time is nearer to another one. */
function findRetainedOption(
  { medicationReminders, occurredAt, findEntry, storedEntry }: DoseChoiceInput,
  candidateDoses: readonly ScheduledDose[],
): DoseOption | undefined {
  if (!storedEntry) return undefined;
  const dose = findEntryDose(storedEntry, medicationReminders);
  if (!dose || findEntry(dose)?.id !== storedEntry.id) return 'extra';
  const nearestDose = findNearestDose(candidateDoses, toLocalDateTime(occurredAt));
  return occurredAt === storedEntry.occurredAt || isSameDose(dose, nearestDose) ? dose : undefined;
}

export function computeDoseChoice(input: DoseChoiceInput): DoseChoice {
  const { medicationReminders, occurredAt, findEntry, storedEntry } = input;

  function isAvailable(dose: ScheduledDose): boolean {
    const entry = findEntry(dose);
    return !entry || entry.id === storedEntry?.id;
  }

  const candidateDoses = listCandidateDoses(medicationReminders, occurredAt);
  const options: DoseOption[] = candidateDoses.filter(isAvailable);
  const defaultDoses = listDefaultDoses(medicationReminders, occurredAt);
  if (options.length === 0 && defaultDoses.length === 0) return { options };

  // Any entry in the due period of an unlogged dose counts for that dose, so it cannot be extra.
  if (!listDosesDueAt(medicationReminders, occurredAt).some(isAvailable)) options.push('extra');

  const retainedOption = findRetainedOption(input, candidateDoses);
  if (retainedOption) {
    const isListed = options.map(getDoseOptionKey).includes(getDoseOptionKey(retainedOption));
    if (isListed) return { options, defaultOption: retainedOption };
    if (retainedOption !== 'extra') {
      return { options: [retainedOption, ...options], defaultOption: retainedOption };
    }
  }

  const defaultOption = defaultDoses.find(isAvailable);
  const loggedDose = defaultOption ? undefined : defaultDoses.at(-1);
  return {
    options,
    defaultOption,
    loggedDose: loggedDose && { ...loggedDose, entry: findEntry(loggedDose) },
  };
}
