import {
  FILL_OPACITY,
  GAP_DASH_PATTERN,
  REFERENCE_DASH_PATTERN,
  renderSvg,
  type ChartStyle,
} from './chart-svg';
import { layoutChart, type ChartLayout } from '../../charts/chart-layout';
import { buildBandPath, buildLinePath, hasBand, listMarkedPoints } from '../../charts/series-paths';
import type { Locale } from '../../locale/locale';
import type { Series } from '../../trends/series';
import type { TrendChart } from '../../trends/trend-chart';
import { markup, type Markup } from '../markup';

function renderAxes({ plot, valueTicks, dateTicks }: ChartLayout, style: ChartStyle): Markup {
  const { width, fontSize, colors } = style;
  const valueLabels = valueTicks.map(
    ({ y, label }) => markup`
      <path d="M${plot.left},${y}H${plot.right}" stroke="${colors.divider}"/>
      <text x="${width}" y="${y + fontSize / 3}" text-anchor="end">${label}</text>`,
  );
  const dateLabels = dateTicks.map(
    ({ x, anchor, label }) =>
      markup`<text x="${x}" y="${plot.bottom + 1.5 * fontSize}" text-anchor="${anchor}">${label}</text>`,
  );
  return markup`${valueLabels}${dateLabels}`;
}

/** A secondary series has a thinner line and hollow markers, which stay distinct in grayscale. */
function renderSeries(
  series: Series,
  isSecondary: boolean,
  layout: ChartLayout,
  { colors }: ChartStyle,
): Markup {
  const markers = listMarkedPoints(series).map(
    ({ dayOffset, value }) =>
      markup`<circle cx="${layout.xScale(dayOffset)}" cy="${layout.yScale(value)}" r="2"/>`,
  );
  const dashAttribute = series.isSparse && markup`stroke-dasharray="${GAP_DASH_PATTERN}"`;
  return markup`<g stroke="${colors.accent}">
    ${hasBand(series) && markup`<path d="${buildBandPath(series, layout)}" fill="${colors.accent}" fill-opacity="${FILL_OPACITY}" stroke-opacity="${FILL_OPACITY}"/>`}
    <path d="${buildLinePath(series, layout)}" fill="none" stroke-width="${isSecondary ? 1 : 1.8}" ${dashAttribute}/>
    <g fill="${isSecondary ? colors.surface : colors.accent}">${markers}</g>
  </g>`;
}

export function renderTrendChartSvg(chart: TrendChart, style: ChartStyle, locale: Locale): Markup {
  const layout = layoutChart(chart, style, locale);
  const { plot, targetY } = layout;
  const targetLine =
    targetY !== undefined &&
    markup`<path d="M${plot.left},${targetY}H${plot.right}" stroke="${style.colors.text}" stroke-dasharray="${REFERENCE_DASH_PATTERN}"/>`;
  const seriesGroups = chart.seriesList.map(
    (series, index) => series.points.length > 0 && renderSeries(series, index > 0, layout, style),
  );
  return renderSvg(style, markup`${renderAxes(layout, style)}${targetLine}${seriesGroups}`);
}
