import { max, rollups } from 'd3-array';

import { listCrashDates } from './episode-section';
import { formatDateExtent, formatValueExtent, joinLines } from './format-values';
import { formatAveragePressure } from './position-section';
import type { DayRow, ReportDay, WeekTable } from './report';
import type { Entry } from '../entries/entry';
import { joinTextParts, type FormatContext } from '../entries/entry-text';
import { formatEntryFields } from '../entries/format-entry';
import { EPISODE_TYPE_LABELS } from '../episodes/episode-entry';
import { computeDailyTotals } from '../intake/daily-totals';
import { formatAmountValue, UNITS } from '../intake/units';
import { chunkItems } from '../lists/chunk-items';
import { formatDate, formatTime } from '../locale/format-date';
import { formatCount } from '../locale/format-number';
import { DOSE_STATUS_LABELS } from '../medications/medication-entry';
import { MAX_SEVERITY } from '../symptoms/severity';
import { listSymptomObservations } from '../symptoms/symptom-observations';
import { getLocalTime } from '../time/zoned-timestamp';

const DAYS_PER_TABLE = 7;

export const DAILY_SUMMARY_LEGEND =
  'Each day shows its heart rate range, average blood pressure and the worst rating of each symptom. Doses taken include late ones.';

function formatWorstSymptoms(entries: readonly Entry[], context: FormatContext): string {
  const observations = listSymptomObservations(entries);
  const worstSeverities = rollups(
    observations.filter(({ severity }) => severity > 0),
    (symptomObservations) => max(symptomObservations, ({ severity }) => severity) ?? 0,
    ({ symptomId }) => symptomId,
  );
  if (observations.length > 0 && worstSeverities.length === 0) return 'No symptoms';
  return worstSeverities
    .sort(([, left], [, right]) => right - left)
    .map(
      ([symptomId, severity]) => `${context.getSymptomName(symptomId)} ${severity}/${MAX_SEVERITY}`,
    )
    .join(', ');
}

/** Returns undefined for an entry that the day's values or highlight already cover. */
function formatDayEvent(entry: Entry, context: FormatContext): string | undefined {
  switch (entry.kind) {
    case 'standingTest':
    case 'exercise':
    case 'mood':
      return formatEntryFields(entry, context).title;
    case 'medication': {
      if (entry.doseStatus === 'taken') return undefined;
      const statusText = DOSE_STATUS_LABELS[entry.doseStatus].toLowerCase();
      const timeText = formatTime(getLocalTime(entry.occurredAt), context.locale);
      return `${context.getMedicationName(entry.medicationId)} ${statusText} (${timeText})`;
    }
    default:
      return undefined;
  }
}

function listDayValues(entries: readonly Entry[], { fluidUnit, locale }: FormatContext): string[] {
  const readings = entries.filter((entry) => entry.kind === 'vitals');
  const doses = entries.filter((entry) => entry.kind === 'medication');
  const takenDoses = doses.filter(({ doseStatus }) => doseStatus !== 'skipped');
  const { sodiumMg, fluidMl } = computeDailyTotals(entries);
  return [
    formatValueExtent(readings.map(({ heartRate }) => heartRate)),
    formatAveragePressure(readings),
    String(sodiumMg ?? ''),
    fluidMl === undefined ? '' : formatAmountValue(fluidMl, fluidUnit, locale),
    doses.length === 0 ? '' : `${takenDoses.length} of ${doses.length}`,
  ];
}

function buildDayRow(day: ReportDay, context: FormatContext): DayRow {
  const { entries, stepCount } = day;
  const episodeLabels = entries
    .filter((entry) => entry.kind === 'episode')
    .map(({ episodeType }) => EPISODE_TYPE_LABELS[episodeType]);
  const eventsText = joinTextParts([
    !day.isLogged && 'Nothing logged',
    ...entries.map((entry) => formatDayEvent(entry, context)),
    stepCount !== undefined && formatCount(stepCount, 'step'),
  ]);
  return {
    day,
    title: formatDate(day.date, 'shortWeekdayMonthDay', context.locale),
    values: listDayValues(entries, context),
    highlight: joinTextParts([listCrashDates(entries).length > 0 && 'Crash', ...episodeLabels]),
    details: joinLines([formatWorstSymptoms(entries, context), eventsText]),
  };
}

function hasData({ entries, stepCount }: ReportDay): boolean {
  return entries.length > 0 || stepCount !== undefined;
}

export function buildWeekTables(days: readonly ReportDay[], context: FormatContext): WeekTable[] {
  return chunkItems(days, DAYS_PER_TABLE)
    .filter((weekDays) => weekDays.some(hasData))
    .map((weekDays) => ({
      topic: 'days',
      title: formatDateExtent(
        weekDays.map(({ date }) => date),
        context.locale,
      ),
      rowHeader: 'Day',
      valueColumns: [
        { title: 'Heart rate', unit: 'bpm' },
        { title: 'Pressure', unit: 'mmHg' },
        { title: 'Sodium', unit: 'mg' },
        { title: 'Fluid', unit: UNITS[context.fluidUnit].symbol },
        { title: 'Doses', unit: 'taken' },
      ],
      detailsHeader: 'Symptoms and events',
      rows: weekDays.map((day) => buildDayRow(day, context)),
    }));
}
