import * as fc from 'fast-check';

import { replaceReferencedIds } from './item-references';
import { mergeNamedItems } from './merge-records';
import { createEntryFixture } from '../../../tests/support/entry-fixtures';

function createItem(id: string, name: string, updatedDay = 1) {
  return { id, name, updatedAt: `2027-01-0${updatedDay}T00:00:00.000Z` };
}

const listArbitrary = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom('a', 'b', 'c', 'd'),
      fc.constantFrom('Ache', 'Chills', 'Fever', 'Tremor'),
      fc.integer({ min: 1, max: 3 }),
    )
    .map((fields) => createItem(...fields)),
  { comparator: (left, right) => left.id === right.id || left.name === right.name },
);
const PROPERTY_OPTIONS = { seed: 9, numRuns: 2000 };

test('combines items whose names differ in case and spacing', () => {
  const storedItems = [createItem('a', 'Brain fog')];

  expect(mergeNamedItems(storedItems, [createItem('b', 'brain  FOG')])).toEqual({
    items: storedItems,
    idReplacements: new Map([['b', 'a']]),
  });
});

test('keeps a later rename on the phone, even if another item now has the old name', () => {
  const storedItems = [createItem('a', 'Vertigo', 2), createItem('b', 'Dizziness', 2)];

  expect(mergeNamedItems(storedItems, [createItem('a', 'Dizziness')])).toEqual({
    items: storedItems,
    idReplacements: new Map(),
  });
});

test('keeps two items apart when the backup reuses the name of a renamed one', () => {
  const incomingItems = [createItem('a', 'Vertigo', 2), createItem('b', 'Dizziness', 2)];

  expect(mergeNamedItems([createItem('a', 'Dizziness')], incomingItems)).toEqual({
    items: incomingItems,
    idReplacements: new Map(),
  });
});

test('never gives two items the same name', () => {
  fc.assert(
    fc.property(listArbitrary, listArbitrary, (storedItems, incomingItems) => {
      const { items } = mergeNamedItems(storedItems, incomingItems);

      expect(new Set(items.map((item) => item.name)).size).toBe(items.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('gives the same items and id replacements when it is repeated', () => {
  fc.assert(
    fc.property(listArbitrary, listArbitrary, (storedItems, incomingItems) => {
      const result = mergeNamedItems(storedItems, incomingItems);

      expect(mergeNamedItems(result.items, incomingItems)).toEqual(result);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps the higher severity when two symptoms of a check-in become one', () => {
  const checkIn = createEntryFixture('dailyCheckIn', {
    symptomRatings: [
      { symptomId: 'a', severity: 8 },
      { symptomId: 'b', severity: 2 },
    ],
  });

  expect(replaceReferencedIds(checkIn, new Map([['b', 'a']])).symptomRatings).toEqual([
    { symptomId: 'a', severity: 8 },
  ]);
});
