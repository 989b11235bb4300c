import { Redirect } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Unlink from 'lucide-react-native/icons/unlink';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { HealthAccessBanner } from './health-access-banner';
import { HealthStatusCard } from './health-status-card';
import { ReadTypeList, WriteTypeList } from './health-type-lists';
import { useStores } from '../../stores/store-context';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { useGoBack } from '../../ui/screen/use-go-back';

export const HealthScreen = observer(function HealthScreen(): ReactNode {
  const { health } = useStores();
  const goBack = useGoBack();
  if (health.availability === 'unavailable') return <Redirect href="/settings" />;

  async function disconnectAndLeave(): Promise<void> {
    if (await health.confirmAndDisconnectProvider()) goBack();
  }

  return (
    <StackScreen title="Health connection">
      <HealthStatusCard>
        <ListRow
          icon={LockKeyhole}
          tone="note"
          title="Change permissions"
          trailingIcon={ExternalLink}
          onPress={() => void health.openPermissions()}
        />
        <ListRow
          icon={Unlink}
          tone="danger"
          title="Disconnect"
          trailingIcon={null}
          onPress={() => void disconnectAndLeave()}
        />
      </HealthStatusCard>
      <HealthAccessBanner />
      <ReadTypeList />
      <WriteTypeList />
    </StackScreen>
  );
});
