import { chromium } from '@playwright/test';

import { findChromiumPath } from './find-chromium-path';
import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/colors';
import { PULSE_MOTIF } from '../src/ui/pulse-motif';

interface IconStyle {
  sizePx: number;
  /** The side of the square that is visible around the motif's center, in motif units. */
  viewSize: number;
  background: string;
  ring: string;
  line: string;
  sun: string;
}

const APP_ICON: IconStyle = {
  sizePx: 1024,
  viewSize: 190,
  background: LIGHT_COLORS.accent,
  ring: '#1C8583',
  line: '#FFFFFF',
  sun: LIGHT_COLORS.sun,
};
const ADAPTIVE_ICON: IconStyle = { ...APP_ICON, viewSize: 300, background: 'none' };
const MONOCHROME_ICON: IconStyle = { ...ADAPTIVE_ICON, ring: 'none', sun: '#FFFFFF' };

const ICONS: Record<string, IconStyle> = {
  icon: APP_ICON,
  'adaptive-icon': ADAPTIVE_ICON,
  'monochrome-icon': MONOCHROME_ICON,
  'notification-icon': { ...MONOCHROME_ICON, sizePx: 96, viewSize: 150 },
  'splash-light': { ...ADAPTIVE_ICON, ring: LIGHT_COLORS.accentTint, line: LIGHT_COLORS.accent },
  'splash-dark': { ...ADAPTIVE_ICON, ring: DARK_COLORS.accentTint, line: DARK_COLORS.accent },
};

function renderCircle({ cx, cy, r }: typeof PULSE_MOTIF.sun, fill: string, opacity = 1): string {
  return `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;
}

function renderIcon({ viewSize, background, ring, line, sun }: IconStyle): string {
  const { cx, cy } = PULSE_MOTIF.outerRing;
  const viewBox = [cx - viewSize / 2, cy - viewSize / 2, viewSize, viewSize].join(' ');
  return `<svg viewBox="${viewBox}" style="position: fixed; inset: 0; background: ${background}">
    ${renderCircle(PULSE_MOTIF.outerRing, ring, 0.55)}
    ${renderCircle(PULSE_MOTIF.innerRing, ring)}
    ${renderCircle(PULSE_MOTIF.sun, sun)}
    <path d="${PULSE_MOTIF.path}" fill="none" stroke="${line}" stroke-width="8" stroke-linecap="round"/>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const [name, style] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: style.sizePx, height: style.sizePx } });
    await page.setContent(renderIcon(style));
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: style.background === 'none',
    });
  }
  await browser.close();
}

void generateIcons();
