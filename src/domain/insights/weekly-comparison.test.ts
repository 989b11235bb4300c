import { compareWeeks } from './weekly-comparison';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';

const createSymptom = (severity) => createEntryFixture('symptom', { severity });
const createDrink = (fluidMl) => createEntryFixture('intake', { fluidMl });

/** The keys count days back from the last day, which is 1. */
function compareEntries(entriesByAge, contextOverrides = {}) {
  const days = Array.from({ length: 20 }, (_, index) => ({
    entries: entriesByAge[20 - index] ?? [],
  }));
  return compareWeeks(days, { ...createTestStores().stores.formatContext, ...contextOverrides });
}

test('assigns 7 days to each week', () => {
  const comparisons = compareEntries({
    1: [createSymptom(2)],
    7: [createSymptom(3)],
    8: [createSymptom(6)],
    14: [createSymptom(8)],
    15: [createSymptom(10)],
  });

  expect(comparisons).toMatchObject([
    {
      name: 'Dizziness',
      currentWeek: { meanText: '2.5', loggedDayCount: 2 },
      previousWeek: { meanText: '7.0', loggedDayCount: 2 },
    },
  ]);
});

test('averages daily fluid totals over the logged days only', () => {
  const [fluid] = compareEntries({
    1: [createDrink(500), createDrink(1500)],
    3: [createDrink(1000)],
  });

  expect(fluid.currentWeek).toEqual({ meanText: '1500', loggedDayCount: 2 });
});

test('has no summary for an unlogged week', () => {
  expect(compareEntries({ 1: [createDrink(500)] })[0].previousWeek).toBeUndefined();
});

test('uses the selected salt unit', () => {
  const entries = [createEntryFixture('intake', { sodiumMg: 2000 })];

  expect(compareEntries({ 1: entries }, { saltUnit: 'gSalt' })).toMatchObject([
    { name: 'Salt', unitText: ' g', currentWeek: { meanText: '5' } },
  ]);
});

test('omits a symptom that was always rated 0', () => {
  expect(compareEntries({ 1: [createSymptom(0)] })).toEqual([]);
});
