import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { useEntryForm } from './use-entry-form';
import { AddItemButton } from '../../components/forms/add-item-button';
import { MedicationEditorSheet } from '../../components/medication-editor-sheet';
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
import { useStores } from '../../stores/store-context';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { ChoiceChips } from '../../ui/choice-chips';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { TextField } from '../../ui/fields/text-field';

interface MedicationFormProps {
  entry?: MedicationEntry;
  initialMedicationId?: string;
}

export const MedicationForm = observer(function MedicationForm({
  entry,
  initialMedicationId,
}: MedicationFormProps): ReactNode {
  const { medications } = useStores();
  const initialMedication = medications.findItem(initialMedicationId);
  const form = useEntryForm({
    entry,
    initialValues: createMedicationFormValues(
      entry ?? { medicationId: initialMedication?.id, dose: initialMedication?.dose },
    ),
    parseFields: parseMedicationForm,
  });
  const { values } = form;
  const selectableMedications = medications.listSelectableItems(entry ? [entry.medicationId] : []);
  const doseInput = form.bindText('dose');

  function selectMedication(medicationId: string): void {
    const doseSource =
      medicationId === entry?.medicationId ? entry : medications.findItem(medicationId);
    form.setFields({ medicationId, dose: doseSource?.dose ?? '' });
  }

  return (
    <EntryFormLayout kind="medication" entry={entry} form={form}>
      <FieldGroup>
        <ChipRow>
          {selectableMedications.map(({ id, name, dose }) => (
            <Chip
              key={id}
              title={formatMedication({
                name,
                dose: id === values.medicationId ? values.dose : dose,
              })}
              tone="medication"
              isSelected={id === values.medicationId}
              onPress={() => selectMedication(id)}
            />
          ))}
          <AddItemButton
            label="Add a medication"
            isLabelVisible={selectableMedications.length === 0}
            tone="medication"
            renderSheet={(onClosed) => (
              <MedicationEditorSheet onSaved={selectMedication} onClosed={onClosed} />
            )}
          />
        </ChipRow>
        <FieldError {...form.bindError('medicationId')} />
      </FieldGroup>
      <ChoiceChips
        options={doseStatusSchema.options}
        getTitle={(status) => DOSE_STATUS_LABELS[status]}
        value={values.doseStatus}
        tone="medication"
        onSelect={(doseStatus) => form.setFields({ doseStatus })}
      />
      <OptionalFields title="Dose and note" form={form} inputs={doseInput.error ? [doseInput] : []}>
        <TextField label="Dose this time" autoCapitalize="none" {...doseInput} />
      </OptionalFields>
    </EntryFormLayout>
  );
});
