import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { EntryFormLayout } from './entry-form-layout';
import { OptionalFields } from './optional-fields';
import { useEntryForm } from './use-entry-form';
import { joinTextParts } from '../../domain/entries/entry-text';
import { formatEntryFields } from '../../domain/entries/format-entry';
import { formatTimestamp } from '../../domain/locale/format-date';
import type { SheetEntry } from '../../stores/entry-sheet-store';
import { useStores } from '../../stores/store-context';
import { FieldGroup } from '../../ui/fields/field-group';
import { Footnote } from '../../ui/footnote';
import { Text } from '../../ui/text';

/** Shows a device's measurement, of which only the note is editable. */
export const ImportedEntryForm = observer(function ImportedEntryForm({
  entry,
}: {
  entry: SheetEntry;
}): ReactNode {
  const { device, formatContext } = useStores();
  const form = useEntryForm({
    entry,
    initialValues: {},
    parseFields: () => ({ isValid: true, output: entry }),
  });
  const { title, details } = formatEntryFields(entry, formatContext);
  return (
    <EntryFormLayout kind={entry.kind} entry={entry} form={form} isTimeReadOnly>
      <FieldGroup>
        <Text variant="value">{title}</Text>
        <Text color="textSecondary">
          {joinTextParts([formatTimestamp(entry.occurredAt, device.today, device.locale), details])}
        </Text>
      </FieldGroup>
      <Footnote
        text={`From ${entry.sourceName ?? 'another app'}. The measurement can’t be changed here.`}
      />
      <OptionalFields title="Add a note" form={form} />
    </EntryFormLayout>
  );
});
