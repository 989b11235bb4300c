import type { Markup } from '../markup';
import type { PageSetup } from '../page-setup';
import type { ChartStyle } from '../svg/chart-svg';

// The height estimates assume Helvetica's widths. iOS has it; Android substitutes its system font.
const FONT_FAMILY = 'Helvetica, Arial, sans-serif';

// Each text and line color keeps a contrast of 4.5 on white, so a grayscale copy loses nothing.
const COLORS = {
  accent: '#08605F',
  text: '#10282C',
  textSecondary: '#44585C',
  divider: '#CFD9D9',
  surface: '#FFFFFF',
  tint: '#EEF4F4',
};

export const TREND_CHART_STYLE: ChartStyle = {
  width: 345,
  height: 104,
  fontSize: 10,
  fontFamily: FONT_FAMILY,
  colors: COLORS,
};
export const STANDING_CHART_STYLE: ChartStyle = { ...TREND_CHART_STYLE, width: 216, height: 150 };

const STYLE_RULES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0 auto; font: 8.5pt/11.25pt ${FONT_FAMILY}; color: ${COLORS.text}; background: ${COLORS.surface}; overflow-wrap: anywhere; }
  @media screen { body { margin: 36pt auto; } }
  svg { display: block; width: 100%; }
  small { font-size: 7.5pt; font-weight: 400; color: ${COLORS.textSecondary}; }
  p > small { display: block; line-height: 10pt; }

  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 18pt; padding-bottom: 7pt; border-bottom: 1.5pt solid ${COLORS.accent}; }
  h1 { font-size: 17pt; line-height: 21pt; letter-spacing: -0.2pt; }
  header strong { display: block; font-size: 11pt; line-height: 14pt; }
  .range { flex: none; text-align: right; }
  footer { margin-top: 12pt; break-inside: avoid; break-before: avoid; }

  section { margin-top: 12pt; }
  .unbroken, tr { break-inside: avoid; }
  .unbroken + .unbroken { margin-top: 6pt; }
  .detail-pages { break-before: page; }
  .detail-pages > section { margin-top: 16pt; }
  .detail-pages > section:first-child { margin-top: 0; }
  h2 { font-size: 11pt; line-height: 14pt; color: ${COLORS.accent}; }
  h3 { font-size: 9pt; line-height: 12pt; }
  .footnote { margin-top: 3pt; white-space: pre-line; }

  .questions { padding: 6pt 9pt 7pt; border-radius: 5pt; background: ${COLORS.tint}; }
  .questions p { font-size: 9pt; white-space: pre-line; }
  .key-figures { display: flex; }
  .key-figures div { flex: 1; max-width: 25%; padding: 0 6pt 0 8pt; border-left: 0.75pt solid ${COLORS.divider}; }
  .key-figures div:first-child { padding-left: 0; border: 0; }
  .key-figures strong { display: block; font-size: 16pt; line-height: 19pt; }

  .standing-test { display: flex; gap: 14pt; padding-top: 4pt; }
  .standing-test > :first-child { flex: none; width: 30%; }
  .standing-test > :last-child { flex: 1; }
  .findings { margin-top: 4pt; }
  .findings span { color: ${COLORS.textSecondary}; }
  .chart-row { display: flex; justify-content: space-between; padding-top: 4pt; }
  figure { width: 48%; }
  figure h3 { display: flex; justify-content: space-between; gap: 8pt; }
  figure h3 small { flex: none; }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-variant-numeric: tabular-nums; }
  th, td { padding: 1.5pt 0; text-align: left; vertical-align: top; border-bottom: 0.75pt solid ${COLORS.divider}; }
  thead th { font-size: 7.5pt; line-height: 9pt; vertical-align: bottom; color: ${COLORS.textSecondary}; border-bottom: 0.75pt solid ${COLORS.textSecondary}; }
  thead th:first-child { width: 115pt; }
  thead small { display: block; }
  .value { width: 46pt; padding-left: 3pt; text-align: right; }
  .details { padding-left: 14pt; white-space: pre-line; }
  .bar { float: left; width: 52pt; height: 5pt; margin-top: 3pt; border-radius: 3pt; background: ${COLORS.divider}; }
  .bar span { display: block; height: 100%; border-radius: 3pt; background: ${COLORS.accent}; }
  .symptoms thead small { display: inline; }
  .symptoms thead th:nth-child(2) { width: 98pt; }
  .symptoms thead th:nth-child(3) { width: 34pt; }
  .symptoms thead th:nth-child(4) { width: 52pt; }
  .medications thead th:first-child { width: 207pt; }
  .patterns thead th:first-child { width: 220pt; }
  .standingTest thead th:first-child { width: 36pt; }
  .standingTest .value { width: 42pt; }
  .standingTest thead th:nth-child(3) { width: 30pt; }
  .standingTest thead th:nth-child(4) { width: 50pt; }
  table.days { margin-top: 4pt; }
  .days thead th:first-child { width: 58pt; }
  .days .value { width: 40pt; }
  .notes thead th:first-child { width: 80pt; }
`;

/** Escapes every character that could end the CSS string or the style element. */
function toCssString(text: string): string {
  return `"${text.replace(/["\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

/** `runningTitle` and the page number appear in the bottom margin, where the printer supports it. */
export function renderStyleElement({ widthPt, marginPt }: PageSetup, runningTitle: string): Markup {
  const marginBoxStyle = `font: 7.5pt ${FONT_FAMILY}; color: ${COLORS.textSecondary};`;
  // WebKit prints a fluid layout 7% larger than Chromium, but scales a fixed width to fit the page.
  const pageRules = `
    body { width: ${widthPt - 2 * marginPt}pt; }
    @page {
      @bottom-left { content: ${toCssString(runningTitle)}; ${marginBoxStyle} }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; ${marginBoxStyle} }
    }`;
  return { source: `<style>${STYLE_RULES}${pageRules}</style>` };
}
