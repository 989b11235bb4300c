import { createTestStores } from '../../../tests/support/create-test-stores';

function createTotal(date, stepCount, updatedAt = '2027-01-09T12:00:00.000Z') {
  return { date, stepCount, updatedAt };
}

test('returns the totals of a range across months, oldest first', () => {
  const { stepTotals } = createTestStores().stores;
  const dates = ['2027-01-03', '2027-01-02', '2026-12-31', '2027-01-01', '2026-12-30'];
  stepTotals.saveTotals(dates.map((date) => createTotal(date, 100)));

  const totals = stepTotals.getTotalsInRange({ startDate: '2026-12-31', endDate: '2027-01-02' });

  expect(totals.map((total) => total.date)).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test.each([
  ['2027-01-09T11:00:00.000Z', 100],
  ['2027-01-09T13:00:00.000Z', 200],
])('keeps the later total when merging one that was updated at %s', (updatedAt, stepCount) => {
  const { stepTotals } = createTestStores().stores;
  stepTotals.saveTotals([createTotal('2027-01-09', 100)]);

  stepTotals.mergeTotals([createTotal('2027-01-09', 200, updatedAt)]);

  expect(stepTotals.listTotals()).toMatchObject([{ stepCount }]);
});
