import { createContext, use } from 'react';

import type { AppStore } from './app-store';
import type { RootStore } from './root-store';

export const AppStoreContext = createContext<AppStore | undefined>(undefined);
export const RootStoreContext = createContext<RootStore | undefined>(undefined);

export function useAppStore(): AppStore {
  const appStore = use(AppStoreContext);
  if (!appStore) throw new Error('useAppStore requires an AppStoreContext provider');
  return appStore;
}

export function useStores(): RootStore {
  const stores = use(RootStoreContext);
  if (!stores) throw new Error('useStores requires a RootStoreContext provider');
  return stores;
}
