import { buildWeekTables } from './daily-section';
import { buildEpisodeTable } from './episode-section';
import { buildKeyFigures } from './key-figures';
import {
  buildActivityTable,
  buildImportedVitalsTable,
  buildIntakeTable,
} from './measurement-sections';
import { buildMedicationTable } from './medication-section';
import { buildNoteTable } from './note-section';
import { buildPatternTable, type PatternSource } from './pattern-section';
import { buildPositionTable } from './position-section';
import type { Report } from './report';
import { buildReportCharts, listDrawnCharts } from './report-charts';
import { listReportDays } from './report-days';
import { formatFullRange } from './report-range';
import { buildReportStandingTest } from './standing-test-section';
import { buildSymptomTable, summarizeSymptoms } from './symptom-section';
import type { Entry } from '../entries/entry';
import type { FormatContext } from '../entries/entry-text';
import type { StepTotal } from '../health/step-total';
import { formatDate } from '../locale/format-date';
import { formatCount } from '../locale/format-number';
import type { Medication } from '../medications/medication';
import type { Settings } from '../settings/settings';
import type { DateRange, LocalDate } from '../time/local-date';

interface ReportInput {
  range: DateRange;
  today: LocalDate;
  /** The entries of `range`, oldest first. */
  entries: readonly Entry[];
  /** The step totals of `range`. */
  stepTotals: readonly StepTotal[];
  medications: readonly Medication[];
  settings: Settings;
  /** Undefined if the report options exclude patterns. */
  patternSource: PatternSource | undefined;
  context: FormatContext;
}

export function buildReport(input: ReportInput): Report {
  const { range, stepTotals, settings, patternSource, context } = input;
  const { locale } = context;
  const options = settings.reportOptions;

  const days = listReportDays(range, input.entries, stepTotals, options);
  const entries = days.flatMap((day) => day.entries);
  const loggedDayCount = days.filter(({ isLogged }) => isLogged).length;
  const charts = buildReportCharts(entries, stepTotals, range, settings, input.today);
  const symptomSummaries = summarizeSymptoms(entries, range, context);
  const symptomCharts = symptomSummaries
    .filter(({ affectedDayCount }) => affectedDayCount > 0)
    .map(({ chart }) => chart);
  const detailTables = [
    buildPositionTable(entries),
    buildEpisodeTable(entries, locale),
    buildIntakeTable(charts, locale),
    buildImportedVitalsTable(entries, charts, locale),
    buildActivityTable(charts, locale),
  ].filter(({ rows }) => rows.length > 0);
  if (patternSource) detailTables.push(buildPatternTable(patternSource, options, locale));

  return {
    range,
    context,
    patientName: options.patientName,
    visitQuestions: options.visitQuestions,
    rangeText: formatFullRange(range, locale),
    loggedDaysText: `Logged on ${loggedDayCount} of ${formatCount(days.length, 'day')}`,
    createdText: `Created ${formatDate(input.today, 'monthDayYear', locale)}`,
    keyFigures: buildKeyFigures(entries, charts, locale),
    standingTests: entries
      .filter((entry) => entry.kind === 'standingTest')
      .map((entry) => buildReportStandingTest(entry, context))
      .reverse(),
    symptoms: buildSymptomTable(symptomSummaries, loggedDayCount, context),
    medications: buildMedicationTable(entries, input.medications, context),
    detailTables,
    charts: listDrawnCharts(charts, symptomCharts),
    weeks: buildWeekTables(days, context),
    notes: options.hasNotes ? buildNoteTable(entries, context) : undefined,
    days,
  };
}
