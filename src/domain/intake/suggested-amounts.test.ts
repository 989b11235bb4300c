import { listSuggestedAmounts } from './suggested-amounts';

test('offers the last amount again', () => {
  expect(listSuggestedAmounts('ml', 330)).toEqual([250, 330, 500]);
});

test('lists a last amount that is also a common amount once', () => {
  expect(listSuggestedAmounts('ml', 500)).toEqual([250, 500, 750]);
});
