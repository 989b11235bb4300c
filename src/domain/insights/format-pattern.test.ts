import { formatPattern } from './format-pattern';

const EXERCISE = { id: 'unpacedExercise', kind: 'exercise', presentText: 'unpaced exercise' };
const FLUID = {
  id: 'fluid',
  kind: 'fluid',
  presentText: '2500 ml or more',
  absentText: 'less than 2500 ml',
};
const FATIGUE = { id: 'fatigue', kind: 'symptom', name: 'Fatigue' };
const ENERGY = { id: 'energy', kind: 'energy', name: 'Energy' };
const MALAISE = { id: 'malaise', kind: 'postExertionalMalaise', name: 'Crash days' };

function formatFixture({
  factor = EXERCISE,
  outcome = FATIGUE,
  mean = 7,
  decimalSeparator = '.',
  ...overrides
}) {
  const group = { dates: [], values: [], mean };
  const pattern = {
    lagDays: 2,
    effect: 2.3,
    marginOfError: 0.9,
    exposedGroup: group,
    unexposedGroup: group,
    ...overrides,
  };
  return formatPattern(pattern, factor, outcome, { decimalSeparator });
}

test.each([
  ['Fatigue was higher 2 days after unpaced exercise', {}],
  ['Energy was lower the day after unpaced exercise', { outcome: ENERGY, lagDays: 1, effect: -1 }],
  ['Fatigue was lower on days with 2500 ml or more', { factor: FLUID, lagDays: 0, effect: -2 }],
  ['Fatigue was higher 2 days after a day with 2500 ml or more', { factor: FLUID }],
  ['Crash days were more common 2 days after unpaced exercise', { outcome: MALAISE }],
])('writes the sentence "%s"', (expectedSentence, overrides) => {
  expect(formatFixture(overrides).sentence).toBe(expectedSentence);
});

test.each([
  ['Likely 1.4 to 3.2 points higher', {}],
  ['Likely 1,4 to 3,2 points higher', { decimalSeparator: ',' }],
  ['Likely 0.8 to 2.6 points lower', { effect: -1.7 }],
  ['Likely 2.3 points higher', { marginOfError: 0 }],
  [
    'Likely 70 to 100 percentage points higher',
    { outcome: MALAISE, effect: 0.9, marginOfError: 0.2 },
  ],
])('writes the interval "%s"', (expectedText, overrides) => {
  expect(formatFixture(overrides).intervalText).toBe(expectedText);
});

test.each([
  ['7.0', '/10', {}],
  ['2.5', '/5', { outcome: ENERGY, mean: 2.46 }],
  ['43', '%', { outcome: MALAISE, mean: 0.428 }],
])('writes the mean %s with the unit %s', (meanText, unitText, overrides) => {
  expect(formatFixture(overrides).exposedGroup).toMatchObject({ meanText, unitText });
});

test.each([
  ['After unpaced exercise', 'Other days', {}],
  ['2500 ml or more', 'Less than 2500 ml', { factor: FLUID, lagDays: 0 }],
])('labels the groups "%s" and "%s"', (exposedLabel, unexposedLabel, overrides) => {
  expect(formatFixture(overrides)).toMatchObject({
    exposedGroup: { label: exposedLabel },
    unexposedGroup: { label: unexposedLabel },
  });
});

test.each([
  [0, 'Logged on the same day, so either may have come first.'],
  [1, undefined],
])('sets the same-day note at lag %i', (lagDays, expectedNote) => {
  expect(formatFixture({ factor: FLUID, lagDays }).sameDayNote).toBe(expectedNote);
});
