import { useRouter, type Href } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ContextFields } from './context-fields';
import { MeasurementFieldsCard } from './measurement-fields-card';
import { MissingTestScreen } from './missing-test-screen';
import { StopReasonField } from './stop-reason-field';
import { getTestHref, useRouteTest } from './test-routes';
import { EntryTimePicker } from '../../components/forms/entry-time-picker';
import { FormScreen } from '../../components/forms/form-screen';
import { useForm } from '../../components/forms/use-form';
import { addCommonFields, type CommonFormValues } from '../../domain/entries/entry-form';
import { createRandomId } from '../../domain/ids';
import {
  createFinishedTestFormValues,
  parseFinishedTestForm,
  type FinishedTestFormValues,
} from '../../domain/standing-test/finished-test-form';
import {
  MEASUREMENT_MINUTES,
  type StandingTestEntry,
} from '../../domain/standing-test/standing-test-entry';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { TextField } from '../../ui/fields/text-field';
import { Footnote } from '../../ui/footnote';
import { spacing } from '../../ui/tokens';

interface FinishedTestFormProps {
  /** The test to edit. Absent for a new test. */
  entry?: StandingTestEntry;
  onSaved: (resultHref: Href) => void;
}

const FinishedTestForm = observer(function FinishedTestForm({
  entry,
  onSaved,
}: FinishedTestFormProps): ReactNode {
  const { device, entryActions } = useStores();
  const resultHrefRef = useRef<Href>(undefined);
  const initialValues: FinishedTestFormValues & CommonFormValues = {
    ...createFinishedTestFormValues(entry, device.locale),
    occurredAt: entry?.occurredAt,
    note: entry?.note ?? '',
  };
  const form = useForm({
    initialValues,
    parseValues: (values) =>
      addCommonFields(parseFinishedTestForm(values, device.locale, entry), values, {
        now: device.getZonedNow(),
        storedOccurredAt: entry?.occurredAt,
      }),
    onSave: ({ occurredAt = device.getZonedNow(), ...fields }) => {
      const draft = { ...fields, id: entry?.id ?? createRandomId(), occurredAt };
      if (entry) entryActions.updateEntry(entry, draft);
      else entryActions.addEntry(draft);
      resultHrefRef.current = getTestHref('result', draft);
    },
  });

  return (
    <FormScreen
      title={entry ? 'Edit standing test' : 'Enter a finished test'}
      form={form}
      onSaved={() => resultHrefRef.current && onSaved(resultHrefRef.current)}
    >
      <Card>
        <FieldGroup>
          <FieldLabel title="When you stood up" />
          <EntryTimePicker
            occurredAt={form.values.occurredAt ?? device.getZonedNow()}
            onChange={(occurredAt) => form.setFields({ occurredAt })}
          />
          <FieldError {...form.bindError('occurredAt')} />
        </FieldGroup>
      </Card>
      <Footnote text="Heart rate is in bpm. Blood pressure is in mmHg and optional. Leave out any reading that you didn’t take." />
      {MEASUREMENT_MINUTES.map((minute) => (
        <MeasurementFieldsCard key={minute} form={form} minute={minute} />
      ))}
      <Card style={styles.detailsCard}>
        <ContextFields
          context={form.values.context}
          onChange={(context) => form.setFields({ context })}
        />
        {entry?.endCause !== 'lastReading' && (
          <StopReasonField
            title="If you stopped early, why?"
            stopReason={form.values.stopReason}
            onChange={(stopReason) => form.setFields({ stopReason })}
          />
        )}
        <TextField label="Note" isOptional multiline {...form.bindText('note')} />
      </Card>
    </FormScreen>
  );
});

export function NewTestScreen(): ReactNode {
  const router = useRouter();

  /** Also removes the preparation screen, so that Done on the result leaves the standing test. */
  function openResult(resultHref: Href): void {
    router.dismissAll();
    router.push(resultHref);
  }

  return <FinishedTestForm onSaved={openResult} />;
}

export const EditTestScreen = observer(function EditTestScreen(): ReactNode {
  const router = useRouter();
  // The route's parameters stop matching when a save moves the test to another day.
  const [entry] = useState(useRouteTest());
  if (!entry) return <MissingTestScreen />;
  return <FinishedTestForm entry={entry} onSaved={(resultHref) => router.dismissTo(resultHref)} />;
});

const styles = StyleSheet.create({
  detailsCard: { gap: spacing.lg },
});
