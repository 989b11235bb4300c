import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { ActivityPicker } from './activity-picker';
import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { createRatingScale, RatingField } from './rating-field';
import { useEntryForm } from './use-entry-form';
import type { ExerciseEntry } from '../../domain/exercise/exercise-entry';
import { createExerciseFormValues, parseExerciseForm } from '../../domain/exercise/exercise-form';
import { useStores } from '../../stores/store-context';
import { ChoiceChips } from '../../ui/choice-chips';
import { Columns } from '../../ui/columns';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { InputBox } from '../../ui/fields/input-box';
import { NumberGrid } from '../../ui/number-grid';

const TOLERANCE_SCALE = createRatingScale([
  'Very hard',
  'Hard',
  'Manageable',
  'Comfortable',
  'Easy',
]);
const COMMON_DURATIONS_MINUTES = [5, 10, 15, 30];

export const ExerciseForm = observer(function ExerciseForm({
  entry,
}: {
  entry?: ExerciseEntry;
}): ReactNode {
  const { device, recentEntries } = useStores();
  const [lastActivity] = useState(
    () => recentEntries.findLatestEntry('exercise', ({ source }) => source === 'manual')?.activity,
  );
  const form = useEntryForm({
    entry,
    initialValues: createExerciseFormValues(entry ?? { activity: lastActivity }, device.locale),
    parseFields: parseExerciseForm,
  });
  const { values } = form;
  return (
    <EntryFormLayout kind="exercise" entry={entry} form={form}>
      <FieldGroup>
        <ActivityPicker
          selectedActivity={values.activity}
          onSelect={(activity) => form.setFields({ activity })}
        />
        <FieldError {...form.bindError('activity')} />
      </FieldGroup>
      <FieldGroup>
        <FieldLabel title="Minutes" />
        <Columns weights={[5, 2]}>
          <NumberGrid
            label="Common durations"
            options={COMMON_DURATIONS_MINUTES}
            value={Number(values.durationMinutes)}
            tone="exercise"
            getOptionLabel={(minutes) => `${minutes} minutes`}
            onSelect={(minutes) => form.setFields({ durationMinutes: String(minutes) })}
          />
          <InputBox
            label="Minutes"
            placeholder="Other"
            inputMode="numeric"
            returnKeyType="done"
            {...form.bindText('durationMinutes')}
          />
        </Columns>
        <FieldError error={form.errors.durationMinutes} />
      </FieldGroup>
      <RatingField
        title="Tolerance"
        scale={TOLERANCE_SCALE}
        tone="exercise"
        value={values.tolerance}
        onSelect={(tolerance) => form.setFields({ tolerance })}
      >
        <FieldError {...form.bindError('tolerance')} />
      </RatingField>
      <FieldGroup>
        <FieldLabel title="Pacing" isOptional />
        <ChoiceChips
          options={[true, false]}
          getTitle={(isPaced) => (isPaced ? 'Paced' : 'Not paced')}
          value={values.isPaced}
          tone="exercise"
          onSelect={(isPaced) => form.setFields({ isPaced })}
          onClear={() => form.setFields({ isPaced: undefined })}
        />
      </FieldGroup>
      <OptionalFields title="Add a note" form={form} />
    </EntryFormLayout>
  );
});
