import type { IntakeUnits } from '../intake/units';
import type { Locale } from '../locale/locale';

/** The user's names, units and locale, which turn stored values into display text. */
export interface FormatContext extends IntakeUnits {
  locale: Locale;
  getSymptomName: (symptomId: string) => string;
  getMedicationName: (medicationId: string) => string;
}

export interface EntryText {
  title: string;
  details: string;
}

/** Joins the non-empty parts with a middle dot. */
export function joinTextParts(parts: readonly (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
