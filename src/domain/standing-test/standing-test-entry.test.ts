import { standingTestEntrySchema } from './standing-test-entry';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';

test.each([
  [[1, 10], true],
  [[3, 3], false],
  [[5, 1], false],
  [[2], false],
])('accepts readings at minutes %j: %s', (minutes, isValid) => {
  const entry = createStandingTestFixture(minutes.map((minute) => ({ minute })));

  expect(standingTestEntrySchema.safeParse(entry).success).toBe(isValid);
});
