import type { ReportRow, ReportTable } from './report-table';
import type { Entry } from '../entries/entry';
import type { FormatContext } from '../entries/entry-text';
import { countSymptoms } from '../insights/symptom-counts';
import { groupItems } from '../lists/group-items';
import { formatCount, formatNumber } from '../locale/format-number';
import { MAX_SEVERITY } from '../symptoms/severity';
import { listSymptomObservations } from '../symptoms/symptom-observations';
import type { DateRange } from '../time/local-date';
import { buildSymptomChart } from '../trends/rating-charts';
import type { SeriesSummary } from '../trends/series';
import type { TrendChart } from '../trends/trend-chart';

interface SymptomSummary {
  chart: TrendChart;
  severity: SeriesSummary;
  /** Days, and ratings, with a severity above 0. */
  affectedDayCount: number;
  occurrenceCount: number;
  triggersText: string;
}

function formatTriggersBySymptomId(
  entries: readonly Entry[],
  context: FormatContext,
): Map<string, string> {
  return new Map(
    countSymptoms(entries, context).map(({ symptomId, triggerCounts }) => [
      symptomId,
      triggerCounts.map(({ tag, entryCount }) => `${tag} (${entryCount})`).join(', '),
    ]),
  );
}

/** Returns each rated symptom, in descending order of days affected and then of average severity. */
export function summarizeSymptoms(
  entries: readonly Entry[],
  range: DateRange,
  context: FormatContext,
): SymptomSummary[] {
  const triggerTexts = formatTriggersBySymptomId(entries, context);
  const observationsById = groupItems(
    listSymptomObservations(entries),
    ({ symptomId }) => symptomId,
  );
  return [...observationsById]
    .flatMap(([id, observations]) => {
      const ratedEntries = observations.map(({ entry }) => entry);
      const chart = buildSymptomChart(ratedEntries, range, {
        id,
        name: context.getSymptomName(id),
      });
      const severity = chart.seriesList[0]?.summary;
      if (!severity) return [];
      const occurrences = observations.filter((observation) => observation.severity > 0);
      return {
        chart,
        severity,
        affectedDayCount: new Set(occurrences.map(({ date }) => date)).size,
        occurrenceCount: occurrences.length,
        triggersText: triggerTexts.get(id) ?? '',
      };
    })
    .sort(
      (left, right) =>
        right.affectedDayCount - left.affectedDayCount ||
        right.severity.average - left.severity.average,
    );
}

export function buildSymptomTable(
  summaries: readonly SymptomSummary[],
  loggedDayCount: number,
  { locale }: FormatContext,
): ReportTable {
  const rows = summaries.map(
    ({ chart, severity, affectedDayCount, occurrenceCount, triggersText }): ReportRow => ({
      title: chart.title,
      values: [
        `${affectedDayCount} of ${loggedDayCount}`,
        String(occurrenceCount),
        formatNumber(severity.average, locale, chart.fractionDigits),
        String(severity.max),
      ],
      details: triggersText,
      barFraction: affectedDayCount / loggedDayCount,
      barLabel: `${affectedDayCount} of ${formatCount(loggedDayCount, 'day')}`,
    }),
  );
  return {
    topic: 'symptoms',
    title: 'Symptoms',
    rowHeader: 'Symptom',
    valueColumns: [
      { title: 'Days affected' },
      { title: 'Count' },
      { title: 'Average', unit: `/${MAX_SEVERITY}` },
      { title: 'Worst', unit: `/${MAX_SEVERITY}` },
    ],
    detailsHeader: 'Top triggers',
    rows,
    emptyText: 'No symptoms logged.',
    footnote:
      rows.length > 0
        ? 'Days and counts leave out ratings of 0. Averages include them.'
        : undefined,
  };
}
