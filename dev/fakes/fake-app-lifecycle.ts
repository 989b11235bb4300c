import { FakeState } from './fake-state';
import type { AppLifecycle, Unsubscribe } from '../../src/services/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  readonly state = new FakeState({ isSystemSettingsOpen: false });
  private readonly foregroundListeners = new Set<() => void>();

  addForegroundListener(listener: () => void): Unsubscribe {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  openSystemSettings(): Promise<void> {
    this.state.updateValue({ isSystemSettingsOpen: true });
    return Promise.resolve();
  }

  returnToForeground(): void {
    this.state.updateValue({ isSystemSettingsOpen: false });
    for (const listener of this.foregroundListeners) listener();
  }
}
