import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { CardDropdown } from './card-dropdown';
import { OptionSheet } from './option-sheet';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import type { Trend } from '../../domain/trends/build-trends';
import { useStores } from '../../stores/store-context';
import { CardTitle } from '../../ui/card-title';

/** The title of the symptom card, which selects the charted symptom. */
export const SymptomSelector = observer(function SymptomSelector({
  trend,
}: {
  trend: Trend;
}): ReactNode {
  const { trends, symptoms, formatContext } = useStores();
  const [isOpen, setIsOpen] = useState(false);

  function formatOptionTitle(symptomId: string): string {
    const name = formatContext.getSymptomName(symptomId);
    return symptoms.findItem(symptomId)?.isArchived ? `${name} (archived)` : name;
  }

  return (
    <>
      <CardDropdown
        label={`${trend.title}, choose a symptom`}
        color="symptom"
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
      >
        <CardTitle icon={KIND_APPEARANCES.symptom.icon} title={trend.title} color="symptom" />
      </CardDropdown>
      {isOpen && (
        <OptionSheet
          title="Choose a symptom"
          appearance={KIND_APPEARANCES.symptom}
          options={[...symptoms.activeItems, ...symptoms.archivedItems].map(({ id }) => id)}
          getTitle={formatOptionTitle}
          value={trends.selection.symptomId ?? trend.symptomId}
          onSelect={(symptomId) => trends.updateSelection({ symptomId })}
          onClosed={() => setIsOpen(false)}
        />
      )}
    </>
  );
});
