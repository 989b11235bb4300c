import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { AccessWarning } from '../../domain/health/health-connection';
import { useStores } from '../../stores/store-context';
import { Banner } from '../../ui/banner';

const WARNING_TEXTS: Record<AccessWarning, { title: string; consequence: string }> = {
  readDenied: { title: 'Health access is off', consequence: 'Nothing is imported.' },
  readPossiblyDenied: {
    title: 'Health access may be off',
    consequence: 'No data has arrived so far.',
  },
  writeDenied: {
    title: 'Sharing your readings is off',
    consequence: 'Heart rate and blood pressure stay in this app only.',
  },
};

export const HealthAccessBanner = observer(function HealthAccessBanner(): ReactNode {
  const { health } = useStores();
  if (!health.accessWarning) return null;
  const { title, consequence } = WARNING_TEXTS[health.accessWarning];
  const { name, permissionInstructions } = health.provider;
  const isPromptRequired = health.sync.access?.isPromptRequired;
  const instructions = isPromptRequired
    ? 'This phone needs your permission again.'
    : permissionInstructions;
  return (
    <Banner
      icon={LockKeyhole}
      title={title}
      message={`${consequence} ${instructions} Logging works either way.`}
      action={{
        title: isPromptRequired ? 'Allow access' : `Open ${name}`,
        onPress: () => void health.openPermissions(),
      }}
    />
  );
});
