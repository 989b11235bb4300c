import { formatNameList } from './format-coverage';

test.each([
  [[], ''],
  [['Salt'], 'Salt'],
  [['Salt', 'Heat', 'Sleep'], 'Salt, Heat and Sleep'],
  [['Salt', 'Heat', 'Sleep', 'Steps', 'Fluid'], 'Salt, Heat, Sleep and 2 more'],
])('lists %j as "%s"', (names, expectedText) => {
  expect(formatNameList(names, 3)).toBe(expectedText);
});
