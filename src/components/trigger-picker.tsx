import { useState, type ReactNode } from 'react';

import { MAX_TRIGGER_LENGTH } from '../domain/entries/trigger-tags';
import { mergeNames, resolveName } from '../domain/lists/named-item';
import { toggleItem } from '../domain/lists/toggle-item';
import { useStores } from '../stores/store-context';
import { Chip } from '../ui/chip';
import { ChipRow } from '../ui/chip-row';
import type { Tone } from '../ui/colors';
import { DropdownButton } from '../ui/dropdown-button';
import { AddItemButton } from './forms/add-item-button';
import { NameSheet } from './forms/name-sheet';
import { FieldGroup } from '../ui/fields/field-group';
import { FieldLabel } from '../ui/fields/field-label';

const COLLAPSED_TRIGGER_COUNT = 4;

interface TriggerPickerProps {
  selectedTags: string[];
  tone: Tone;
  onChange: (triggerTags: string[]) => void;
}

export function TriggerPicker({
  selectedTags: storedTags,
  tone,
  onChange,
}: TriggerPickerProps): ReactNode {
  const { recentEntries } = useStores();
  const [tags, setTags] = useState(() => mergeNames(recentEntries.listTriggers(), storedTags));
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedTags = storedTags.map((tag) => resolveName(tags, tag));
  const [initialTags] = useState(selectedTags);
  const visibleTags = tags.filter(
    (tag, index) => isExpanded || index < COLLAPSED_TRIGGER_COUNT || initialTags.includes(tag),
  );

  function addTrigger(name: string): void {
    setTags(mergeNames(tags, [name]));
    setIsExpanded(true);
    onChange(mergeNames(selectedTags, [resolveName(tags, name)]));
  }

  return (
    <FieldGroup>
      <FieldLabel title="Triggers" isOptional />
      <ChipRow>
        {visibleTags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            title={tag}
            tone={tone}
            isSelected={selectedTags.includes(tag)}
            onPress={() => onChange(toggleItem(selectedTags, tag))}
          />
        ))}
        {visibleTags.length < tags.length && (
          <DropdownButton title="More" purpose="triggers" onPress={() => setIsExpanded(true)} />
        )}
        <AddItemButton
          label="Add a trigger"
          renderSheet={(onClosed) => (
            <NameSheet
              title="New trigger"
              maxLength={MAX_TRIGGER_LENGTH}
              onSave={addTrigger}
              onClosed={onClosed}
            />
          )}
        />
      </ChipRow>
    </FieldGroup>
  );
}
