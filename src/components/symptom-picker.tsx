import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { useStores } from '../stores/store-context';
import { Chip } from '../ui/chip';
import { ChipRow } from '../ui/chip-row';
import { AddItemButton } from './forms/add-item-button';
import { SymptomEditorSheet } from './symptom-editor-sheet';

interface SymptomPickerProps {
  role: 'radio' | 'checkbox';
  selectedIds: readonly string[];
  /** Also called with the id of a symptom that the user has just created. */
  onPressSymptom: (symptomId: string) => void;
  hasAddButton?: boolean;
}

export const SymptomPicker = observer(function SymptomPicker({
  role,
  selectedIds,
  onPressSymptom,
  hasAddButton = true,
}: SymptomPickerProps): ReactNode {
  const [initialIds] = useState(selectedIds);
  const symptoms = useStores().symptoms.listSelectableItems(initialIds);
  return (
    <ChipRow>
      {symptoms.map(({ id, name }) => (
        <Chip
          key={id}
          role={role}
          title={name}
          tone="symptom"
          isSelected={selectedIds.includes(id)}
          onPress={() => onPressSymptom(id)}
        />
      ))}
      {hasAddButton && (
        <AddItemButton
          label="Add a symptom"
          isLabelVisible={symptoms.length === 0}
          tone="symptom"
          renderSheet={(onClosed) => (
            <SymptomEditorSheet onSaved={onPressSymptom} onClosed={onClosed} />
          )}
        />
      )}
    </ChipRow>
  );
});
