import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncopeNotice } from '../../components/syncope-notice';
import { stopReasonSchema, type StopReason } from '../../domain/standing-test/standing-test-entry';
import { STOP_REASON_LABELS } from '../../domain/standing-test/standing-test-labels';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';

interface StopReasonFieldProps {
  title: string;
  stopReason: StopReason | undefined;
  onChange: (stopReason: StopReason | undefined) => void;
}

export function StopReasonField({ title, stopReason, onChange }: StopReasonFieldProps): ReactNode {
  return (
    <FieldGroup>
      <FieldLabel title={title} isOptional />
      <ChipRow>
        {stopReasonSchema.options.map((option) => (
          <View key={option} style={styles.cell}>
            <Chip
              title={STOP_REASON_LABELS[option]}
              isSelected={option === stopReason}
              onPress={() => onChange(option === stopReason ? undefined : option)}
            />
          </View>
        ))}
      </ChipRow>
      {stopReason === 'syncope' && <SyncopeNotice />}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  // minWidth aligns two columns and leaves room for the column gap.
  cell: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
});
