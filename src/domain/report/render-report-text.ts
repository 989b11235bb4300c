import { DAILY_SUMMARY_LEGEND } from './daily-section';
import { joinLines } from './format-values';
import {
  REPORT_DISCLAIMER,
  REPORT_TITLE,
  SECTION_TITLES,
  type KeyFigure,
  type Report,
  type ReportStandingTest,
} from './report';
import {
  formatLabelledValues,
  listRowLines,
  type ReportTable,
  type ReportTopic,
} from './report-table';
import { joinTextParts } from '../entries/entry-text';

/** The topics whose `details` state the unit, which must precede the values. */
const UNIT_DETAILS_TOPICS: ReportTopic[] = ['intake', 'importedVitals', 'activity'];

function joinParagraphs(paragraphs: readonly (string | false | undefined)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** A section with an empty `body` is omitted. */
function renderSection(title: string, body: string): string {
  return body && `${title.toUpperCase()}\n${body}`;
}

function renderRows(table: ReportTable): string[] {
  return table.rows.map((row) => {
    const lines = UNIT_DETAILS_TOPICS.includes(table.topic)
      ? [
          joinTextParts([row.title, row.details]),
          formatLabelledValues(table.valueColumns, row.values),
        ]
      : [row.title, ...listRowLines(table, row)];
    return `- ${joinLines(lines).replaceAll('\n', '\n  ')}`;
  });
}

function renderTable(table: ReportTable): string {
  const { title, rows, emptyText, footnote } = table;
  return renderSection(
    title,
    joinLines([...renderRows(table), rows.length === 0 && emptyText, footnote]),
  );
}

function renderKeyFigure(figure: KeyFigure): string {
  return `- ${formatLabelledValues([figure], [figure.value])} (${figure.captionLines.join(', ')})`;
}

function renderStandingTest({
  readings,
  resultText,
  contextText,
  findings,
}: ReportStandingTest): string {
  return joinLines([
    joinTextParts([readings.title, resultText, contextText]),
    ...findings.map(({ title, details }) => `${title}: ${details}`),
    ...renderRows(readings),
  ]);
}

export function renderReportText(report: Report): string {
  const [latestTestText = '', ...earlierTestTexts] = report.standingTests.map(renderStandingTest);
  const dayLines = report.weeks.flatMap(renderRows);
  const text = joinParagraphs([
    renderSection(
      REPORT_TITLE,
      joinLines([report.patientName, report.rangeText, report.loggedDaysText, report.createdText]),
    ),
    renderSection(SECTION_TITLES.questions, report.visitQuestions),
    renderSection(SECTION_TITLES.keyFigures, joinLines(report.keyFigures.map(renderKeyFigure))),
    renderSection(SECTION_TITLES.latestStandingTest, latestTestText),
    ...[report.symptoms, report.medications, ...report.detailTables].map(renderTable),
    renderSection(SECTION_TITLES.earlierStandingTests, joinParagraphs(earlierTestTexts)),
    dayLines.length > 0 &&
      renderSection(SECTION_TITLES.days, joinLines([DAILY_SUMMARY_LEGEND, ...dayLines])),
    report.notes && renderTable(report.notes),
    REPORT_DISCLAIMER,
  ]);
  return `${text}\n`;
}
