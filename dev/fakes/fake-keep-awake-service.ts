import { FakeState } from './fake-state';
import type { KeepAwakeService } from '../../src/services/keep-awake-service';

export class FakeKeepAwakeService implements KeepAwakeService {
  readonly state = new FakeState({ isActive: false });

  setKeepAwake(isActive: boolean): Promise<void> {
    this.state.updateValue({ isActive });
    return Promise.resolve();
  }
}
