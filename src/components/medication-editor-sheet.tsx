import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';

import { KIND_APPEARANCES } from './entry-appearance';
import { createRandomId } from '../domain/ids';
import { parseMedicationDetails, type Medication } from '../domain/medications/medication';
import { useStores } from '../stores/store-context';
import { FormSheetLayout } from './forms/form-sheet-layout';
import { useForm } from './forms/use-form';
import { TextField } from '../ui/fields/text-field';
import { Sheet } from '../ui/sheet/sheet';

interface MedicationEditorProps extends PropsWithChildren {
  /** Absent for a new medication. */
  medication?: Medication;
  onSaved?: (medicationId: string) => void;
}

const MedicationEditor = observer(function MedicationEditor({
  medication,
  onSaved,
  children,
}: MedicationEditorProps): ReactNode {
  const { medications } = useStores();
  const form = useForm({
    initialValues: { name: medication?.name ?? '', dose: medication?.dose ?? '' },
    parseValues: (values) =>
      parseMedicationDetails(values, medications.listOtherItems(medication?.id)),
    onSave: (details) => {
      const savedMedication = {
        id: createRandomId(),
        isArchived: false,
        ...medication,
        ...details,
      };
      medications.saveItem(savedMedication);
      onSaved?.(savedMedication.id);
    },
  });
  return (
    <FormSheetLayout
      title={medication ? 'Edit medication' : 'New medication'}
      appearance={KIND_APPEARANCES.medication}
      form={form}
      saveTitle={medication ? 'Save' : 'Add'}
    >
      <TextField
        label="Name"
        autoFocus={!medication}
        autoCorrect={false}
        {...form.bindText('name')}
      />
      <TextField
        label="Usual dose"
        isOptional
        placeholder="Such as 1 tablet"
        autoCapitalize="none"
        hint={medication && 'Doses that you already logged keep their amount.'}
        {...form.bindText('dose')}
      />
      {!form.hasUnsavedChanges && children}
    </FormSheetLayout>
  );
});

/** `children` are further actions, hidden while the form has unsaved changes. */
export function MedicationEditorSheet({
  onClosed,
  ...editorProps
}: MedicationEditorProps & { onClosed: () => void }): ReactNode {
  return (
    <Sheet onClosed={onClosed}>
      <MedicationEditor {...editorProps} />
    </Sheet>
  );
}
