import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { RatingField, type RatingScale } from './rating-field';
import { useEntryForm } from './use-entry-form';
import { SymptomPicker } from '../../components/symptom-picker';
import { TriggerPicker } from '../../components/trigger-picker';
import { DURATION_RULE } from '../../domain/entries/entry-base';
import { getSeverityLabel, MAX_SEVERITY } from '../../domain/symptoms/severity';
import type { SymptomEntry } from '../../domain/symptoms/symptom-entry';
import { createSymptomFormValues, parseSymptomForm } from '../../domain/symptoms/symptom-form';
import { useStores } from '../../stores/store-context';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { NumberFields } from '../../ui/fields/number-fields';

const SEVERITY_SCALE: RatingScale = { min: 0, max: MAX_SEVERITY, getLabel: getSeverityLabel };

export const SymptomForm = observer(function SymptomForm({
  entry,
  initialSymptomId,
}: {
  entry?: SymptomEntry;
  initialSymptomId?: string;
}): ReactNode {
  const { locale } = useStores().device;
  const form = useEntryForm({
    entry,
    initialValues: createSymptomFormValues(entry, locale, initialSymptomId),
    parseFields: parseSymptomForm,
  });
  const { values } = form;
  const durationField = form.bindNumber('durationMinutes', DURATION_RULE);
  return (
    <EntryFormLayout kind="symptom" entry={entry} form={form}>
      <FieldGroup>
        <SymptomPicker
          role="radio"
          selectedIds={values.symptomId ? [values.symptomId] : []}
          onPressSymptom={(symptomId) => form.setFields({ symptomId })}
        />
        <FieldError {...form.bindError('symptomId')} />
      </FieldGroup>
      <RatingField
        title="How strong?"
        scale={SEVERITY_SCALE}
        tone="symptom"
        value={values.severity}
        onSelect={(severity) => form.setFields({ severity })}
      >
        <FieldError {...form.bindError('severity')} />
      </RatingField>
      <TriggerPicker
        selectedTags={values.triggerTags}
        tone="symptom"
        onChange={(triggerTags) => form.setFields({ triggerTags })}
      />
      <OptionalFields title="Duration and note" form={form} inputs={[durationField]}>
        <NumberFields fields={[durationField]} />
      </OptionalFields>
    </EntryFormLayout>
  );
});
