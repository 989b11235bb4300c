import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimeListField } from './time-list-field';
import type { Form } from '../../components/forms/use-form';
import { toggleItem } from '../../domain/lists/toggle-item';
import {
  formatNextOccurrence,
  formatWeekday,
  listLocaleWeekdays,
} from '../../domain/reminders/format-reminder';
import { buildReminder, type ReminderFormValues } from '../../domain/reminders/reminder-form';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-row';
import { ChoiceChips } from '../../ui/choice-chips';
import { Divider } from '../../ui/divider';
import { FieldError } from '../../ui/fields/field-error';
import { FieldGroup } from '../../ui/fields/field-group';
import { FieldLabel } from '../../ui/fields/field-label';
import { InfoRow } from '../../ui/list-row';
import { Switch } from '../../ui/switch';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

const REPEAT_OPTIONS = ['daily', 'weekly'] as const;
const REPEAT_LABELS = { daily: 'Every day', weekly: 'Some days' };

export const ScheduleCard = observer(function ScheduleCard({
  form: { values, setFields, bindError },
}: {
  form: Form<ReminderFormValues>;
}): ReactNode {
  const { device, reminderScheduler } = useStores();
  const { lastTickMs, timeZone, locale } = device;
  const weekdayCellStyle = useIsStackedLayout() ? styles.twoColumnCell : styles.fourColumnCell;

  function formatStatus(): string {
    if (!values.isEnabled) return 'Off until you switch it on';
    const nextText = formatNextOccurrence(buildReminder(values), lastTickMs, timeZone, locale);
    if (nextText === undefined) return 'No day chosen yet';
    const conditionText = reminderScheduler.isPermissionNeeded
      ? ', once you allow notifications'
      : '';
    return `Next: ${nextText}${conditionText}`;
  }

  return (
    <Card style={styles.card}>
      <TimeListField times={values.times} onChange={(times) => setFields({ times })} />
      <FieldGroup>
        <FieldLabel title="Repeat" />
        <ChoiceChips
          options={REPEAT_OPTIONS}
          getTitle={(repeat) => REPEAT_LABELS[repeat]}
          value={values.repeat}
          onSelect={(repeat) => setFields({ repeat })}
        />
        {values.repeat === 'weekly' && (
          <ChipRow>
            {listLocaleWeekdays(locale).map((weekday) => (
              <View key={weekday} style={weekdayCellStyle}>
                <Chip
                  role="checkbox"
                  title={formatWeekday(weekday, 'shortWeekday', locale)}
                  label={formatWeekday(weekday, 'longWeekday', locale)}
                  isSelected={values.weekdays.includes(weekday)}
                  onPress={() => setFields({ weekdays: toggleItem(values.weekdays, weekday) })}
                />
              </View>
            ))}
          </ChipRow>
        )}
        <FieldError {...bindError('weekdays')} />
      </FieldGroup>
      <View style={styles.switchRow}>
        <Divider />
        <InfoRow
          title="Remind me"
          subtitle={formatStatus()}
          accessory={
            <Switch
              label="Remind me"
              isOn={values.isEnabled}
              onChange={(isEnabled) => setFields({ isEnabled })}
            />
          }
        />
      </View>
      <FieldError {...bindError('isEnabled')} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  // Each minWidth leaves room for the column gaps.
  twoColumnCell: { minWidth: '48.5%' },
  fourColumnCell: { minWidth: '23.4%' },
  switchRow: { marginBottom: -spacing.md },
});
