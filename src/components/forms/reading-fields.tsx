import type { ReactNode } from 'react';

import type { Form } from './use-form';
import { DIASTOLIC_RULE, HEART_RATE_RULE, SYSTOLIC_RULE } from '../../domain/vitals/measurements';
import type { ReadingFormValues } from '../../domain/vitals/reading-form';
import { NumberFields } from '../../ui/fields/number-fields';

interface ReadingFieldsProps {
  form: Pick<Form<ReadingFormValues>, 'bindNumber'>;
  autoFocus?: boolean;
}

export function ReadingFields({ form, autoFocus }: ReadingFieldsProps): ReactNode {
  return (
    <NumberFields
      fields={[
        { ...form.bindNumber('heartRate', HEART_RATE_RULE), autoFocus },
        form.bindNumber('systolic', SYSTOLIC_RULE),
        form.bindNumber('diastolic', DIASTOLIC_RULE),
      ]}
    />
  );
}
