import type { Entry } from '../entries/entry';
import { MAX_SEVERITY } from '../symptoms/severity';
import { listSymptomObservations } from '../symptoms/symptom-observations';

export const DAY_MARKERS = ['postExertionalMalaise', 'episode', 'standingTest'] as const;
export type DayMarker = (typeof DAY_MARKERS)[number];
export const DAY_MARKER_LABELS: Record<DayMarker, string> = {
  postExertionalMalaise: 'Crash',
  episode: 'Episode',
  standingTest: 'Standing test',
};

export interface CalendarDay {
  /** False for a day that has only health-store entries, which need no action from the user. */
  isLogged: boolean;
  /** Undefined if no symptom was rated, and 0 if every rated symptom was absent. */
  worstSeverity: number | undefined;
  markers: DayMarker[];
}

function hasMarker(entry: Entry, marker: DayMarker): boolean {
  if (marker !== 'postExertionalMalaise') return entry.kind === marker;
  return entry.kind === 'dailyCheckIn' && entry.hasPostExertionalMalaise;
}

export function summarizeCalendarDay(entries: readonly Entry[]): CalendarDay {
  const severities = listSymptomObservations(entries).map(({ severity }) => severity);
  return {
    isLogged: entries.some(({ source }) => source !== 'health'),
    worstSeverity: severities.length > 0 ? Math.max(...severities) : undefined,
    markers: DAY_MARKERS.filter((marker) => entries.some((entry) => hasMarker(entry, marker))),
  };
}

function formatDayStatus({ isLogged, worstSeverity }: CalendarDay): string {
  if (!isLogged) return 'Nothing logged';
  if (worstSeverity === undefined) return 'Symptoms not rated';
  if (worstSeverity === 0) return 'No symptoms';
  return `Worst symptom ${worstSeverity} of ${MAX_SEVERITY}`;
}

/** Returns the text for a screen reader: "Worst symptom 8 of 10, Crash, Episode". */
export function formatCalendarDay(day: CalendarDay): string {
  const markerLabels = day.markers.map((marker) => DAY_MARKER_LABELS[marker]);
  return [formatDayStatus(day), ...markerLabels].join(', ');
}
