import type { ReactNode } from 'react';

import { Chip } from './chip';
import { ChipRow } from './chip-row';
import type { Tone } from './colors';

interface ChoiceChipsProps<Option> {
  options: readonly Option[];
  getTitle: (option: Option) => string;
  value: Option | undefined;
  onSelect: (option: Option) => void;
  /** If present, pressing the selected chip calls it. */
  onClear?: () => void;
  tone?: Tone;
}

/** A single choice among a few fixed options, which fill the row. */
export function ChoiceChips<Option extends string | number | boolean>({
  options,
  getTitle,
  value,
  onSelect,
  onClear,
  tone,
}: ChoiceChipsProps<Option>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={String(option)}
          title={getTitle(option)}
          tone={tone}
          isStretched
          isSelected={option === value}
          onPress={option === value && onClear ? onClear : () => onSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
