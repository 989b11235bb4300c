import { formatNameList, formatUntestedReason } from './format-coverage';

test.each([
  [[], ''],
  [['Salt'], 'Salt'],
  [['Salt', 'Heat', 'Sleep'], 'Salt, Heat and Sleep'],
  [['Salt', 'Heat', 'Sleep', 'Steps', 'Fluid'], 'Salt, Heat, Sleep and 2 more'],
])('lists %j as "%s"', (names, expectedText) => {
  expect(formatNameList(names, 3)).toBe(expectedText);
});

test.each([
  [{ pairedDayCount: 29, missingDayCount: 8 }, 'At least 1 more day needed'],
  [{ pairedDayCount: 30, missingDayCount: 8 }, 'Too few days that differ'],
])('explains an untested series with %j as "%s"', (coverage, expectedText) => {
  expect(formatUntestedReason(coverage)).toBe(expectedText);
});
