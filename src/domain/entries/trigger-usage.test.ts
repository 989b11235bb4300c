import { rankTriggers } from './trigger-usage';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';

test('offers the starter triggers in an empty journal', () => {
  expect(rankTriggers([])).toEqual([
    'Standing',
    'Heat',
    'Shower',
    'Large meal',
    'Poor sleep',
    'Stress',
    'Period',
    'Infection',
  ]);
});

test('ranks the most used triggers first, ignoring case', () => {
  const entries = [
    createEntryFixture('symptom', { triggerTags: ['Coffee', 'Stress'] }),
    createEntryFixture('episode', { triggerTags: ['coffee'] }),
  ];

  expect(rankTriggers(entries).slice(0, 3)).toEqual(['Coffee', 'Stress', 'Standing']);
});
