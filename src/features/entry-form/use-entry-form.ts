import { useForm, type Form } from '../../components/forms/use-form';
import type { Entry } from '../../domain/entries/entry';
import type { EntryFields } from '../../domain/entries/entry-base';
import { addCommonFields, type CommonFormValues } from '../../domain/entries/entry-form';
import type { FormResult } from '../../domain/forms/form-result';
import type { Locale } from '../../domain/locale/locale';
import { useStores } from '../../stores/store-context';

interface EntryFormOptions<Values, Fields> {
  /** The entry to edit. Absent for a new entry. */
  entry: Entry | undefined;
  initialValues: Values;
  parseFields: (values: Values & CommonFormValues, locale: Locale) => FormResult<Values, Fields>;
  /** Replaces the default handling of a new entry, which is `entryActions.addEntry`. */
  onAdd?: (draft: Fields & CommonFormValues) => void;
}

/** Adds the time and the note to a form of kind-specific fields, and saves the entry. */
export function useEntryForm<Values extends object, Fields extends EntryFields<Entry>>({
  entry,
  initialValues,
  parseFields,
  onAdd,
}: EntryFormOptions<Values, Fields>): Form<Values & CommonFormValues> {
  const { device, entryActions } = useStores();
  return useForm<Values & CommonFormValues, Fields & CommonFormValues>({
    initialValues: { ...initialValues, occurredAt: entry?.occurredAt, note: entry?.note ?? '' },
    parseValues: (values) =>
      addCommonFields(parseFields(values, device.locale), values, {
        now: device.getZonedNow(),
        storedOccurredAt: entry?.occurredAt,
      }),
    onSave: (draft) => {
      if (entry) entryActions.updateEntry(entry, draft);
      else if (onAdd) onAdd(draft);
      else entryActions.addEntry(draft);
    },
  });
}
