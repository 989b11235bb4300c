import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { PRESET_APPEARANCE } from '../../components/entry-appearance';
import { AmountFields } from '../../components/forms/amount-fields';
import { FormSheetLayout } from '../../components/forms/form-sheet-layout';
import { useForm } from '../../components/forms/use-form';
import { createRandomId } from '../../domain/ids';
import { createIntakeFormValues, parsePresetForm } from '../../domain/intake/intake-form';
import type { IntakePreset } from '../../domain/intake/intake-preset';
import { useStores } from '../../stores/store-context';
import { TextField } from '../../ui/fields/text-field';

export const PresetEditor = observer(function PresetEditor({
  preset,
}: {
  preset?: IntakePreset;
}): ReactNode {
  const { device, settings, presets, feedback, services } = useStores();
  const form = useForm({
    initialValues: createIntakeFormValues(
      preset ?? {},
      preset?.name,
      settings.value,
      device.locale,
    ),
    parseValues: (values) =>
      parsePresetForm(values, presets.listOtherItems(preset?.id), device.locale),
    onSave: (fields) => presets.saveItem({ id: preset?.id ?? createRandomId(), ...fields }),
  });

  async function deletePreset({ id, name }: IntakePreset): Promise<boolean> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: `Delete “${name}”?`,
      message: 'What you logged with this preset stays in your journal.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    return isConfirmed && feedback.attemptWrite(() => presets.deleteItem(id));
  }

  return (
    <FormSheetLayout
      title={preset ? 'Edit preset' : 'New preset'}
      appearance={PRESET_APPEARANCE}
      form={form}
      onDelete={preset && (() => deletePreset(preset))}
    >
      <TextField
        label="Name"
        placeholder="Such as Electrolyte drink"
        autoFocus={!preset}
        {...form.bindText('presetName')}
      />
      <AmountFields form={form} />
    </FormSheetLayout>
  );
});
