import { useRouter } from 'expo-router';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';

import { ProgressCard } from './progress-card';
import { useAnnouncement } from './use-announcement';
import {
  BACKUP_APPEARANCE,
  IMPORT_APPEARANCE,
  RESTORE_APPEARANCE,
} from '../../components/backup-appearances';
import { CorruptDataBanner } from '../../components/corrupt-data-banner';
import { formatLastBackup } from '../../domain/backup/format-last-backup';
import { useStores } from '../../stores/store-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { ScrollTarget } from '../../ui/scroll-target';

export const BackupScreen = observer(function BackupScreen(): ReactNode {
  const router = useRouter();
  const { backup, device } = useStores();
  const { state } = backup;
  useEffect(() => () => backup.resetState(), [backup]);
  useAnnouncement(state.status === 'failed' ? `${state.title}. ${state.message}` : undefined);
  return (
    <StackScreen
      title="Back up and restore"
      footer={
        <Button
          title="Back up now"
          icon={BACKUP_APPEARANCE.icon}
          isBusy={backup.isBusy}
          onPress={() => void backup.shareBackup()}
        />
      }
    >
      <CorruptDataBanner />
      <EmptyState
        {...BACKUP_APPEARANCE}
        title={formatLastBackup(backup.lastBackupAt.value, device.today, device.locale)}
        message="One file holds your entries, steps, lists, reminders and settings, ready for a new phone."
      />
      {state.status === 'running' && (
        <ScrollTarget isRevealedOnMount>
          <ProgressCard {...state} />
        </ScrollTarget>
      )}
      {state.status === 'failed' && (
        <ScrollTarget isRevealedOnMount>
          <Banner icon={TriangleAlert} tone="danger" title={state.title} message={state.message} />
        </ScrollTarget>
      )}
      <Banner
        icon={LockOpen}
        title="Whoever gets the file can read it"
        message="It has no password. Keep it somewhere private, away from this phone."
      />
      <ListCard>
        <ListRow
          {...RESTORE_APPEARANCE}
          title="Restore from a backup"
          onPress={() => router.navigate('/restore')}
        />
        <ListRow
          {...IMPORT_APPEARANCE}
          title="Import from another app"
          onPress={() => router.navigate('/import')}
        />
      </ListCard>
    </StackScreen>
  );
});
