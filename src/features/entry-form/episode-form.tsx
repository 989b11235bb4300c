import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { useEntryForm } from './use-entry-form';
import { PositionChips } from '../../components/forms/position-chips';
import { SyncopeNotice } from '../../components/syncope-notice';
import { TriggerPicker } from '../../components/trigger-picker';
import { DURATION_RULE } from '../../domain/entries/entry-base';
import {
  EPISODE_TYPE_LABELS,
  episodeTypeSchema,
  type EpisodeEntry,
} from '../../domain/episodes/episode-entry';
import {
  createEpisodeFormValues,
  parseEpisodeForm,
  PEAK_HEART_RATE_RULE,
} from '../../domain/episodes/episode-form';
import { useStores } from '../../stores/store-context';
import { ChoiceChips } from '../../ui/choice-chips';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { NumberFields } from '../../ui/fields/number-fields';

export const EpisodeForm = observer(function EpisodeForm({
  entry,
}: {
  entry?: EpisodeEntry;
}): ReactNode {
  const form = useEntryForm({
    entry,
    initialValues: createEpisodeFormValues(entry, useStores().device.locale),
    parseFields: parseEpisodeForm,
  });
  const { episodeType, position, triggerTags } = form.values;
  const numberFields = [
    form.bindNumber('peakHeartRate', PEAK_HEART_RATE_RULE),
    form.bindNumber('durationMinutes', DURATION_RULE),
  ];

  return (
    <EntryFormLayout kind="episode" entry={entry} form={form}>
      <FieldGroup>
        <FieldLabel title="What happened?" />
        <ChoiceChips
          options={episodeTypeSchema.options}
          getTitle={(option) => EPISODE_TYPE_LABELS[option]}
          value={episodeType}
          tone="vitals"
          onSelect={(selectedType) => form.setFields({ episodeType: selectedType })}
        />
        <FieldError {...form.bindError('episodeType')} />
      </FieldGroup>
      {episodeType === 'syncope' && <SyncopeNotice />}
      <FieldGroup>
        <FieldLabel title="Position" isOptional />
        <PositionChips
          position={position}
          onChange={(selectedPosition) => form.setFields({ position: selectedPosition })}
        />
      </FieldGroup>
      <TriggerPicker
        selectedTags={triggerTags}
        tone="vitals"
        onChange={(selectedTags) => form.setFields({ triggerTags: selectedTags })}
      />
      <OptionalFields title="Heart rate, duration and note" form={form} inputs={numberFields}>
        <NumberFields fields={numberFields} />
      </OptionalFields>
    </EntryFormLayout>
  );
});
