import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Form } from '../../components/forms/use-form';
import { SymptomPicker } from '../../components/symptom-picker';
import { toggleItem } from '../../domain/lists/toggle-item';
import {
  NUMBER_FIELDS,
  type FinishedTestFormValues,
} from '../../domain/standing-test/finished-test-form';
import {
  BASELINE_MINUTE,
  type MeasurementMinute,
} from '../../domain/standing-test/standing-test-entry';
import {
  formatMinuteLabel,
  formatReadingTitle,
} from '../../domain/standing-test/standing-test-labels';
import { DIASTOLIC_RULE, HEART_RATE_RULE, SYSTOLIC_RULE } from '../../domain/vitals/measurements';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { Disclosure } from '../../ui/disclosure';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { InputBox } from '../../ui/fields/input-box';
import { spacing } from '../../ui/tokens';

const FIELD_LABELS = {
  heartRate: HEART_RATE_RULE.label,
  systolic: SYSTOLIC_RULE.label,
  diastolic: DIASTOLIC_RULE.label,
};

interface MeasurementFieldsCardProps {
  form: Form<FinishedTestFormValues>;
  minute: MeasurementMinute;
}

/** One measurement of a finished test. Each input's label names its minute, to be unique. */
export function MeasurementFieldsCard({ form, minute }: MeasurementFieldsCardProps): ReactNode {
  const isStanding = minute !== BASELINE_MINUTE;
  const minuteLabel = formatMinuteLabel(minute);
  const { symptomIdsByMinute } = form.values;
  const symptomIds = symptomIdsByMinute[minute] ?? [];

  function toggleSymptom(symptomId: string): void {
    form.setFields({
      symptomIdsByMinute: { ...symptomIdsByMinute, [minute]: toggleItem(symptomIds, symptomId) },
    });
  }

  return (
    <Card style={isStanding && styles.cardWithDisclosure}>
      <FieldGroup>
        <FieldLabel title={formatReadingTitle(minute)} isOptional={isStanding} />
        <Columns>
          {NUMBER_FIELDS.map((field) => (
            <InputBox
              key={field}
              label={`${FIELD_LABELS[field]}, ${minuteLabel}`}
              caption={FIELD_LABELS[field]}
              variant="value"
              inputMode="numeric"
              returnKeyType="done"
              {...form.bindText(`${field}${minute}`)}
            />
          ))}
        </Columns>
        {NUMBER_FIELDS.map((field) => (
          <FieldError key={field} error={form.errors[`${field}${minute}`]} />
        ))}
      </FieldGroup>
      {isStanding && (
        <Disclosure
          title={`Symptoms at ${minuteLabel}`}
          isInitiallyExpanded={symptomIds.length > 0}
        >
          <SymptomPicker role="checkbox" selectedIds={symptomIds} onPressSymptom={toggleSymptom} />
        </Disclosure>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithDisclosure: { paddingBottom: spacing.xs },
});
