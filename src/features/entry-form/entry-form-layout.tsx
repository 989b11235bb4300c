import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { EntryTimePanel } from './entry-time-panel';
import { KIND_APPEARANCES } from '../../components/entry-appearance';
import { FormSheetLayout } from '../../components/forms/form-sheet-layout';
import type { Form } from '../../components/forms/use-form';
import { ENTRY_KIND_LABELS, type Entry, type EntryKind } from '../../domain/entries/entry';
import type { CommonFormValues } from '../../domain/entries/entry-form';
import { formatTimestamp } from '../../domain/locale/format-date';
import { useStores } from '../../stores/store-context';
import { DropdownButton } from '../../ui/dropdown-button';
import { FieldError } from '../../ui/fields/field-error';

interface EntryFormLayoutProps extends PropsWithChildren {
  kind: EntryKind;
  entry: Entry | undefined;
  form: Form<CommonFormValues>;
  isTimeReadOnly?: boolean;
}

export const EntryFormLayout = observer(function EntryFormLayout({
  kind,
  entry,
  form,
  isTimeReadOnly,
  children,
}: EntryFormLayoutProps): ReactNode {
  const { device, entryActions } = useStores();
  const [isTimePanelOpen, setIsTimePanelOpen] = useState(false);
  const { occurredAt } = form.values;
  const timeButton = (
    <DropdownButton
      icon={Clock}
      title={occurredAt ? formatTimestamp(occurredAt, device.today, device.locale) : 'Now'}
      purpose="change time"
      isExpanded={isTimePanelOpen}
      onPress={() => setIsTimePanelOpen(!isTimePanelOpen)}
    />
  );
  return (
    <FormSheetLayout
      title={ENTRY_KIND_LABELS[kind]}
      appearance={KIND_APPEARANCES[kind]}
      headerAccessory={isTimeReadOnly ? undefined : timeButton}
      form={form}
      onDelete={entry && (() => entryActions.confirmAndDeleteEntry(entry))}
    >
      {isTimePanelOpen && (
        <EntryTimePanel
          occurredAt={occurredAt}
          isNewEntry={!entry}
          onChange={(selectedTime) => form.setFields({ occurredAt: selectedTime })}
          onClose={() => setIsTimePanelOpen(false)}
        />
      )}
      <FieldError {...form.bindError('occurredAt')} />
      {children}
    </FormSheetLayout>
  );
});
