import type { z } from 'zod';

import { toUtcTimestamp } from '../domain/time/zoned-timestamp';
import type { Clock } from '../services/clock';
import type { KeyValueStore } from '../services/key-value-store';

interface CorruptValue {
  rawText: string;
  /** The items that passed validation, or undefined if the whole value is unreadable. */
  validItems?: unknown[];
}

/** Returns undefined for invalid JSON, which then fails validation like any other corrupt value. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Reads validated JSON from a KeyValueStore. A read never writes. A value that fails validation
 * is copied to `corrupt/<key>/<timestamp>` before its key is overwritten or removed.
 */
export class JsonStorage {
  private readonly corruptValues = new Map<string, CorruptValue>();
  private isClosed = false;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly clock: Clock,
    private readonly onCorruptValue: () => void,
  ) {}

  readValue<Value>(key: string, schema: z.ZodType<Value>): Value | undefined {
    const rawText = this.keyValueStore.getString(key);
    if (rawText === undefined) return undefined;
    const result = schema.safeParse(parseJson(rawText));
    if (!result.success) this.recordCorruptValue(key, { rawText });
    return result.data;
  }

  /** Validates each item separately, so that one invalid item does not hide the others. */
  readList<Item>(key: string, itemSchema: z.ZodType<Item>): Item[] | undefined {
    const rawText = this.keyValueStore.getString(key);
    if (rawText === undefined) return undefined;
    const rawItems = parseJson(rawText);
    if (!Array.isArray(rawItems)) {
      this.recordCorruptValue(key, { rawText });
      return undefined;
    }
    const validItems: Item[] = [];
    for (const rawItem of rawItems) {
      const result = itemSchema.safeParse(rawItem);
      if (result.success) validItems.push(result.data);
    }
    if (validItems.length < rawItems.length) this.recordCorruptValue(key, { rawText, validItems });
    return validItems;
  }

  writeValue(key: string, value: unknown): void {
    this.prepareWrite(key);
    this.keyValueStore.setString(key, JSON.stringify(value));
  }

  removeValue(key: string): void {
    this.prepareWrite(key);
    this.keyValueStore.removeKey(key);
  }

  listKeys(prefix: string): string[] {
    return this.keyValueStore.getAllKeys().filter((key) => key.startsWith(prefix));
  }

  /** Replaces each corrupt value with its valid items, so that it is not reported again. */
  repairCorruptValues(): void {
    for (const [key, { validItems }] of [...this.corruptValues]) {
      if (validItems?.length) this.writeValue(key, validItems);
      else this.removeValue(key);
    }
  }

  /** Makes later writes throw, so that pending asynchronous work cannot restore erased data. */
  close(): void {
    this.isClosed = true;
  }

  private recordCorruptValue(key: string, corruptValue: CorruptValue): void {
    this.corruptValues.set(key, corruptValue);
    this.onCorruptValue();
  }

  private prepareWrite(key: string): void {
    if (this.isClosed) throw new Error(`Cannot write key "${key}": JsonStorage is closed`);
    const corruptValue = this.corruptValues.get(key);
    if (!corruptValue) return;
    const timestamp = toUtcTimestamp(this.clock.getEpochMs());
    this.keyValueStore.setString(`corrupt/${key}/${timestamp}`, corruptValue.rawText);
    this.corruptValues.delete(key);
  }
}
