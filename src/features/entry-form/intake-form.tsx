import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { AmountSuggestions } from './amount-suggestions';
import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { PresetList } from './preset-list';
import { useEntryForm } from './use-entry-form';
import { AmountFields } from '../../components/forms/amount-fields';
import { createRandomId } from '../../domain/ids';
import type { IntakeEntry } from '../../domain/intake/intake-entry';
import { createIntakeFormValues, parseIntakeForm } from '../../domain/intake/intake-form';
import { findItemByName } from '../../domain/lists/named-item';
import { useStores } from '../../stores/store-context';
import { TextField } from '../../ui/fields/text-field';

export const IntakeForm = observer(function IntakeForm({
  entry,
}: {
  entry?: IntakeEntry;
}): ReactNode {
  const { device, settings, presets, entryActions } = useStores();
  const form = useEntryForm({
    entry,
    initialValues: createIntakeFormValues(
      entry ?? {},
      entry?.presetName,
      settings.value,
      device.locale,
    ),
    parseFields: (values, locale) => parseIntakeForm(values, entry ? [] : presets.value, locale),
    onAdd: (draft) => {
      const { presetName, fluidMl, sodiumMg } = draft;
      if (presetName && !findItemByName(presets.value, presetName)) {
        presets.saveItem({ id: createRandomId(), name: presetName, fluidMl, sodiumMg });
      }
      entryActions.addEntry(draft);
    },
  });
  const { values } = form;
  const nameInput = form.bindText('presetName');
  return (
    <EntryFormLayout kind="intake" entry={entry} form={form}>
      {!entry && (
        <PresetList
          onSelect={(preset) =>
            form.submitWith(createIntakeFormValues(preset, preset.name, values, device.locale))
          }
        />
      )}
      <AmountFields
        form={form}
        fluidSuggestions={<AmountSuggestions quantity="fluidMl" form={form} />}
        saltSuggestions={<AmountSuggestions quantity="sodiumMg" form={form} />}
      />
      <OptionalFields
        title={entry ? 'Name and note' : 'Save as preset, add note'}
        form={form}
        inputs={[nameInput]}
      >
        <TextField
          label={entry ? 'Name' : 'Preset name'}
          placeholder="Such as Electrolyte drink"
          hint={entry ? undefined : 'Name this amount to log it with one tap next time.'}
          {...nameInput}
        />
      </OptionalFields>
    </EntryFormLayout>
  );
});
