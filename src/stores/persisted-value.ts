import { createAtom } from 'mobx';

import type { Repository } from '../storage/repository';

/** An observable repository value, read on first use. A failed write throws and changes nothing. */
export class PersistedValue<Value> {
  private readonly atom = createAtom('PersistedValue');
  private cache: { value: Value } | undefined;

  constructor(private readonly repository: Repository<Value>) {}

  get value(): Value {
    this.atom.reportObserved();
    this.cache ??= { value: this.repository.readValue() };
    return this.cache.value;
  }

  setValue(value: Value): void {
    this.repository.writeValue(value);
    this.cache = { value };
    this.atom.reportChanged();
  }
}
