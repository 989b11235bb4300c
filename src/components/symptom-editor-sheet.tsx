import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';

import { KIND_APPEARANCES } from './entry-appearance';
import { createRandomId } from '../domain/ids';
import { MAX_SYMPTOM_NAME_LENGTH, type Symptom } from '../domain/symptoms/symptom';
import { useStores } from '../stores/store-context';
import { NameSheet } from './forms/name-sheet';

interface SymptomEditorSheetProps extends PropsWithChildren {
  /** Absent for a new symptom. */
  symptom?: Symptom;
  onSaved?: (symptomId: string) => void;
  onClosed: () => void;
}

export const SymptomEditorSheet = observer(function SymptomEditorSheet({
  symptom,
  onSaved,
  onClosed,
  children,
}: SymptomEditorSheetProps): ReactNode {
  const { symptoms } = useStores();

  function saveSymptom(name: string): void {
    const savedSymptom = { id: createRandomId(), isArchived: false, ...symptom, name };
    symptoms.saveItem(savedSymptom);
    onSaved?.(savedSymptom.id);
  }

  return (
    <NameSheet
      title={symptom ? 'Edit symptom' : 'New symptom'}
      appearance={KIND_APPEARANCES.symptom}
      initialName={symptom?.name}
      maxLength={MAX_SYMPTOM_NAME_LENGTH}
      otherItems={symptoms.listOtherItems(symptom?.id)}
      onSave={saveSymptom}
      onClosed={onClosed}
    >
      {children}
    </NameSheet>
  );
});
