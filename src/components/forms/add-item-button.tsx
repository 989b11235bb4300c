import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import type { Tone } from '../../ui/colors';
import { IconButton } from '../../ui/icon-button';

interface AddItemButtonProps {
  label: string;
  /** Renders `label` as text beside the plus icon. */
  isLabelVisible?: boolean;
  tone?: Tone;
  renderSheet: (onClosed: () => void) => ReactNode;
}

/** The last element of a chip picker. Opens a sheet that creates an item. */
export function AddItemButton({
  label,
  isLabelVisible,
  tone,
  renderSheet,
}: AddItemButtonProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {isLabelVisible ? (
        <Button
          title={label}
          icon={Plus}
          variant="tinted"
          size="pill"
          tone={tone}
          onPress={openSheet}
        />
      ) : (
        <IconButton label={label} icon={Plus} onPress={openSheet} />
      )}
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </>
  );
}
