import { formatStandingTestEntry } from './format-standing-test-entry';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';

test.each([
  [[95, 104, 102, 100], 'Standing test +34 bpm', '70 lying, 104 at 3 min'],
  [[66], 'Standing test −4 bpm', '70 lying, 66 at 1 min · Incomplete'],
  [[], 'Standing test', '70 lying · Incomplete'],
])('formats a test with readings %j', (heartRates, title, details) => {
  const entry = createStandingTestFixture(heartRates);

  expect(formatStandingTestEntry(entry)).toEqual({ title, details });
});

test('names the stop reason', () => {
  const entry = createStandingTestFixture([], { stopReason: 'syncope' });

  expect(formatStandingTestEntry(entry).details).toBe('70 lying · Incomplete · Fainted');
});
