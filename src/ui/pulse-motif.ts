/** Geometry shared by the illustration, the app icon and the splash screen. */
export const PULSE_MOTIF = {
  width: 280,
  height: 164,
  outerRing: { cx: 140, cy: 82, r: 80 },
  innerRing: { cx: 140, cy: 82, r: 56 },
  sun: { cx: 194, cy: 33, r: 16 },
  path: 'M6 96H84c12 0 13-12 21-12 9 0 9 28 16 28 9 0 10-66 19-66s10 61 19 61c7 0 8-23 16-23 7 0 8 12 21 12h78',
};
