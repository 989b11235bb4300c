import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { RESTORE_APPEARANCE } from '../../components/backup-appearances';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';

/** Appears once the medical notice is accepted. */
export const RestoreLink = observer(function RestoreLink(): ReactNode {
  const router = useRouter();
  if (!useStores().onboarding.value.isDisclaimerAccepted) return null;
  return (
    <Button
      title="Restore from a backup"
      icon={RESTORE_APPEARANCE.icon}
      variant="plain"
      size="medium"
      onPress={() => router.navigate('/restore')}
    />
  );
});
