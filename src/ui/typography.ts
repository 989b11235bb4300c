/** Each weight is its own family, because Android ignores `fontWeight` for a runtime-loaded font. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Upper limit of the system text scale. Text that is already large needs less. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  timer: { fontSize: 64, lineHeight: 72, weight: 'bold', maxScale: 1 },
  display: { fontSize: 52, lineHeight: 60, weight: 'bold', maxScale: 1.2 },
  screenTitle: { fontSize: 30, lineHeight: 37, weight: 'bold', maxScale: 1.3 },
  value: { fontSize: 24, lineHeight: 30, weight: 'bold', maxScale: 1.6 },
  sheetTitle: { fontSize: 22, lineHeight: 28, weight: 'bold', maxScale: 1.5 },
  section: { fontSize: 18, lineHeight: 24, weight: 'bold', maxScale: 1.8 },
  navigationTitle: { fontSize: 17, lineHeight: 22, weight: 'semibold', maxScale: 1.5 },
  body: { fontSize: 16, lineHeight: 21, weight: 'regular', maxScale: 2 },
  control: { fontSize: 15, lineHeight: 20, weight: 'semibold', maxScale: 2 },
  secondary: { fontSize: 14, lineHeight: 19, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, weight: 'regular', maxScale: 2 },
  /** Tab labels and chart axes, whose available width does not grow with the text. */
  compact: { fontSize: 12, lineHeight: 16, weight: 'semibold', maxScale: 1.4 },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
