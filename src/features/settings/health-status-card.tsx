import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { useHealthStatusText } from '../../components/use-health-status-text';
import type { HealthStore } from '../../stores/health/health-store';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';

function getActionProps(health: HealthStore): ComponentProps<typeof Button> {
  const { name } = health.provider;
  if (health.availability === 'updateRequired')
    return { title: 'Get', label: `Get ${name}`, onPress: () => void health.openHealthApp() };
  if (!health.isConnected) {
    return {
      title: 'Connect',
      label: `Connect ${name}`,
      isBusy: health.isConnecting,
      onPress: () => void health.connectProvider(),
    };
  }
  return {
    title: 'Sync now',
    icon: RefreshCw,
    isBusy: health.sync.isSyncing,
    onPress: () => void health.sync.runManualSync(),
  };
}

/** `children` are further rows, shown only while connected. */
export const HealthStatusCard = observer(function HealthStatusCard({
  children,
}: PropsWithChildren): ReactNode {
  const { health } = useStores();
  const { statusText, lastSyncText } = useHealthStatusText();
  return (
    <ListCard>
      <InfoRow
        {...KIND_APPEARANCES.vitals}
        title={health.provider.name}
        subtitle={lastSyncText ? `${statusText}\n${lastSyncText}` : statusText}
        accessory={<Button variant="tinted" size="pill" {...getActionProps(health)} />}
      />
      {health.isConnected && children}
    </ListCard>
  );
});
