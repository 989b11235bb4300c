import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ArchiveButton, formatArchiveMessage } from './archive-button';
import { ItemListScreen } from './item-list-screen';
import { MedicationReminderButton } from './medication-reminder-button';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { MedicationEditorSheet } from '../../components/medication-editor-sheet';
import { formatCount } from '../../domain/locale/format-number';
import type { Medication } from '../../domain/medications/medication';
import { useStores } from '../../stores/store-context';

export const MedicationsScreen = observer(function MedicationsScreen(): ReactNode {
  const { medications, reminders } = useStores();

  function setArchived(medication: Medication, isArchived: boolean): string {
    medications.saveItem({ ...medication, isArchived });
    const message = formatArchiveMessage(medication.name, isArchived);
    const disabledCount = isArchived ? reminders.disableMedicationReminders(medication.id) : 0;
    if (disabledCount === 0) return message;
    return `${message}. ${formatCount(disabledCount, 'reminder')} switched off.`;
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
          {medication?.isArchived === false && (
            <MedicationReminderButton medicationId={medication.id} />
          )}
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
