import { formatCheckInEntry } from './format-check-in-entry';
import { createCheckInFixture } from '../../../tests/support/check-in-fixtures';
import { createTestStores } from '../../../tests/support/create-test-stores';
import { TODAY } from '../../../tests/support/entry-fixtures';

function formatDetails(severities, overrides = {}) {
  const checkIn = createCheckInFixture(TODAY, severities, overrides);
  return formatCheckInEntry(checkIn, createTestStores().stores.formatContext).details;
}

test('lists the strongest symptom first', () => {
  expect(formatDetails({ Dizziness: 3, Fatigue: 8 })).toBe('Fatigue 8/10, Dizziness 3/10');
});

test('does not name a symptom that is rated 0', () => {
  expect(formatDetails({ Dizziness: 0, Fatigue: 8 })).toBe('Fatigue 8/10');
});

test('counts the ratings of a symptom-free day', () => {
  expect(formatDetails({ Dizziness: 0, Fatigue: 0 })).toBe('No symptoms (2 rated)');
});

test('puts post-exertional malaise before the ratings', () => {
  expect(formatDetails({ Fatigue: 8 }, { hasPostExertionalMalaise: true })).toBe(
    'Crash · Fatigue 8/10',
  );
});

test('lists only the answered pacing fields', () => {
  const pacing = { mentalEffort: 0, sleepQuality: 2, uprightHours: 1.5, triggerTags: ['Heat'] };

  expect(formatDetails({}, pacing)).toBe(
    'Mental effort 0/3 · Sleep quality 2/3 · 1.5 h upright · Heat',
  );
});
