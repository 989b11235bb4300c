import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { BACKUP_APPEARANCE } from '../../components/backup-appearances';
import { formatLastBackup } from '../../domain/backup/format-last-backup';
import { useStores } from '../../stores/store-context';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';

export const BackupFirstCard = observer(function BackupFirstCard(): ReactNode {
  const router = useRouter();
  const { backup, device } = useStores();
  return (
    <ListCard>
      <ListRow
        {...BACKUP_APPEARANCE}
        title="Back up first"
        subtitle={formatLastBackup(backup.lastBackupAt.value, device.today, device.locale)}
        onPress={() => router.navigate('/backup')}
      />
    </ListCard>
  );
});
