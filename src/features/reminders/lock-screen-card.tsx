import Activity from 'lucide-react-native/icons/activity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Form } from '../../components/forms/use-form';
import {
  buildReminder,
  getDefaultLabel,
  type ReminderFormValues,
} from '../../domain/reminders/reminder-form';
import { REMINDER_NOTIFICATION_BODY } from '../../domain/reminders/reminder-requests';
import { Card } from '../../ui/card';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { TextField } from '../../ui/fields/text-field';
import { InfoRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';

/** The label field, with a preview of the notification that shows the label. */
export function LockScreenCard({ form }: { form: Form<ReminderFormValues> }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <TextField
        label="Label"
        isOptional
        placeholder={getDefaultLabel(form.values)}
        {...form.bindText('label')}
      />
      <FieldGroup>
        <FieldLabel title="On your lock screen" />
        <View style={[styles.notification, { backgroundColor: colors.background }]}>
          <InfoRow
            icon={Activity}
            title={buildReminder(form.values).label}
            subtitle={REMINDER_NOTIFICATION_BODY}
            valueText="now"
          />
        </View>
        <Text variant="caption" color="textSecondary">
          Only your label is shown. No medication name or health value is added.
        </Text>
      </FieldGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  notification: { borderRadius: radius.button, paddingHorizontal: spacing.md },
});
