import { compactQuestions, splitFirstPageTables } from './first-page-layout';
import { renderStyleElement, TREND_CHART_STYLE } from './print-styles';
import { renderSection } from './section-html';
import { renderEarlierStandingTest, renderLatestStandingTest } from './standing-test-html';
import { renderTableBlocks, renderTableSection } from './table-html';
import { joinTextParts } from '../../entries/entry-text';
import { chunkItems } from '../../lists/chunk-items';
import type { Locale } from '../../locale/locale';
import type { TrendChart } from '../../trends/trend-chart';
import { DAILY_SUMMARY_LEGEND } from '../daily-section';
import { markup, type Markup } from '../markup';
import type { PageSetup } from '../page-setup';
import {
  REPORT_DISCLAIMER,
  REPORT_TITLE,
  SECTION_TITLES,
  type KeyFigure,
  type Report,
} from '../report';
import { formatChartLegend, listChartCaptions } from '../report-charts';
import type { ReportTable } from '../report-table';
import { renderTrendChartSvg } from '../svg/trend-chart-svg';

const CHARTS_PER_ROW = 2;

const FOOTER = markup`<footer><p><small>${REPORT_DISCLAIMER}</small></p></footer>`;

function renderCaption(lines: readonly string[]): Markup {
  return markup`<p>${lines.map((line) => markup`<small>${line}</small>`)}</p>`;
}

function renderKeyFigure({ title, value, unit, captionLines }: KeyFigure): Markup {
  return markup`<div>${title}<strong>${value} <small>${unit}</small></strong>${renderCaption(captionLines)}</div>`;
}

function renderFirstPage(report: Report, tables: readonly ReportTable[]): Markup {
  const { visitQuestions, keyFigures } = report;
  const [latestTest] = report.standingTests;
  return markup`
    <header>
      <div><h1>${REPORT_TITLE}</h1><strong>${report.patientName}</strong></div>
      <p class="range"><strong>${report.rangeText}</strong>${report.loggedDaysText} · ${report.createdText}</p>
    </header>
    ${visitQuestions && markup`<section class="questions"><h2>${SECTION_TITLES.questions}</h2><p>${compactQuestions(visitQuestions)}</p></section>`}
    ${keyFigures.length > 0 && markup`<section class="key-figures">${keyFigures.map(renderKeyFigure)}</section>`}
    ${latestTest && renderSection(SECTION_TITLES.latestStandingTest, [renderLatestStandingTest(latestTest)])}
    ${tables.map((table) => renderTableSection(table, Infinity))}
    ${FOOTER}`;
}

function renderChart(chart: TrendChart, locale: Locale): Markup {
  return markup`<figure>
    <h3>${chart.title}<small>${chart.axisLabel}</small></h3>
    ${renderTrendChartSvg(chart, TREND_CHART_STYLE, locale)}
    ${renderCaption(listChartCaptions(chart, locale))}
  </figure>`;
}

function renderChartRows({ charts, context }: Report): Markup[] {
  const figures = charts.map((chart) => renderChart(chart, context.locale));
  return chunkItems(figures, CHARTS_PER_ROW).map(
    (row) => markup`<div class="chart-row">${row}</div>`,
  );
}

function renderDetailPages(
  report: Report,
  continuedTables: readonly ReportTable[],
): Markup | undefined {
  const earlierTests = report.standingTests.slice(1);
  const dayBlocks = report.weeks.flatMap((week) => renderTableBlocks(week));
  const sections = [
    ...[...continuedTables, ...report.detailTables].map((table) => renderTableSection(table)),
    renderSection(SECTION_TITLES.charts, renderChartRows(report), formatChartLegend(report.range)),
    renderSection(SECTION_TITLES.earlierStandingTests, earlierTests.map(renderEarlierStandingTest)),
    renderSection(SECTION_TITLES.days, dayBlocks, DAILY_SUMMARY_LEGEND),
    report.notes && renderTableSection(report.notes),
  ].filter((section) => section !== undefined);
  return sections.length > 0
    ? markup`<div class="detail-pages">${sections}${FOOTER}</div>`
    : undefined;
}

/** Returns a self-contained document without scripts, whose first page can be read alone. */
export function renderReportHtml(report: Report, pageSetup: PageSetup): string {
  const title = joinTextParts([report.patientName || REPORT_TITLE, report.rangeText]);
  const tableSplits = splitFirstPageTables(report, pageSetup);
  const firstPageTables = tableSplits.map(({ firstPageTable }) => firstPageTable);
  const continuedTables = tableSplits.flatMap(({ continuedTable }) => continuedTable ?? []);
  return markup`<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${title}</title>${renderStyleElement(pageSetup, title)}</head>
      <body>${renderFirstPage(report, firstPageTables)}${renderDetailPages(report, continuedTables)}</body>
    </html>`.source;
}
