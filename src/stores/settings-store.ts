import type { DeviceStore } from './device-store';
import { PersistedValue } from './persisted-value';
import type { Settings } from '../domain/settings/settings';
import type { Repository } from '../storage/repository';

export class SettingsStore extends PersistedValue<Settings> {
  constructor(
    repository: Repository<Settings>,
    private readonly device: DeviceStore,
  ) {
    super(repository);
  }

  updateSettings(changes: Partial<Settings>): void {
    this.setValue({ ...this.value, ...changes, updatedAt: this.device.getUtcNow() });
  }
}
