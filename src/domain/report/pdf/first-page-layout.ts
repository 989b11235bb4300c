import { cumsum, sum } from 'd3-array';

import { estimateRowHeights, estimateTextHeight, LINE_HEIGHT_PT } from './estimate-heights';
import { joinTextParts } from '../../entries/entry-text';
import type { PageSetup } from '../page-setup';
import type { Report, ReportStandingTest } from '../report';
import type { ReportTable } from '../report-table';

/** The header, the key figures, the headings and footnotes of both tables, and the disclaimer. */
const FIXED_CONTENT_HEIGHT_PT = 250;
const QUESTIONS_FRAME_HEIGHT_PT = 40;
const STANDING_TEST_FRAME_HEIGHT_PT = 100;
const MIN_READINGS_HEIGHT_PT = 100;
const MAX_FINDINGS_PER_LINE = 2;
const MIN_ROW_COUNT = 1;
const MAX_QUESTION_LINE_COUNT = 8;
const NAME_LINE_LENGTH = 55;
const QUESTION_LINE_LENGTH = 115;

/** Runs a long list of questions together as one paragraph, which bounds its height. */
export function compactQuestions(visitQuestions: string): string {
  const lines = visitQuestions.split(/\s*\n\s*/);
  return lines.join(lines.length > MAX_QUESTION_LINE_COUNT ? ' • ' : '\n');
}

function estimateStandingTestHeight({ readings, findings }: ReportStandingTest): number {
  const readingsHeight = sum(estimateRowHeights(readings));
  const wrappedFindingsHeight = findings.length > MAX_FINDINGS_PER_LINE ? 2 * LINE_HEIGHT_PT : 0;
  return (
    STANDING_TEST_FRAME_HEIGHT_PT +
    Math.max(MIN_READINGS_HEIGHT_PT, readingsHeight) +
    wrappedFindingsHeight
  );
}

function estimateAvailableHeight(report: Report, { heightPt, marginPt }: PageSetup): number {
  const { patientName, visitQuestions, standingTests } = report;
  const [latestTest] = standingTests;
  const usedHeight = sum([
    FIXED_CONTENT_HEIGHT_PT,
    estimateTextHeight(patientName, NAME_LINE_LENGTH),
    visitQuestions
      ? QUESTIONS_FRAME_HEIGHT_PT +
        estimateTextHeight(compactQuestions(visitQuestions), QUESTION_LINE_LENGTH)
      : 0,
    latestTest ? estimateStandingTestHeight(latestTest) : 0,
  ]);
  return heightPt - 2 * marginPt - usedHeight;
}

interface TableSplit {
  firstPageTable: ReportTable;
  continuedTable?: ReportTable;
}

function splitTable(table: ReportTable, rowHeights: number[], maxHeight: number): TableSplit {
  const fittingRowCount = cumsum(rowHeights).filter((height) => height <= maxHeight).length;
  const rowCount = Math.max(MIN_ROW_COUNT, fittingRowCount);
  const remainingRows = table.rows.slice(rowCount);
  if (remainingRows.length === 0) return { firstPageTable: table };
  return {
    firstPageTable: {
      ...table,
      title: `${table.title} (${rowCount} of ${table.rows.length})`,
      rows: table.rows.slice(0, rowCount),
      footnote: joinTextParts([`${remainingRows.length} more after this summary`, table.footnote]),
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
