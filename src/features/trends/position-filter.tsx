import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { CardDropdown } from './card-dropdown';
import { OptionSheet } from './option-sheet';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { POSITION_LABELS, positionSchema } from '../../domain/vitals/measurements';
import { useStores } from '../../stores/store-context';
import { Text } from '../../ui/text';

const OPTIONS = ['all', ...positionSchema.options] as const;
const OPTION_TITLES = { all: 'All positions', ...POSITION_LABELS };

export const PositionFilter = observer(function PositionFilter(): ReactNode {
  const { trends } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = trends.selection.position ?? 'all';
  const color = selectedOption === 'all' ? 'textSecondary' : 'vitals';
  return (
    <>
      <CardDropdown
        label={`${OPTION_TITLES[selectedOption]}, filter by position`}
        color={color}
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="secondary" weight="semibold" color={color}>
          {OPTION_TITLES[selectedOption]}
        </Text>
      </CardDropdown>
      {isOpen && (
        <OptionSheet
          title="Filter by position"
          appearance={KIND_APPEARANCES.vitals}
          options={OPTIONS}
          getTitle={(option) => (option === 'all' ? 'All' : POSITION_LABELS[option])}
          value={selectedOption}
          onSelect={(option) =>
            trends.updateSelection({ position: option === 'all' ? undefined : option })
          }
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
