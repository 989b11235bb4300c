import type { ChartFrame } from '../../charts/chart-layout';
import { markup, type Markup } from '../markup';

/** The PDF and the preview draw the same SVG, each at its own size and in its own colors. */
export interface ChartStyle extends ChartFrame {
  fontFamily: string;
  colors: Record<'accent' | 'text' | 'textSecondary' | 'divider' | 'surface', string>;
}

export const FILL_OPACITY = 0.16;
export const GAP_DASH_PATTERN = '5 4';
export const REFERENCE_DASH_PATTERN = '1.5 3';

export function renderSvg(
  { width, height, fontFamily, fontSize, colors }: ChartStyle,
  content: Markup,
): Markup {
  return markup`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
    <g font-family="${fontFamily}" font-size="${fontSize}" fill="${colors.textSecondary}" stroke-linejoin="round">${content}</g>
  </svg>`;
}
