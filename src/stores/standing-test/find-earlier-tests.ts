import { getEntryDate } from '../../domain/entries/entry';
import type { StandingTestEntry } from '../../domain/standing-test/standing-test-entry';
import { createTrailingRange, isDateInRange } from '../../domain/time/local-date';
import type { JournalStore } from '../journal/journal-store';
import { yieldToEventLoop } from '../yield-to-event-loop';

const MAX_TEST_COUNT = 2;
const LOOKUP_DAY_LIMIT = 366;
const BATCH_DAY_COUNT = 14;

/**
 * Resolves to the latest tests with standing readings in the year before `entry`, oldest first.
 * Yields between batches of days.
 */
export async function findEarlierTests(
  journal: JournalStore,
  entry: StandingTestEntry,
): Promise<StandingTestEntry[]> {
  const entryMs = Date.parse(entry.occurredAt);
  const range = createTrailingRange(getEntryDate(entry), LOOKUP_DAY_LIMIT);
  const dates = journal.listDates().filter((date) => isDateInRange(date, range));
  const tests: StandingTestEntry[] = [];
  for (const [index, date] of dates.entries()) {
    if (tests.length >= MAX_TEST_COUNT) break;
    if (index % BATCH_DAY_COUNT === 0) await yieldToEventLoop();
    const dayTests = journal
      .getEntries(date)
      .filter((dayEntry) => dayEntry.kind === 'standingTest')
      .filter((test) => test.readings.length > 0 && Date.parse(test.occurredAt) < entryMs);
    tests.push(...dayTests);
  }
  return tests.slice(0, MAX_TEST_COUNT).reverse();
}
