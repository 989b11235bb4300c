import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { Chip } from '../../ui/chip';
import type { Tone } from '../../ui/colors';
import { DropdownButton } from '../../ui/dropdown-button';
import { Sheet } from '../../ui/sheet/sheet';
import { useSheet } from '../../ui/sheet/sheet-context';
import { SheetLayout } from '../../ui/sheet/sheet-layout';

interface FilterDropdownProps extends PropsWithChildren {
  sheetTitle: string;
  /** The button text while the filter is not set. */
  defaultTitle: string;
  selectedTitle: string | undefined;
}

/** A filter button that opens a sheet with `children`. */
export function FilterDropdown({
  sheetTitle,
  defaultTitle,
  selectedTitle,
  children,
}: FilterDropdownProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownButton
        title={selectedTitle ?? defaultTitle}
        purpose={sheetTitle.toLowerCase()}
        isActive={selectedTitle !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClosed={() => setIsOpen(false)}>
          <SheetLayout title={sheetTitle}>{children}</SheetLayout>
        </Sheet>
      )}
    </>
  );
}

interface FilterOptionProps {
  title: string;
  isSelected: boolean;
  tone?: Tone;
  onSelect: () => void;
}

/** Selecting the option closes the sheet. */
export function FilterOption({ onSelect, ...chipProps }: FilterOptionProps): ReactNode {
  const { closeSheet } = useSheet();

  function selectOption(): void {
    onSelect();
    closeSheet();
  }

  return <Chip {...chipProps} onPress={selectOption} />;
}
