import { hex as computeContrastRatio } from 'wcag-contrast';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const TONES = [
  'accent',
  'danger',
  'symptom',
  'vitals',
  'medication',
  'fluid',
  'salt',
  'exercise',
  'mood',
  'note',
];
const SURFACES = ['background', 'surface', 'surfaceMuted'];
const TINTS = TONES.map((tone) => `${tone}Tint`);

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs(['text', 'textSecondary'], [...SURFACES, ...TINTS]),
  ...createPairs(TONES, SURFACES),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...createPairs(['onAccent'], TONES),
  ...createPairs(['onInverse', 'inverseAccent'], ['inverseSurface']),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5 or more', (foreground, background) => {
    expect(computeContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test.each(SURFACES)('an outline on %s has a contrast of 3 or more', (background) => {
    expect(computeContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
