import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ArchiveButton, formatArchiveMessage } from './archive-button';
import { ItemListScreen } from './item-list-screen';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { SymptomEditorSheet } from '../../components/symptom-editor-sheet';
import type { Symptom } from '../../domain/symptoms/symptom';
import { useStores } from '../../stores/store-context';

export const SymptomsScreen = observer(function SymptomsScreen(): ReactNode {
  const { symptoms } = useStores();

  function setArchived(symptom: Symptom, isArchived: boolean): string {
    symptoms.saveItem({ ...symptom, isArchived });
    return formatArchiveMessage(symptom.name, isArchived);
  }

  return (
    <ItemListScreen
      title="Symptoms"
      addTitle="New symptom"
      appearance={KIND_APPEARANCES.symptom}
      emptyState={{
        title: 'No symptoms in your list',
        message: 'Add the ones that you want to keep track of.',
      }}
      items={symptoms.value}
      renderEditor={(symptom, onClosed) => (
        <SymptomEditorSheet symptom={symptom} onClosed={onClosed}>
          {symptom && (
            <ArchiveButton
              item={symptom}
              onChange={(isArchived) => setArchived(symptom, isArchived)}
            />
          )}
        </SymptomEditorSheet>
      )}
    />
  );
});
