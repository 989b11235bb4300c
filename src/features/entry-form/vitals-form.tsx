import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { useEntryForm } from './use-entry-form';
import { PositionChips } from '../../components/forms/position-chips';
import { ReadingFields } from '../../components/forms/reading-fields';
import {
  HRV_METHOD_LABELS,
  HRV_RULE,
  hrvMethodSchema,
  VO2_RULE,
} from '../../domain/vitals/measurements';
import type { VitalsEntry } from '../../domain/vitals/vitals-entry';
import { createVitalsFormValues, parseVitalsForm } from '../../domain/vitals/vitals-form';
import { useStores } from '../../stores/store-context';
import { ChoiceChips } from '../../ui/choice-chips';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { NumberFields } from '../../ui/fields/number-fields';
import { Footnote } from '../../ui/footnote';

export const VitalsForm = observer(function VitalsForm({
  entry,
  isWearableReading,
}: {
  entry?: VitalsEntry;
  isWearableReading?: boolean;
}): ReactNode {
  const { device, recentEntries } = useStores();
  const [lastPosition] = useState(
    () => recentEntries.findLatestEntry('vitals', ({ source }) => source === 'manual')?.position,
  );
  const form = useEntryForm({
    entry,
    initialValues: createVitalsFormValues(entry ?? { position: lastPosition }, device.locale),
    parseFields: parseVitalsForm,
  });
  const wearableFields = [form.bindNumber('hrv', HRV_RULE), form.bindNumber('vo2', VO2_RULE)];
  return (
    <EntryFormLayout kind="vitals" entry={entry} form={form}>
      <ReadingFields form={form} autoFocus={!entry && !isWearableReading} />
      <PositionChips
        position={form.values.position}
        onChange={(position) => form.setFields({ position })}
      />
      <OptionalFields
        title="HRV, VO₂ max and note"
        form={form}
        inputs={wearableFields}
        isInitiallyExpanded={isWearableReading}
      >
        <NumberFields fields={wearableFields} />
        {form.values.hrv !== '' && (
          <FieldGroup>
            <FieldLabel title="HRV method" />
            <ChoiceChips
              options={hrvMethodSchema.options}
              getTitle={(method) => HRV_METHOD_LABELS[method]}
              value={form.values.hrvMethod}
              tone="vitals"
              onSelect={(hrvMethod) => form.setFields({ hrvMethod })}
            />
            <FieldError {...form.bindError('hrvMethod')} />
            <Footnote text="Apple Watch shows SDNN. Most other devices show RMSSD." />
          </FieldGroup>
        )}
      </OptionalFields>
    </EntryFormLayout>
  );
});
