import { computedStruct, makeObservable } from 'mobx';

import type { DeviceStore } from './device-store';
import { PersistedValue } from './persisted-value';
import type { IntakeUnits } from '../domain/intake/units';
import type { Settings } from '../domain/settings/settings';
import type { Repository } from '../storage/repository';

export class SettingsStore extends PersistedValue<Settings> {
  constructor(
    repository: Repository<Settings>,
    private readonly device: DeviceStore,
  ) {
    super(repository);
    makeObservable(this, { units: computedStruct });
  }

  /** Notifies observers only when a unit changes, not on every settings write. */
  get units(): IntakeUnits {
    const { fluidUnit, saltUnit } = this.value;
    return { fluidUnit, saltUnit };
  }

  updateSettings(changes: Partial<Settings>): void {
    this.setValue({ ...this.value, ...changes, updatedAt: this.device.getUtcNow() });
  }
}
