import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';

import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { AddItemButton } from '../../components/forms/add-item-button';
import type { Form } from '../../components/forms/use-form';
import { MedicationEditorSheet } from '../../components/medication-editor-sheet';
import { ENTRY_KIND_LABELS, ENTRY_KINDS } from '../../domain/entries/entry';
import type { ReminderFormValues } from '../../domain/reminders/reminder-form';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { FieldLabel } from '../../ui/fields/field-label';
import { Text } from '../../ui/text';

/** Selects the medication of a medication reminder, or the form that a tracking reminder opens. */
export const ReminderTargetCard = observer(function ReminderTargetCard({
  form: { values, setFields },
}: {
  form: Form<ReminderFormValues>;
}): ReactNode {
  const [initialIds] = useState(values.medicationId ? [values.medicationId] : []);
  const medications = useStores().medications.listSelectableItems(initialIds);

  if (values.kind === 'tracking') {
    return (
      <Card>
        <FieldLabel title="What should it open?" />
        <ChipRow>
          {ENTRY_KINDS.map((entryKind) => (
            <Chip
              key={entryKind}
              title={ENTRY_KIND_LABELS[entryKind]}
              tone={KIND_APPEARANCES[entryKind].tone}
              isSelected={entryKind === values.entryKind}
              onPress={() => setFields({ entryKind })}
            />
          ))}
        </ChipRow>
      </Card>
    );
  }
  return (
    <Card>
      <FieldLabel title="Which medication?" isOptional />
      <ChipRow>
        {medications.map(({ id, name }) => (
          <Chip
            key={id}
            title={name}
            tone="medication"
            isSelected={id === values.medicationId}
            onPress={() => setFields({ medicationId: id === values.medicationId ? undefined : id })}
          />
        ))}
        <AddItemButton
          label="Add a medication"
          isLabelVisible={medications.length === 0}
          tone="medication"
          renderSheet={(onClosed) => (
            <MedicationEditorSheet
              onSaved={(medicationId) => setFields({ medicationId })}
              onClosed={onClosed}
            />
          )}
        />
      </ChipRow>
      <Text variant="caption" color="textSecondary">
        Choose a medication to log each dose in one tap, on Today or from the notification.
      </Text>
    </Card>
  );
});
