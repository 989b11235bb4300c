import { cumsum, sum } from 'd3-array';

import { estimateRowHeights, estimateTextHeight, LINE_HEIGHT_PT } from './estimate-heights';
import { joinLines } from '../format-values';
import type { PageSetup } from '../page-setup';
import type { Report, ReportStandingTest } from '../report';
import { listQuestions } from '../report-options';
import type { ReportRow, ReportTable } from '../report-table';

/** Left empty, for the extra lines of a font that is wider than Helvetica. */
const SAFETY_MARGIN_PT = 2 * LINE_HEIGHT_PT;
/** The header, the key figures, the headings of both tables, one footnote and the disclaimer. */
const FIXED_CONTENT_HEIGHT_PT = 220;
const NAME_LINE_LENGTH = 55;

const QUESTIONS_FRAME_HEIGHT_PT = 40;
const QUESTION_LINE_LENGTH = 115;
const MAX_QUESTION_LIST_HEIGHT_PT = 8 * LINE_HEIGHT_PT;

const STANDING_TEST_HEADING_HEIGHT_PT = 42;
const STANDING_CHART_HEIGHT_PT = 123;
const READINGS_HEADER_HEIGHT_PT = 35;
const FINDING_LINE_LENGTH = 85;

/** The height of `formatContinuationText`, whose titles are limited to two lines. */
const CONTINUATION_HEIGHT_PT = 23;
const MAX_CONTINUATION_TITLES_LENGTH = 240;

/** Joins a long list of questions into one paragraph, which bounds its height. */
export function compactQuestions(visitQuestions: string): string {
  const listText = listQuestions(visitQuestions).join('\n');
  const isTooTall =
    estimateTextHeight(listText, QUESTION_LINE_LENGTH) > MAX_QUESTION_LIST_HEIGHT_PT;
  return isTooTall ? listText.replaceAll('\n', ' • ') : listText;
}

function estimateQuestionsHeight(visitQuestions: string): number {
  const textHeight = estimateTextHeight(compactQuestions(visitQuestions), QUESTION_LINE_LENGTH);
  return QUESTIONS_FRAME_HEIGHT_PT + textHeight;
}

function estimateStandingTestHeight({ readings, findings }: ReportStandingTest): number {
  const findingsHeight = sum(findings, ({ title, details }) =>
    estimateTextHeight(`${title} · ${details}`, FINDING_LINE_LENGTH),
  );
  const readingsHeight =
    READINGS_HEADER_HEIGHT_PT + sum(estimateRowHeights(readings)) + findingsHeight;
  return STANDING_TEST_HEADING_HEIGHT_PT + Math.max(STANDING_CHART_HEIGHT_PT, readingsHeight);
}

function estimateAvailableHeight(report: Report, { heightPt, marginPt }: PageSetup): number {
  const { patientName, visitQuestions, standingTests } = report;
  const [latestTest] = standingTests;
  const usedHeight = sum([
    FIXED_CONTENT_HEIGHT_PT,
    estimateTextHeight(patientName, NAME_LINE_LENGTH),
    visitQuestions ? estimateQuestionsHeight(visitQuestions) : 0,
    latestTest ? estimateStandingTestHeight(latestTest) : 0,
  ]);
  return heightPt - 2 * marginPt - SAFETY_MARGIN_PT - usedHeight;
}

function countWithinTotal(values: readonly number[], maxTotal: number): number {
  return cumsum(values).filter((total) => total <= maxTotal).length;
}

/** Names the rows that the first page omits, so that it lists every medication if possible. */
function formatContinuationText(rows: readonly ReportRow[]): string {
  const titleLengths = rows.map(({ title }) => `${title}, `.length);
  const titleCount = countWithinTotal(titleLengths, MAX_CONTINUATION_TITLES_LENGTH);
  const titles = rows.slice(0, titleCount).map(({ title }) => title);
  const suffix = titleCount < rows.length ? ` and ${rows.length - titleCount} more` : '';
  return `Continued after this page: ${titles.join(', ')}${suffix}.`;
}

interface TableSplit {
  firstPageTable: ReportTable;
  continuedTable?: ReportTable;
}

/** Keeps at least one row on the first page. */
function splitTable(table: ReportTable, rowHeights: number[], maxHeight: number): TableSplit {
  if (table.rows.length <= 1 || sum(rowHeights) <= maxHeight) return { firstPageTable: table };
  const rowCount = Math.max(1, countWithinTotal(rowHeights, maxHeight - CONTINUATION_HEIGHT_PT));
  const remainingRows = table.rows.slice(rowCount);
  return {
    firstPageTable: {
      ...table,
      title: `${table.title} (${rowCount} of ${table.rows.length})`,
      rows: table.rows.slice(0, rowCount),
      footnote: joinLines([formatContinuationText(remainingRows), table.footnote]),
    },
    continuedTable: { ...table, title: `${table.title} (continued)`, rows: remainingRows },
  };
}

/**
 * Splits the symptom and medication tables so that both begin on the first page. Each is given half
 * of the available height, and whatever the other leaves unused.
 */
export function splitFirstPageTables(report: Report, pageSetup: PageSetup): TableSplit[] {
  const availableHeight = estimateAvailableHeight(report, pageSetup);
  const symptomHeights = estimateRowHeights(report.symptoms);
  const medicationHeights = estimateRowHeights(report.medications);
  const computeMaxHeight = (otherRowHeights: number[]): number =>
    Math.max(availableHeight / 2, availableHeight - sum(otherRowHeights));
  return [
    splitTable(report.symptoms, symptomHeights, computeMaxHeight(medicationHeights)),
    splitTable(report.medications, medicationHeights, computeMaxHeight(symptomHeights)),
  ];
}
