import { findEarlierTests } from './find-earlier-tests';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createStandingTestFixture } from '../../../tests/support/standing-test-fixtures';

function createTestAt(localTimestamp, heartRates = [95]) {
  return createStandingTestFixture(heartRates, { occurredAt: `${localTimestamp}:00-08:00` });
}

/** Searches from a test on January 9, 2027 at 08:00. */
async function findEarlierTimestamps(otherTests) {
  const { journal } = createTestStores().stores;
  const currentTest = createTestAt('2027-01-09T08:00');
  journal.applyBatch([currentTest, ...otherTests]);
  const pendingTests = findEarlierTests(journal, currentTest);
  await jest.runAllTimersAsync();
  return (await pendingTests).map(({ occurredAt }) => occurredAt.slice(0, 16));
}

test('returns the two latest earlier tests, oldest first', async () => {
  const tests = [
    createTestAt('2026-03-01T08:00'),
    createTestAt('2026-07-01T08:00'),
    createTestAt('2027-01-09T07:00'),
  ];

  expect(await findEarlierTimestamps(tests)).toEqual(['2026-07-01T08:00', '2027-01-09T07:00']);
});

test.each([
  ['a later test on the same day', '2027-01-09T09:00', [95]],
  ['a test without standing readings', '2027-01-08T08:00', []],
  ['a test from more than a year earlier', '2026-01-01T08:00', [95]],
])('omits %s', async (_description, localTimestamp, heartRates) => {
  expect(await findEarlierTimestamps([createTestAt(localTimestamp, heartRates)])).toEqual([]);
});
