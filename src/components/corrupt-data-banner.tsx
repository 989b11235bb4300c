import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useStores } from '../stores/store-context';
import { Banner } from '../ui/banner';

export const CorruptDataBanner = observer(function CorruptDataBanner(): ReactNode {
  const { storageStatus, feedback } = useStores();
  if (!storageStatus.hasCorruptValues) return null;
  return (
    <Banner
      icon={TriangleAlert}
      title="Some saved data couldn’t be read"
      message="The rest of your journal is fine. The unreadable part stays on this phone, set aside."
      action={{
        title: 'OK',
        onPress: () => feedback.attemptWrite(() => storageStatus.acknowledgeCorruptValues()),
      }}
    />
  );
});
