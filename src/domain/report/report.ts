import type { ReportRow, ReportTable } from './report-table';
import type { Entry } from '../entries/entry';
import type { EntryText, FormatContext } from '../entries/entry-text';
import type { StandingTestEntry } from '../standing-test/standing-test-entry';
import type { DateRange, LocalDate } from '../time/local-date';
import type { TrendChart } from '../trends/trend-chart';

export const REPORT_TITLE = 'Symptom and vitals report';
export const REPORT_DISCLAIMER =
  'Self-recorded in a personal journal and not clinically verified. This report is not medical advice, and the app does not diagnose or treat.';

export const SECTION_TITLES = {
  questions: 'Questions for this visit',
  keyFigures: 'Key figures',
  latestStandingTest: 'Latest standing test',
  earlierStandingTests: 'Earlier standing tests',
  charts: 'Charts',
  days: 'Daily summaries',
};

export interface ReportDay {
  date: LocalDate;
  /** False if the day has only health-store data. Independent of the report options. */
  isLogged: boolean;
  /** Oldest first, without what the report options exclude. */
  entries: Entry[];
  stepCount: number | undefined;
}

export interface KeyFigure {
  title: string;
  value: string;
  unit?: string;
  captionLines: string[];
}

export interface ReportStandingTest {
  entry: StandingTestEntry;
  /** "+34 bpm". Undefined without standing readings. */
  riseText: string | undefined;
  /** "Maximum rise +34 bpm" */
  resultText: string;
  contextText: string;
  findings: EntryText[];
  /** Titled with the date and time of the test. */
  readings: ReportTable;
}

export interface DayRow extends ReportRow {
  day: ReportDay;
}

export interface WeekTable extends ReportTable {
  rows: DayRow[];
}

/** Everything that a report shares. Each output format reads only this. */
export interface Report {
  range: DateRange;
  context: FormatContext;
  patientName: string;
  visitQuestions: string;
  rangeText: string;
  /** "Logged on 28 of 30 days" */
  loggedDaysText: string;
  createdText: string;
  keyFigures: KeyFigure[];
  /** Newest first. */
  standingTests: ReportStandingTest[];
  symptoms: ReportTable;
  medications: ReportTable;
  /** The further tables that have content, in display order. */
  detailTables: ReportTable[];
  charts: TrendChart[];
  /** The daily summaries, oldest first. A week without data is absent. */
  weeks: WeekTable[];
  /** Undefined if the report options exclude notes. */
  notes: ReportTable | undefined;
  days: ReportDay[];
}
