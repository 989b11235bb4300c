import { renderSection } from './section-html';
import { chunkItems } from '../../lists/chunk-items';
import { markup, type Markup } from '../markup';
import { MISSING_VALUE_TEXT, type ReportRow, type ReportTable } from '../report-table';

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

/** Repeats the header after each `chunkRowCount` rows, because WebKit does not at a page break. */
export function renderTableSection(table: ReportTable, chunkRowCount: number): Markup | undefined {
  const { title, rows, emptyText, footnote } = table;
  const blocks = chunkItems(rows, chunkRowCount).map((chunk) =>
    renderTable({ ...table, rows: chunk }),
  );
  const lastBlock = blocks.pop() ?? markup`<p>${emptyText}</p>`;
  const footnoteParagraph = footnote && markup`<p class="footnote"><small>${footnote}</small></p>`;
  return renderSection(title, [...blocks, markup`${lastBlock}${footnoteParagraph}`]);
}
