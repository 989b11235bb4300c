import { formatDateAndTime } from './format-values';
import type { ReportRow, ReportTable } from './report-table';
import { getEntryDate, type Entry } from '../entries/entry';
import { formatDuration, joinTextParts } from '../entries/entry-text';
import { EPISODE_TYPE_LABELS, type EpisodeEntry } from '../episodes/episode-entry';
import { formatDate } from '../locale/format-date';
import { formatCount } from '../locale/format-number';
import type { Locale } from '../locale/locale';
import type { LocalDate } from '../time/local-date';
import { POSITION_LABELS } from '../vitals/measurements';

export function listCrashDates(entries: readonly Entry[]): LocalDate[] {
  return entries
    .filter((entry) => entry.kind === 'dailyCheckIn' && entry.hasPostExertionalMalaise)
    .map(getEntryDate);
}

function buildEpisodeRow(entry: EpisodeEntry, locale: Locale): ReportRow {
  const { peakHeartRate, durationMinutes, position, triggerTags } = entry;
  return {
    title: EPISODE_TYPE_LABELS[entry.episodeType],
    values: [
      String(peakHeartRate ?? ''),
      durationMinutes === undefined ? '' : formatDuration(durationMinutes),
    ],
    details: joinTextParts([
      formatDateAndTime(entry.occurredAt, locale),
      position && POSITION_LABELS[position],
      triggerTags.length > 0 && `Triggers: ${triggerTags.join(', ')}`,
    ]),
  };
}

function buildCrashRow(crashDates: readonly LocalDate[], locale: Locale): ReportRow {
  return {
    title: 'Crash days',
    values: ['', formatCount(crashDates.length, 'day')],
    details: crashDates.map((date) => formatDate(date, 'monthDay', locale)).join(', '),
  };
}

export function buildEpisodeTable(entries: readonly Entry[], locale: Locale): ReportTable {
  const episodeRows = entries
    .filter((entry) => entry.kind === 'episode')
    .map((entry) => buildEpisodeRow(entry, locale));
  const crashDates = listCrashDates(entries);
  const hasCrashes = crashDates.length > 0;
  return {
    topic: 'episodes',
    title: 'Episodes and crash days',
    rowHeader: 'Event',
    valueColumns: [{ title: 'Peak', unit: 'bpm' }, { title: 'Duration' }],
    detailsHeader: 'When',
    rows: hasCrashes ? [buildCrashRow(crashDates, locale), ...episodeRows] : episodeRows,
    footnote: hasCrashes
      ? 'A crash day is one marked as post-exertional malaise in the daily check-in.'
      : undefined,
  };
}
