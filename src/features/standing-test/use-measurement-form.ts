import { useEffect, useState } from 'react';

import { useForm, type Form } from '../../components/forms/use-form';
import {
  createMeasurementFormValues,
  parseMeasurementForm,
  type MeasurementFormValues,
} from '../../domain/standing-test/measurement-form';
import type { MeasurementMinute } from '../../domain/standing-test/standing-test-entry';
import type { Measurement } from '../../domain/standing-test/test-measurements';
import { useStores } from '../../stores/store-context';

/** The form for one measurement of the test in progress. Each change is stored as a draft. */
export function useMeasurementForm(
  minute: MeasurementMinute,
  draftValues: MeasurementFormValues | undefined,
  onSave: (measurement: Measurement) => void,
): Form<MeasurementFormValues> {
  const { device, standingTest } = useStores();
  const form = useForm({
    initialValues: draftValues ?? createMeasurementFormValues(undefined, device.locale),
    parseValues: (values) => parseMeasurementForm(values, minute, device.locale),
    onSave,
  });

  const [initialValues] = useState(form.values);
  useEffect(() => {
    if (form.values !== initialValues) standingTest.saveDraft(minute, form.values);
  }, [form.values, initialValues, minute, standingTest]);

  return form;
}
