import type { ReactNode } from 'react';

import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { createRatingScale, RatingField } from './rating-field';
import { useEntryForm } from './use-entry-form';
import type { MoodEntry } from '../../domain/mood/mood-entry';
import { parseMoodForm, type MoodFormValues } from '../../domain/mood/mood-form';
import { FieldError } from '../../ui/fields/field-error';

const MOOD_SCALE = createRatingScale(['Very low', 'Low', 'Okay', 'Good', 'Very good']);
const ENERGY_SCALE = createRatingScale(['Empty', 'A little', 'Some', 'Plenty', 'Full']);

export function MoodForm({ entry }: { entry?: MoodEntry }): ReactNode {
  const initialValues: MoodFormValues = { mood: entry?.mood, energy: entry?.energy };
  const form = useEntryForm({ entry, initialValues, parseFields: parseMoodForm });

  function toggleRating(name: keyof MoodFormValues, rating: number): void {
    form.setFields({ [name]: rating === form.values[name] ? undefined : rating });
  }

  return (
    <EntryFormLayout kind="mood" entry={entry} form={form}>
      <RatingField
        title="Mood"
        scale={MOOD_SCALE}
        tone="mood"
        value={form.values.mood}
        onSelect={(rating) => toggleRating('mood', rating)}
      >
        <FieldError {...form.bindError('mood')} />
      </RatingField>
      <RatingField
        title="Energy"
        scale={ENERGY_SCALE}
        tone="mood"
        value={form.values.energy}
        onSelect={(rating) => toggleRating('energy', rating)}
      />
      <OptionalFields title="Add a note" form={form} />
    </EntryFormLayout>
  );
}
