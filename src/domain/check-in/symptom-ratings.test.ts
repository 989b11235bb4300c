import { mergeRatings, setSeverity } from './symptom-ratings';
import { createRatings } from '../../../tests/support/check-in-fixtures';
import { FATIGUE_ID } from '../../../tests/support/entry-fixtures';

const RATINGS = createRatings({ Fatigue: 7, Nausea: 3 });

test('keeps the ratings that a merge does not mention', () => {
  const mergedRatings = mergeRatings(RATINGS, createRatings({ Headache: 2, Fatigue: 4 }));

  expect(mergedRatings).toEqual(createRatings({ Fatigue: 4, Nausea: 3, Headache: 2 }));
});

test('stores severity 0 as a rating', () => {
  expect(setSeverity(RATINGS, FATIGUE_ID, 0)).toEqual(createRatings({ Fatigue: 0, Nausea: 3 }));
});

test('removes the rating for an undefined severity', () => {
  expect(setSeverity(RATINGS, FATIGUE_ID, undefined)).toEqual(createRatings({ Nausea: 3 }));
});
