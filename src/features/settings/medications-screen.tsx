import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ArchiveButton, formatArchiveMessage } from './archive-button';
import { ItemListScreen } from './item-list-screen';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { MedicationEditorSheet } from '../../components/medication-editor-sheet';
import type { Medication } from '../../domain/medications/medication';
import { useStores } from '../../stores/store-context';

export const MedicationsScreen = observer(function MedicationsScreen(): ReactNode {
  const { medications } = useStores();

  function setArchived(medication: Medication, isArchived: boolean): string {
    medications.saveItem({ ...medication, isArchived });
    return formatArchiveMessage(medication.name, isArchived);
  }

  return (
    <ItemListScreen
      title="Medications"
      addTitle="New medication"
      appearance={KIND_APPEARANCES.medication}
      emptyState={{
        title: 'No medications in your list',
        message: 'Add what you take, every day or as needed. Supplements count too.',
      }}
      items={medications.value}
      getSubtitle={(medication) => medication.dose}
      renderEditor={(medication, onClosed) => (
        <MedicationEditorSheet medication={medication} onClosed={onClosed}>
          {medication && (
            <ArchiveButton
              item={medication}
              onChange={(isArchived) => setArchived(medication, isArchived)}
            />
          )}
        </MedicationEditorSheet>
      )}
    />
  );
});
