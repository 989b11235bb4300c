import type { Locale } from '../locale/locale';

/** Dimensions in PostScript points (1/72 inch). */
export interface PageSetup {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

const LETTER: PageSetup = { widthPt: 612, heightPt: 792, marginPt: 36 };
const A4: PageSetup = { widthPt: 595, heightPt: 842, marginPt: 36 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageSetup({ regionCode = '' }: Locale): PageSetup {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}

/** Adds `pageSetup` to an HTML document as the CSS rule from which Chromium reads it. */
export function addPageRule(html: string, { widthPt, heightPt, marginPt }: PageSetup): string {
  const pageRule = `@page { size: ${widthPt}pt ${heightPt}pt; margin: ${marginPt}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}
