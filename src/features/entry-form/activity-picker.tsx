import { useState, type ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { AddItemButton } from '../../components/forms/add-item-button';
import { NameSheet } from '../../components/forms/name-sheet';
import { MAX_ACTIVITY_LENGTH } from '../../domain/exercise/exercise-entry';
import { mergeNames, resolveName } from '../../domain/lists/named-item';
import { useStores } from '../../stores/store-context';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';

interface ActivityPickerProps {
  selectedActivity: string | undefined;
  onSelect: (activity: string) => void;
}

export function ActivityPicker({ selectedActivity, onSelect }: ActivityPickerProps): ReactNode {
  const { recentEntries } = useStores();
  const [activities, setActivities] = useState(() =>
    mergeNames(selectedActivity ? [selectedActivity] : [], recentEntries.listActivities()),
  );

  function addActivity(name: string): void {
    setActivities(mergeNames(activities, [name]));
    onSelect(resolveName(activities, name));
  }

  return (
    <ChipRow>
      {activities.map((activity) => (
        <Chip
          key={activity}
          title={activity}
          tone="exercise"
          isSelected={activity === selectedActivity}
          onPress={() => onSelect(activity)}
        />
      ))}
      <AddItemButton
        label="Add an activity"
        isLabelVisible
        tone="exercise"
        renderSheet={(onClosed) => (
          <NameSheet
            title="New activity"
            appearance={KIND_APPEARANCES.exercise}
            maxLength={MAX_ACTIVITY_LENGTH}
            onSave={addActivity}
            onClosed={onClosed}
          />
        )}
      />
    </ChipRow>
  );
}
