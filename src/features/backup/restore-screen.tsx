import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';

import { RestorePreviewScreen } from './restore-preview-screen';
import { RestoreResultScreen } from './restore-result-screen';
import { FailureScreen, ProgressScreen } from './status-screens';
import { RESTORE_APPEARANCE } from '../../components/backup-appearances';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { StackScreen } from '../../ui/screen/stack-screen';

function RestoreStartScreen({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  return (
    <StackScreen
      title="Restore"
      footer={<Button title="Choose a backup file" onPress={onChooseFile} />}
    >
      <EmptyState
        {...RESTORE_APPEARANCE}
        title="Bring your journal back"
        message="Choose a backup from this app. Its name starts with “journal-backup”."
      />
      <ListCard>
        <InfoRow
          icon={Eye}
          title="You see it first"
          subtitle="Check its dates and counts, then decide."
        />
        <InfoRow
          icon={ShieldCheck}
          title="Nothing is deleted"
          subtitle="The backup is added to your journal."
        />
      </ListCard>
    </StackScreen>
  );
}

export const RestoreScreen = observer(function RestoreScreen(): ReactNode {
  const { restore } = useStores();
  const { state } = restore;
  const chooseFile = (): void => void restore.selectFile();
  useEffect(() => () => restore.resetState(), [restore]);

  switch (state.status) {
    case 'idle':
      return <RestoreStartScreen onChooseFile={chooseFile} />;
    case 'running':
      return <ProgressScreen screenTitle="Restore" progress={state} />;
    case 'failed':
      return <FailureScreen screenTitle="Restore" failure={state} onChooseFile={chooseFile} />;
    case 'preview':
      return <RestorePreviewScreen preview={state} />;
    case 'done':
      return <RestoreResultScreen result={state} />;
  }
});
