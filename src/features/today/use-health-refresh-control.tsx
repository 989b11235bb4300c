import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useStores } from '../../stores/store-context';
import { useTheme } from '../../ui/theme';

/** Returns undefined without a connected health store. Call it from an `observer` component. */
export function useHealthRefreshControl(): ScrollViewProps['refreshControl'] {
  const { health } = useStores();
  const { colors } = useTheme();
  // Separate from `isSyncing`, so that a sync on return to the foreground does not move the content.
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!health.isConnected) return undefined;

  async function refreshHealthData(): Promise<void> {
    setIsRefreshing(true);
    await health.sync.runManualSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshHealthData()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
