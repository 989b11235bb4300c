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
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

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
  const isStacked = useIsStackedLayout();
  const isStanding = minute !== BASELINE_MINUTE;
  const minuteLabel = formatMinuteLabel(minute);
  const { symptomIdsByMinute } = form.values;
  const symptomIds = symptomIdsByMinute[minute] ?? [];

  function toggleSymptom(symptomId: string): void {
    form.setFields({
      symptomIdsByMinute: { ...symptomIdsByMinute, [minute]: toggleItem(symptomIds, symptomId) },
    });
  }

  function renderError(field: keyof typeof FIELD_LABELS): ReactNode {
    return <FieldError key={field} error={form.errors[`${field}${minute}`]} />;
  }

  return (
    <Card style={isStanding && styles.cardWithDisclosure}>
      <FieldGroup>
        <FieldLabel title={formatReadingTitle(minute)} isOptional={isStanding} />
        <Columns>
          {NUMBER_FIELDS.map((field) => (
            <FieldGroup key={field}>
              <InputBox
                label={`${FIELD_LABELS[field]}, ${minuteLabel}`}
                caption={FIELD_LABELS[field]}
                variant="value"
                inputMode="numeric"
                returnKeyType="done"
                {...form.bindText(`${field}${minute}`)}
              />
              {isStacked && renderError(field)}
            </FieldGroup>
          ))}
        </Columns>
        {!isStacked && NUMBER_FIELDS.map(renderError)}
      </FieldGroup>
      {isStanding && (
        <Disclosure
          title={`Symptoms at ${minuteLabel.replace(' ', '\u00a0')}`}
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
