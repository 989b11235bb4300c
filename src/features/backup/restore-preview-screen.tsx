import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { FileSummaryCard } from './file-summary-card';
import { KindCountsCard } from './kind-counts-card';
import { MergeCountsCard } from './merge-counts-card';
import { RESTORE_APPEARANCE } from '../../components/backup-appearances';
import { formatDate } from '../../domain/locale/format-date';
import { getLocalDate } from '../../domain/time/zoned-timestamp';
import type { RestorePreview } from '../../stores/backup/restore-store';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/footnote';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';
import { SectionHeader } from '../../ui/section-header';

export const RestorePreviewScreen = observer(function RestorePreviewScreen({
  preview,
}: {
  preview: RestorePreview;
}): ReactNode {
  const { restore, device } = useStores();
  const { backup, fileName, summary } = preview;
  const collections = [
    { title: 'Symptom list', itemCount: backup.symptoms.length },
    { title: 'Medication list', itemCount: backup.medications.length },
    { title: 'Salt and fluid presets', itemCount: backup.presets.length },
    { title: 'Reminders', itemCount: backup.reminders.length },
    { title: 'Days with steps', itemCount: backup.stepTotals.length },
  ].filter(({ itemCount }) => itemCount > 0);
  return (
    <StackScreen
      title="Restore"
      footer={
        <Button title="Restore this backup" onPress={() => void restore.restoreBackup(backup)} />
      }
    >
      <FileSummaryCard
        {...RESTORE_APPEARANCE}
        title={`Backup from ${formatDate(getLocalDate(backup.createdAt), 'monthDayYear', device.locale)}`}
        fileName={fileName}
        summary={summary}
        emptyText="No entries"
      />
      {summary.entryCount > 0 && <MergeCountsCard counts={preview} />}
      <Footnote text="Nothing on this phone is deleted. Where both have the same item, the later edit is kept." />
      <SectionHeader title="In this backup" />
      <KindCountsCard summary={summary} />
      <ListCard>
        {collections.map(({ title, itemCount }) => (
          <InfoRow key={title} title={title} valueText={String(itemCount)} />
        ))}
        <InfoRow
          title="Targets and settings"
          subtitle={
            preview.hasSettingsChanges
              ? 'They update the ones on this phone.'
              : 'This phone keeps its own, which are up to date.'
          }
        />
      </ListCard>
    </StackScreen>
  );
});
