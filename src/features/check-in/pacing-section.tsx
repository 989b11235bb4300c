import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScaleRow } from './scale-row';
import { DAY_MARKER_APPEARANCES } from '../../components/day-marker-appearances';
import type { Form } from '../../components/forms/use-form';
import { TriggerPicker } from '../../components/trigger-picker';
import type { CheckInFormValues } from '../../domain/check-in/check-in-form';
import {
  EFFORT_SCALE,
  SLEEP_SCALE,
  UPRIGHT_HOURS_SCALE,
} from '../../domain/check-in/check-in-scales';
import { Card } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { TextField } from '../../ui/fields/text-field';
import { ListCard } from '../../ui/list-card';
import { InfoRow } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { Switch } from '../../ui/switch';
import { spacing } from '../../ui/tokens';

const PACING_ROWS = [
  { fieldName: 'physicalEffort', title: 'Physical effort', scale: EFFORT_SCALE },
  { fieldName: 'mentalEffort', title: 'Mental effort', scale: EFFORT_SCALE },
  { fieldName: 'emotionalEffort', title: 'Emotional effort', scale: EFFORT_SCALE },
  { fieldName: 'sleepQuality', title: 'Sleep quality', scale: SLEEP_SCALE },
  { fieldName: 'uprightHours', title: 'Hours upright', scale: UPRIGHT_HOURS_SCALE },
] as const;

interface PacingSectionProps {
  form: Form<CheckInFormValues>;
  isToday: boolean;
}

export function PacingSection({ form, isToday }: PacingSectionProps): ReactNode {
  const { values, errors } = form;
  const malaiseTitle = isToday ? 'I’m in a crash' : 'I was in a crash';
  return (
    <>
      <SectionHeader title="Pacing and sleep" caption="optional" />
      <ListCard>
        <InfoRow
          {...DAY_MARKER_APPEARANCES.postExertionalMalaise}
          title={malaiseTitle}
          subtitle="A flare after exertion"
          accessory={
            <Switch
              label={malaiseTitle}
              isOn={values.hasPostExertionalMalaise}
              onChange={(isOn) => form.setFields({ hasPostExertionalMalaise: isOn })}
            />
          }
        />
      </ListCard>
      <Card style={styles.card}>
        {PACING_ROWS.map(({ fieldName, title, scale }) => (
          <ScaleRow
            key={fieldName}
            title={title}
            scale={scale}
            value={values[fieldName]}
            onChange={(value) => form.setFields({ [fieldName]: value })}
          />
        ))}
        <TriggerPicker
          selectedTags={values.triggerTags}
          tone="accent"
          onChange={(triggerTags) => form.setFields({ triggerTags })}
        />
        <Disclosure
          title="Add a note"
          isInitiallyExpanded={values.note !== ''}
          hasError={errors.note !== undefined}
        >
          <TextField label="Note" multiline {...form.bindText('note')} />
        </Disclosure>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.sm },
});
