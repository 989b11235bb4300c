import type { FormResult } from '../forms/form-result';
import { validateTextLength } from '../forms/text-field';

export interface NamedItem {
  id: string;
  name: string;
  isArchived?: boolean;
  updatedAt: string;
}

export function trimName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Two names denote the same item if their normalized forms are equal. */
export function normalizeName(name: string): string {
  return trimName(name).normalize('NFC').toLowerCase();
}

export function findItemByName<Item extends NamedItem>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeName(name);
  return items.find((item) => normalizeName(item.name) === normalizedName);
}

/** `otherItems` excludes the item that is being renamed. */
export function validateName(
  name: string,
  maxLength: number,
  otherItems: readonly NamedItem[],
): string | undefined {
  if (trimName(name) === '') return 'Enter a name.';
  const duplicateItem = findItemByName(otherItems, name);
  if (duplicateItem?.isArchived)
    return `“${duplicateItem.name}” is archived. You can unarchive it in Settings.`;
  if (duplicateItem) return `“${duplicateItem.name}” is already in your list.`;
  return validateTextLength(name, 'A name', maxLength);
}

export function parseNameForm(
  { name }: { name: string },
  maxLength: number,
  otherItems: readonly NamedItem[],
): FormResult<{ name: string }, string> {
  const error = validateName(name, maxLength, otherItems);
  return error
    ? { isValid: false, errors: { name: error } }
    : { isValid: true, output: trimName(name) };
}

/** Returns the spelling that `names` already uses for `name`, or `name` if it is new. */
export function resolveName(names: readonly string[], name: string): string {
  return names.find((knownName) => normalizeName(knownName) === normalizeName(name)) ?? name;
}

/** Appends each of `addedNames` that `names` lacks, ignoring case. */
export function mergeNames(names: readonly string[], addedNames: readonly string[]): string[] {
  return [...new Set([...names, ...addedNames.map((name) => resolveName(names, name))])];
}
