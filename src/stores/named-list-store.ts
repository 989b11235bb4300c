import type { DeviceStore } from './device-store';
import { PersistedValue } from './persisted-value';
import type { NamedItem } from '../domain/lists/named-item';
import type { Repository } from '../storage/repository';

export type ItemFields<Item extends NamedItem> = Omit<Item, 'updatedAt'>;
type StoredItem<Fields> = Fields & Pick<NamedItem, 'updatedAt'>;

/** One of the user's lists: symptoms, medications or intake presets. */
export class NamedListStore<Fields extends ItemFields<NamedItem>> extends PersistedValue<
  readonly StoredItem<Fields>[]
> {
  constructor(
    repository: Repository<readonly StoredItem<Fields>[]>,
    private readonly device: DeviceStore,
  ) {
    super(repository);
  }

  get activeItems(): StoredItem<Fields>[] {
    return this.value.filter((item) => !item.isArchived);
  }

  get archivedItems(): StoredItem<Fields>[] {
    return this.value.filter((item) => item.isArchived);
  }

  /** Returns the active items, and the archived ones that an edited entry refers to. */
  listSelectableItems(referencedIds: readonly string[]): StoredItem<Fields>[] {
    return this.value.filter((item) => !item.isArchived || referencedIds.includes(item.id));
  }

  findItem(id: string | undefined): StoredItem<Fields> | undefined {
    return this.value.find((item) => item.id === id);
  }

  listOtherItems(excludedId: string | undefined): StoredItem<Fields>[] {
    return this.value.filter((item) => item.id !== excludedId);
  }

  /** Replaces the item with `fields.id`, or appends it if the id is new. */
  saveItem(fields: Fields): void {
    const savedItem = { ...fields, updatedAt: this.device.getUtcNow() };
    this.setValue(
      this.findItem(fields.id)
        ? this.value.map((item) => (item.id === fields.id ? savedItem : item))
        : [...this.value, savedItem],
    );
  }

  deleteItem(id: string): void {
    this.setValue(this.listOtherItems(id));
  }
}
