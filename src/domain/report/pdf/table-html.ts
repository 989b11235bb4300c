import { sum } from 'd3-array';

import { estimateRowHeights } from './estimate-heights';
import { renderSection } from './section-html';
import { chunkItems } from '../../lists/chunk-items';
import { markup, type Markup } from '../markup';
import { MISSING_VALUE_TEXT, type ReportRow, type ReportTable } from '../report-table';

const MAX_BLOCK_HEIGHT_PT = 280;

function renderRow({ title, values, highlight, details, barFraction }: ReportRow): Markup {
  const bar =
    barFraction !== undefined &&
    markup`<span class="bar"><span style="width: ${Math.round(barFraction * 100)}%"></span></span>`;
  const valueCells = values.map(
    (value, index) =>
      markup`<td class="value">${index === 0 && bar}${value || MISSING_VALUE_TEXT}</td>`,
  );
  const highlightText = highlight && markup`<strong>${highlight}</strong>${details && ' · '}`;
  return markup`<tr><th scope="row">${title}</th>${valueCells}<td class="details">${highlightText}${details}</td></tr>`;
}

export function renderTable({
  topic,
  rowHeader,
  valueColumns,
  detailsHeader,
  rows,
}: ReportTable): Markup {
  const valueHeaders = valueColumns.map(
    ({ title, unit }) =>
      markup`<th class="value">${title}${unit && markup`<small>${unit}</small>`}</th>`,
  );
  return markup`<table class="${topic}">
    <thead><tr><th>${rowHeader}</th>${valueHeaders}<th class="details">${detailsHeader}</th></tr></thead>
    <tbody>${rows.map(renderRow)}</tbody>
  </table>`;
}

/** Splits a long table into blocks with a header each, because WebKit repeats none at a page break. */
export function renderTableBlocks(table: ReportTable, maxHeightPt = MAX_BLOCK_HEIGHT_PT): Markup[] {
  const blockCount = Math.floor(sum(estimateRowHeights(table)) / maxHeightPt) + 1;
  const chunks = chunkItems(table.rows, Math.ceil(table.rows.length / blockCount));
  return chunks.map((rows) => renderTable({ ...table, rows }));
}

export function renderTableSection(
  table: ReportTable,
  maxBlockHeightPt?: number,
): Markup | undefined {
  const { title, emptyText, footnote } = table;
  const blocks = renderTableBlocks(table, maxBlockHeightPt);
  const lastBlock = blocks.pop() ?? markup`<p>${emptyText}</p>`;
  const footnoteParagraph = footnote && markup`<p class="footnote"><small>${footnote}</small></p>`;
  return renderSection(title, [...blocks, markup`${lastBlock}${footnoteParagraph}`]);
}
