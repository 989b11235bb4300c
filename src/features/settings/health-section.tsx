import { useRouter } from 'expo-router';
import Link2 from 'lucide-react-native/icons/link-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { HealthAccessBanner } from './health-access-banner';
import { HealthStatusCard } from './health-status-card';
import { useStores } from '../../stores/store-context';
import { ListRow } from '../../ui/list-row';

export const HealthSection = observer(function HealthSection(): ReactNode {
  const router = useRouter();
  const { health } = useStores();
  if (!health.availability || health.availability === 'unavailable') return null;
  return (
    <>
      <HealthStatusCard>
        <ListRow
          icon={Link2}
          tone="note"
          title="Connection"
          valueText={health.accessWarning ? 'Check access' : 'Connected'}
          onPress={() => router.navigate('/health')}
        />
      </HealthStatusCard>
      <HealthAccessBanner />
    </>
  );
});
