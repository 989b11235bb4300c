import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { BACKUP_APPEARANCE } from '../../components/backup-appearances';
import { formatDateRange } from '../../domain/locale/format-date';
import { getLocalDate } from '../../domain/time/zoned-timestamp';
import { useStores } from '../../stores/store-context';
import { ListRow } from '../../ui/list-row';

export const BackupRow = observer(function BackupRow(): ReactNode {
  const router = useRouter();
  const { backup, device } = useStores();
  const date = backup.lastBackupAt.value && getLocalDate(backup.lastBackupAt.value);
  return (
    <ListRow
      {...BACKUP_APPEARANCE}
      title="Back up and restore"
      valueText={
        date && formatDateRange({ startDate: date, endDate: date }, device.today, device.locale)
      }
      onPress={() => router.navigate('/backup')}
    />
  );
});
