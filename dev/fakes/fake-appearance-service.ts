import { FakeState } from './fake-state';
import type { Settings } from '../../src/domain/settings/settings';
import type { AppearanceService } from '../../src/services/appearance-service';

export class FakeAppearanceService implements AppearanceService {
  readonly state = new FakeState<Pick<Settings, 'theme'>>({ theme: 'system' });

  applyTheme(theme: Settings['theme']): Promise<void> {
    this.state.updateValue({ theme });
    return Promise.resolve();
  }
}
