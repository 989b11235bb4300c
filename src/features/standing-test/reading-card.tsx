import BellRing from 'lucide-react-native/icons/bell-ring';
import { observer } from 'mobx-react-lite';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';

import { CompactStandingTimer } from './standing-timer';
import { useMeasurementForm } from './use-measurement-form';
import { ReadingFields } from '../../components/forms/reading-fields';
import type { FormStatus } from '../../components/forms/use-form';
import { SymptomPicker } from '../../components/symptom-picker';
import { toggleItem } from '../../domain/lists/toggle-item';
import type { MeasurementFormValues } from '../../domain/standing-test/measurement-form';
import {
  BASELINE_MINUTE,
  type MeasurementMinute,
} from '../../domain/standing-test/standing-test-entry';
import { formatReadingTitle } from '../../domain/standing-test/standing-test-labels';
import { useStores } from '../../stores/store-context';
import { announceMessage } from '../../ui/announce-message';
import { Card } from '../../ui/card';
import { CardTitle } from '../../ui/card-title';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';

interface ReadingCardProps {
  minute: MeasurementMinute;
  draftValues: MeasurementFormValues | undefined;
  /** Receives the form, whose Save button is in the screen's footer. */
  formRef: Ref<FormStatus>;
}

export const ReadingCard = observer(function ReadingCard({
  minute,
  draftValues,
  formRef,
}: ReadingCardProps): ReactNode {
  const { standingTest } = useStores();
  const { dueMinute } = standingTest;
  const title = formatReadingTitle(minute);
  const form = useMeasurementForm(minute, draftValues, (measurement) => {
    standingTest.saveReading(measurement);
    announceMessage(`${title} saved`);
  });
  useImperativeHandle(formRef, () => form);

  const { symptomIds } = form.values;
  return (
    <Card>
      <CompactStandingTimer title={title} />
      <ReadingFields form={form} autoFocus />
      <FieldError error={form.saveError} />
      {dueMinute !== undefined && dueMinute !== minute && (
        <CardTitle
          icon={BellRing}
          color="accent"
          isCompact
          title={`Your ${formatReadingTitle(dueMinute)} is due after this one.`}
        />
      )}
      {minute !== BASELINE_MINUTE && (
        <FieldGroup>
          <FieldLabel title="Symptoms" isOptional />
          <SymptomPicker
            role="checkbox"
            selectedIds={symptomIds}
            // The sheet that adds a symptom would cover the Stop button.
            hasAddButton={false}
            onPressSymptom={(id) => form.setFields({ symptomIds: toggleItem(symptomIds, id) })}
          />
        </FieldGroup>
      )}
    </Card>
  );
});
