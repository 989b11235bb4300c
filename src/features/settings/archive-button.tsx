import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import type { NamedItem } from '../../domain/lists/named-item';
import { useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { useSheet } from '../../ui/sheet/sheet-context';

interface ArchiveButtonProps {
  item: NamedItem;
  /** Writes the new state and returns the toast text. May throw. */
  onChange: (isArchived: boolean) => string;
}

export function formatArchiveMessage(name: string, isArchived: boolean): string {
  return `${name} ${isArchived ? 'archived' : 'unarchived'}`;
}

export function ArchiveButton({ item, onChange }: ArchiveButtonProps): ReactNode {
  const { feedback } = useStores();
  const { closeSheet } = useSheet();

  function toggleArchived(): void {
    if (feedback.attemptWrite(() => feedback.showSuccess(onChange(!item.isArchived)))) closeSheet();
  }

  return (
    <Button
      title={item.isArchived ? 'Unarchive' : 'Archive'}
      icon={item.isArchived ? ArchiveRestore : Archive}
      variant="tinted"
      tone="note"
      size="medium"
      onPress={toggleArchived}
    />
  );
}
