import type { z } from 'zod';

import type { JsonStorage } from './json-storage';

/** One storage key. `writeValue` validates first, so it never stores what `readValue` rejects. */
export interface Repository<Value> {
  readValue: () => Value;
  writeValue: (value: Value) => void;
}

export function createValueRepository<Value>(
  storage: JsonStorage,
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Repository<Value> {
  return {
    readValue: () => storage.readValue(key, schema) ?? defaultValue,
    writeValue: (value) => storage.writeValue(key, schema.parse(value)),
  };
}

export function createListRepository<Item>(
  storage: JsonStorage,
  key: string,
  itemSchema: z.ZodType<Item>,
  defaultItems: readonly Item[] = [],
): Repository<readonly Item[]> {
  return {
    readValue: () => storage.readList(key, itemSchema) ?? defaultItems,
    writeValue: (items) => storage.writeValue(key, itemSchema.array().parse(items)),
  };
}
