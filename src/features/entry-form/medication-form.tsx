import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { DoseChoiceField } from './dose-choice-field';
import { EntryFormLayout } from './entry-form-layout';
import { MedicationOption } from './medication-option';
import { OptionalFields } from './optional-fields';
import { useEntryForm } from './use-entry-form';
import { AddItemButton } from '../../components/forms/add-item-button';
import { MedicationEditorSheet } from '../../components/medication-editor-sheet';
import { formatLastTaken } from '../../domain/medications/format-last-taken';
import { formatMedication } from '../../domain/medications/medication';
import {
  DOSE_STATUS_LABELS,
  doseStatusSchema,
  type MedicationEntry,
} from '../../domain/medications/medication-entry';
import {
  createMedicationFormValues,
  parseMedicationForm,
} from '../../domain/medications/medication-form';
import type { DoseSelection } from '../../stores/reminders/dose-store';
import { useStores } from '../../stores/store-context';
import { ChoiceChips } from '../../ui/choice-chips';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { TextField } from '../../ui/fields/text-field';
import { Text } from '../../ui/text';

interface MedicationFormProps {
  entry?: MedicationEntry;
  initialMedicationId?: string;
}

export const MedicationForm = observer(function MedicationForm({
  entry,
  initialMedicationId,
}: MedicationFormProps): ReactNode {
  const { device, doses, medications } = useStores();
  const initialMedication = medications.findItem(entry?.medicationId ?? initialMedicationId);
  // Keeps the closing sheet from reporting the dose that it has just saved as already logged.
  const [savedSelection, setSavedSelection] = useState<DoseSelection>();

  const form = useEntryForm({
    entry,
    initialValues: createMedicationFormValues(
      entry ?? { medicationId: initialMedication?.id, dose: initialMedication?.dose },
    ),
    parseFields: (values) =>
      parseMedicationForm(values, doses.getDoseSelection(values, entry).scheduleFields),
    onAdd: (draft): void => {
      doses.addMedicationEntry(draft);
      setSavedSelection(selection);
    },
  });
  const { values } = form;
  const selection: DoseSelection = savedSelection ?? doses.getDoseSelection(values, entry);
  const selectableMedications = medications.listSelectableItems(
    initialMedication ? [initialMedication.id] : [],
  );
  const doseInput = form.bindText('dose');

  function selectMedication(medicationId: string): void {
    if (medicationId === values.medicationId) return;
    const doseSource =
      medicationId === entry?.medicationId ? entry : medications.findItem(medicationId);
    form.setFields({ medicationId, dose: doseSource?.dose ?? '' });
  }

  return (
    <EntryFormLayout kind="medication" entry={entry} form={form}>
      <FieldGroup>
        {selectableMedications.length === 0 && (
          <Text variant="secondary" color="textSecondary">
            No medications in your list. Add what you take, and it will be here next time.
          </Text>
        )}
        {selectableMedications.map(({ id, name, dose, isArchived }) => (
          <MedicationOption
            key={id}
            title={formatMedication({
              name,
              dose: id === values.medicationId ? values.dose : dose,
            })}
            subtitle={
              isArchived
                ? 'Archived'
                : formatLastTaken(doses.lastTakenEntries.get(id), device.today, device.locale)
            }
            isSelected={id === values.medicationId}
            onPress={() => selectMedication(id)}
          />
        ))}
        <AddItemButton
          label="Add a medication"
          isLabelVisible
          tone="medication"
          renderSheet={(onClosed) => (
            <MedicationEditorSheet onSaved={selectMedication} onClosed={onClosed} />
          )}
        />
        <FieldError {...form.bindError('medicationId')} />
      </FieldGroup>
      <ChoiceChips
        options={doseStatusSchema.options}
        getTitle={(status) => DOSE_STATUS_LABELS[status]}
        value={values.doseStatus ?? selection.scheduleFields?.doseStatus ?? 'taken'}
        tone="medication"
        onSelect={(doseStatus) => form.setFields({ doseStatus })}
      />
      <DoseChoiceField selection={selection} form={form} />
      <OptionalFields title="Dose and note" form={form} inputs={doseInput.error ? [doseInput] : []}>
        <TextField label="Dose this time" autoCapitalize="none" {...doseInput} />
      </OptionalFields>
    </EntryFormLayout>
  );
});
