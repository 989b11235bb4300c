import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { BackupFirstCard } from './backup-first-card';
import { useAppStore } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { TextField } from '../../ui/fields/text-field';
import { Footnote } from '../../ui/footnote';
import { StackScreen } from '../../ui/screen/stack-screen';

const CONFIRMATION_TEXT = 'DELETE';

export function EraseScreen(): ReactNode {
  const appStore = useAppStore();
  const [typedText, setTypedText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isErasing, setIsErasing] = useState(false);

  function showError(message: string): void {
    setErrorMessage(message);
    announceMessage(message);
  }

  async function eraseData(): Promise<void> {
    if (typedText.trim().toUpperCase() !== CONFIRMATION_TEXT) {
      return showError(`Type the word ${CONFIRMATION_TEXT} to erase everything.`);
    }
    setIsErasing(true);
    try {
      await appStore.eraseAllData();
    } catch (error) {
      appStore.services.crashReporter.recordError(error);
      setIsErasing(false);
      showError('Couldn’t erase everything. Please try again.');
    }
  }

  return (
    <StackScreen
      title="Erase all data"
      footer={
        <Button
          title="Erase everything"
          icon={Trash2}
          tone="danger"
          isBusy={isErasing}
          onPress={() => void eraseData()}
        />
      }
    >
      <EmptyState
        icon={Trash2}
        tone="danger"
        title="This can’t be undone"
        message="Every entry, list, reminder and setting is removed from this phone."
      />
      <BackupFirstCard />
      <Card>
        <TextField
          label={`Type ${CONFIRMATION_TEXT} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedText}
          error={errorMessage}
          onChangeText={setTypedText}
        />
      </Card>
      <Footnote text="Reports and backups that you shared, and readings saved to your phone’s health app, stay where they are." />
    </StackScreen>
  );
}
