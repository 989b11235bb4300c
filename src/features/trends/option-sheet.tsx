import type { ReactNode } from 'react';

import { ChoiceChips } from '../../ui/choice-chips';
import type { IconAppearance } from '../../ui/icon-tile';
import { Sheet } from '../../ui/sheet/sheet';
import { useSheet } from '../../ui/sheet/sheet-context';
import { SheetLayout } from '../../ui/sheet/sheet-layout';

interface OptionListProps<Option> {
  title: string;
  appearance: IconAppearance;
  options: readonly Option[];
  getTitle: (option: Option) => string;
  value: Option | undefined;
  onSelect: (option: Option) => void;
}

function OptionList<Option extends string>({
  title,
  appearance,
  onSelect,
  ...chipProps
}: OptionListProps<Option>): ReactNode {
  const { closeSheet } = useSheet();

  function selectOption(option: Option): void {
    onSelect(option);
    closeSheet();
  }

  return (
    <SheetLayout title={title} appearance={appearance}>
      <ChoiceChips {...chipProps} tone={appearance.tone} onSelect={selectOption} />
    </SheetLayout>
  );
}

/** A sheet for a single choice. Selecting an option closes it. */
export function OptionSheet<Option extends string>({
  onClosed,
  ...listProps
}: OptionListProps<Option> & { onClosed: () => void }): ReactNode {
  return (
    <Sheet onClosed={onClosed}>
      <OptionList {...listProps} />
    </Sheet>
  );
}
