import { z } from 'zod';

import { JsonStorage } from './json-storage';
import { createFakeServices } from '../../dev/fakes/create-fake-services';

const CORRUPT_COPY_KEY = 'corrupt/numbers/2027-01-09T17:41:00.000Z';

function createStorage(rawText) {
  const { keyValueStore, clock } = createFakeServices();
  keyValueStore.setString('numbers', rawText);
  const onCorruptValue = jest.fn();
  return {
    keyValueStore,
    onCorruptValue,
    storage: new JsonStorage(keyValueStore, clock, onCorruptValue),
  };
}

test('returns the valid items of a list that has an invalid item', () => {
  const { storage } = createStorage('[1, "two", 3]');

  expect(storage.readList('numbers', z.number())).toEqual([1, 3]);
});

test.each(['[1, "two"]', '{"a": 1}', '[1, 2', ''])('reports %j as corrupt', (rawText) => {
  const { storage, onCorruptValue } = createStorage(rawText);

  storage.readList('numbers', z.number());

  expect(onCorruptValue).toHaveBeenCalledTimes(1);
});

test('copies a corrupt value before overwriting it', () => {
  const { storage, keyValueStore } = createStorage('[1, 2');
  storage.readList('numbers', z.number());

  storage.writeValue('numbers', [3]);

  expect(keyValueStore.getString(CORRUPT_COPY_KEY)).toBe('[1, 2');
});

test('keeps the valid items when it repairs a corrupt list', () => {
  const { storage, keyValueStore } = createStorage('[1, "two", 3]');
  storage.readList('numbers', z.number());

  storage.repairCorruptValues();

  expect(Object.fromEntries(keyValueStore.values)).toEqual({
    numbers: '[1,3]',
    [CORRUPT_COPY_KEY]: '[1, "two", 3]',
  });
});

test('rejects a write after it is closed', () => {
  const { storage } = createStorage('[]');

  storage.close();

  expect(() => storage.writeValue('numbers', [1])).toThrow('JsonStorage is closed');
});
