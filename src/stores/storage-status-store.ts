import { action, makeObservable, observableRef, runInAction } from 'mobx';

import type { Services } from '../services/services';
import { JsonStorage } from '../storage/json-storage';

/** Owns the JsonStorage and exposes whether a read has found a corrupt value. */
export class StorageStatusStore {
  readonly storage: JsonStorage;
  hasCorruptValues = false;

  constructor({ keyValueStore, clock }: Pick<Services, 'keyValueStore' | 'clock'>) {
    this.storage = new JsonStorage(keyValueStore, clock, () => void this.flagCorruptValues());
    makeObservable(this, { hasCorruptValues: observableRef, acknowledgeCorruptValues: action });
  }

  acknowledgeCorruptValues(): void {
    this.storage.repairCorruptValues();
    this.hasCorruptValues = false;
  }

  private async flagCorruptValues(): Promise<void> {
    // Values load during rendering, when React forbids updates to other components.
    await Promise.resolve();
    runInAction(() => {
      this.hasCorruptValues = true;
    });
  }
}
