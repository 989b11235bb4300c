import { findItemByName, type NamedItem } from '../lists/named-item';
import { EPOCH_TIMESTAMP } from '../time/zoned-timestamp';

interface VersionedRecord {
  updatedAt: string;
}

interface IdentifiedRecord extends VersionedRecord {
  id: string;
}

/** Maps an incoming id to the id of the stored item that has the same name. */
export type IdReplacements = ReadonlyMap<string, string>;

/** The stored record wins a tie, so that repeating a merge changes nothing. */
export function isNewerRecord(
  record: VersionedRecord,
  storedRecord: VersionedRecord | undefined,
): boolean {
  return !storedRecord || Date.parse(record.updatedAt) > Date.parse(storedRecord.updatedAt);
}

/** True for a default or CSV-imported record that the user has not edited. */
export function isUnedited({ updatedAt }: VersionedRecord): boolean {
  return updatedAt === EPOCH_TIMESTAMP;
}

/** Keeps the identity of an unchanged record, which tells the caller to skip its write. */
export function reuseIfEqual<Value>(storedValue: Value, value: Value): Value {
  return JSON.stringify(value) === JSON.stringify(storedValue) ? storedValue : value;
}

function indexById<Item extends IdentifiedRecord>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Appends new items and keeps the later version of the others. Without a change, returns `storedItems`. */
export function mergeById<Item extends IdentifiedRecord>(
  storedItems: readonly Item[],
  incomingItems: readonly Item[],
): readonly Item[] {
  const itemsById = indexById(storedItems);
  for (const item of incomingItems)
    if (isNewerRecord(item, itemsById.get(item.id))) itemsById.set(item.id, item);
  const items = [...itemsById.values()];
  return items.every((item, index) => item === storedItems[index]) ? storedItems : items;
}

/** Like `mergeById`, but an incoming item takes the id of a stored item that keeps the same name. */
export function mergeNamedItems<Item extends NamedItem>(
  storedItems: readonly Item[],
  incomingItems: readonly Item[],
): { items: readonly Item[]; idReplacements: IdReplacements } {
  const storedItemsById = indexById(storedItems);
  const newerItemsById = indexById(
    incomingItems.filter((item) => isNewerRecord(item, storedItemsById.get(item.id))),
  );
  const idReplacements = new Map<string, string>();

  // An item that takes another id no longer renames its own stored version. That version then
  // keeps its name too, so it is appended to the array that this loop visits.
  const retainedItems = storedItems.filter((item) => !newerItemsById.has(item.id));
  for (const retainedItem of retainedItems) {
    const duplicateItem = findItemByName([...newerItemsById.values()], retainedItem.name);
    if (!duplicateItem) continue;
    idReplacements.set(duplicateItem.id, retainedItem.id);
    newerItemsById.delete(duplicateItem.id);
    const storedVersion = storedItemsById.get(duplicateItem.id);
    if (storedVersion) retainedItems.push(storedVersion);
  }

  // Such a stored version also keeps its `updatedAt`, so that a repeated merge replaces the same ids.
  const mergedItems = incomingItems
    .map((item) => ({ ...item, id: idReplacements.get(item.id) ?? item.id }))
    .filter((item) => !idReplacements.has(item.id));
  return { items: mergeById(storedItems, mergedItems), idReplacements };
}
