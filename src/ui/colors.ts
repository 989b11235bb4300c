export const LIGHT_COLORS = {
  background: '#F2F6F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E9F0F0',
  divider: '#DFE8E8',
  outline: '#778B8E',
  text: '#10282C',
  textSecondary: '#4F666A',
  accent: '#08706F',
  onAccent: '#FFFFFF',
  accentTint: '#DAF0EE',
  danger: '#B3261E',
  dangerTint: '#FCE9E7',
  symptom: '#6B43C2',
  symptomTint: '#EFE9FC',
  vitals: '#BB2B52',
  vitalsTint: '#FDE8ED',
  medication: '#3552BF',
  medicationTint: '#E6EBFC',
  fluid: '#0A69A3',
  fluidTint: '#E0F1FB',
  salt: '#8A5A00',
  saltTint: '#FBF0D7',
  exercise: '#277038',
  exerciseTint: '#E2F4E4',
  mood: '#A94812',
  moodTint: '#FDEBDF',
  note: '#4F666A',
  noteTint: '#E9F0F0',
  inverseSurface: '#10282C',
  onInverse: '#FFFFFF',
  inverseAccent: '#7FE0D8',
  scrim: '#0A1315',
  sun: '#E8BC62',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0A1315',
  surface: '#142124',
  surfaceMuted: '#1E2F33',
  divider: '#24363A',
  outline: '#6C8387',
  text: '#E3EEEE',
  textSecondary: '#9AB0B3',
  accent: '#5CCFC6',
  onAccent: '#04211F',
  accentTint: '#143736',
  danger: '#F5A39C',
  dangerTint: '#3D1F1E',
  symptom: '#BBA3F7',
  symptomTint: '#2B2645',
  vitals: '#F793AC',
  vitalsTint: '#3C222D',
  medication: '#9DB1FA',
  medicationTint: '#1F2A4A',
  fluid: '#74C1F0',
  fluidTint: '#143244',
  salt: '#E8BC62',
  saltTint: '#372E18',
  exercise: '#86D196',
  exerciseTint: '#1A3524',
  mood: '#F5A878',
  moodTint: '#3B291D',
  note: '#9AB0B3',
  noteTint: '#1E2F33',
  inverseSurface: '#2B4247',
  onInverse: '#E3EEEE',
  inverseAccent: '#7FE0D8',
  scrim: '#000000',
  sun: '#E8BC62',
};

/** A color that has a matching background, named `<tone>Tint`. */
export type Tone =
  | 'accent'
  | 'danger'
  | 'symptom'
  | 'vitals'
  | 'medication'
  | 'fluid'
  | 'salt'
  | 'exercise'
  | 'mood'
  | 'note';
