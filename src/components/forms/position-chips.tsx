import type { ReactNode } from 'react';

import { POSITION_LABELS, positionSchema, type Position } from '../../domain/vitals/measurements';
import { ChoiceChips } from '../../ui/choice-chips';

interface PositionChipsProps {
  position: Position | undefined;
  onChange: (position: Position | undefined) => void;
}

export function PositionChips({ position, onChange }: PositionChipsProps): ReactNode {
  return (
    <ChoiceChips
      options={positionSchema.options}
      getTitle={(option) => POSITION_LABELS[option]}
      value={position}
      tone="vitals"
      onSelect={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
