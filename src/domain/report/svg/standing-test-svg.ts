import {
  FILL_OPACITY,
  GAP_DASH_PATTERN,
  REFERENCE_DASH_PATTERN,
  renderSvg,
  type ChartStyle,
} from './chart-svg';
import { buildStandingTestChart } from '../../standing-test/standing-test-chart';
import { BASELINE_MINUTE, type TestMeasurements } from '../../standing-test/standing-test-entry';
import { markup, type Markup } from '../markup';

export function renderStandingTestSvg(test: TestMeasurements, style: ChartStyle): Markup {
  const { points, linePath, gapPath, areaPath, baseline, ticks } = buildStandingTestChart(
    test,
    style,
  );
  const { accent, text, textSecondary } = style.colors;
  const pointMarkers = points.map(
    ({ x, y, labelX, labelY, heartRate, minute }) => markup`
      <circle cx="${x}" cy="${y}" r="3.5" fill="${accent}"/>
      ${minute !== BASELINE_MINUTE && markup`<text x="${labelX}" y="${labelY}" text-anchor="middle" fill="${text}">${heartRate}</text>`}`,
  );
  return renderSvg(
    style,
    markup`
      <path d="${areaPath}" fill="${accent}" fill-opacity="${FILL_OPACITY}"/>
      <path d="M${baseline.startX},${baseline.y}H${baseline.endX}" stroke="${textSecondary}" stroke-dasharray="${REFERENCE_DASH_PATTERN}"/>
      <text x="${baseline.endX}" y="${baseline.labelY}" text-anchor="end">${baseline.label}</text>
      <g fill="none" stroke="${accent}" stroke-width="2">
        ${linePath && markup`<path d="${linePath}"/>`}
        ${gapPath && markup`<path d="${gapPath}" stroke-dasharray="${GAP_DASH_PATTERN}"/>`}
      </g>
      ${pointMarkers}
      ${ticks.map(({ x, y, label }) => markup`<text x="${x}" y="${y}" text-anchor="middle">${label}</text>`)}`,
  );
}
