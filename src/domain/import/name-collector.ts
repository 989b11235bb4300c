import { SkippedRowError } from './skipped-rows';
import { deriveId } from '../ids';
import { normalizeName, trimName, type NamedItem } from '../lists/named-item';
import { EPOCH_TIMESTAMP } from '../time/zoned-timestamp';

/** Throws SkippedRowError if `text` is empty or longer than `maxLength`. */
export function parseName(text: string, maxLength: number): string {
  const name = trimName(text).normalize('NFC');
  if (name === '') throw new SkippedRowError('No name');
  if (name.length > maxLength)
    throw new SkippedRowError(`Name is longer than ${maxLength} characters`, name);
  return name;
}

/** The distinct symptoms or medications that a file names. */
export class NameCollector {
  private readonly idsByText = new Map<string, string>();
  private readonly itemsById = new Map<string, Required<NamedItem>>();

  constructor(
    private readonly itemType: 'symptom' | 'medication',
    private readonly maxNameLength: number,
  ) {}

  /** Returns the id of the item that `text` names. */
  addName(text: string): string {
    const knownId = this.idsByText.get(text);
    if (knownId) return knownId;

    const name = parseName(text, this.maxNameLength);
    // Differs from the id of a default symptom, which the user may have renamed to anything.
    const id = deriveId(`imported-${this.itemType}/${normalizeName(name)}`);
    this.idsByText.set(text, id);
    if (!this.itemsById.has(id))
      this.itemsById.set(id, { id, name, isArchived: false, updatedAt: EPOCH_TIMESTAMP });
    return id;
  }

  listItems(): Required<NamedItem>[] {
    return [...this.itemsById.values()];
  }
}
