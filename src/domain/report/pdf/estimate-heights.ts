import { sum } from 'd3-array';

import type { ReportTable, ReportTopic } from '../report-table';

// Android prints without running scripts, so heights are estimated from the rules in print-styles.ts.
export const LINE_HEIGHT_PT = 11.25;
const ROW_PADDING_PT = 3.75;

/** The number of characters that fit on one line of a cell. */
interface LineLengths {
  title: number;
  details: number;
}

const DEFAULT_LINE_LENGTHS: LineLengths = { title: 24, details: 64 };
const LINE_LENGTHS: Partial<Record<ReportTopic, LineLengths>> = {
  symptoms: { title: 24, details: 42 },
  medications: { title: 44, details: 42 },
  standingTest: { title: 8, details: 32 },
  notes: { title: 18, details: 105 },
};

/** Returns points. `lineLength` is the number of characters that fit on one line. */
export function estimateTextHeight(text: string, lineLength: number): number {
  const lineCount = sum(text.split('\n'), (line) => Math.ceil(line.length / lineLength) || 1);
  return lineCount * LINE_HEIGHT_PT;
}

export function estimateRowHeights({ topic, rows }: ReportTable): number[] {
  const lineLengths = LINE_LENGTHS[topic] ?? DEFAULT_LINE_LENGTHS;
  return rows.map(({ title, details }) => {
    const titleHeight = estimateTextHeight(title, lineLengths.title);
    return ROW_PADDING_PT + Math.max(titleHeight, estimateTextHeight(details, lineLengths.details));
  });
}
