import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from './app-root';
import type { Services } from './services/services';
import { AppStore } from './stores/app-store';

/** Starts the app with `services`. This is the only point of dependency injection. */
export function registerApp(services: Services): void {
  preventAutoHideAsync().catch((error: unknown) => services.crashReporter.recordError(error));
  const routes = require.context('./app');
  const appStore = new AppStore(services);
  appStore.startStores();
  registerRootComponent(() => <AppRoot appStore={appStore} context={routes} />);
}
