import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '../../components/date-time-fields';
import { suggestNextTime } from '../../domain/reminders/reminder-form';
import type { LocalTime } from '../../domain/time/zoned-timestamp';
import { Button } from '../../ui/button';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { IconButton } from '../../ui/icon-button';
import { spacing } from '../../ui/tokens';

interface TimeListFieldProps {
  times: readonly LocalTime[];
  onChange: (times: LocalTime[]) => void;
}

export function TimeListField({ times, onChange }: TimeListFieldProps): ReactNode {
  const hasMultipleTimes = times.length > 1;
  const addButton = (
    <Button
      title="Add a time"
      icon={Plus}
      variant="tinted"
      size="pill"
      onPress={() => onChange([...times, suggestNextTime(times)])}
    />
  );
  return (
    <FieldGroup>
      <FieldLabel title={hasMultipleTimes ? 'Times' : 'Time'} />
      {times.map((time, index) => (
        // Keyed by index, because a changed key would close the open iOS picker.
        <View key={index} style={[styles.row, !hasMultipleTimes && styles.wrappingRow]}>
          <View style={styles.picker}>
            <TimeField
              label={`Time ${index + 1}`}
              value={time}
              onChange={(selectedTime) =>
                onChange(
                  times.map((otherTime, otherIndex) =>
                    otherIndex === index ? selectedTime : otherTime,
                  ),
                )
              }
            />
          </View>
          {hasMultipleTimes ? (
            <IconButton
              label={`Remove time ${index + 1}`}
              icon={X}
              onPress={() => onChange(times.filter((_, otherIndex) => otherIndex !== index))}
            />
          ) : (
            addButton
          )}
        </View>
      ))}
      {hasMultipleTimes && addButton}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrappingRow: { flexWrap: 'wrap' },
  picker: { flexShrink: 1 },
});
