import { formatActivityName } from './activity-name';

test.each([
  ['taiChi', 'Tai chi'],
  ['ROWING_MACHINE', 'Rowing machine'],
  ['BIKING_STATIONARY', 'Stationary bike'],
  ['OTHER_WORKOUT', 'Workout'],
  [undefined, 'Workout'],
])('formats %s as "%s"', (constantName, expectedName) => {
  expect(formatActivityName(constantName)).toBe(expectedName);
});
