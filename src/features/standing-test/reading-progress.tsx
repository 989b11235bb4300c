import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  MEASUREMENT_MINUTES,
  type MeasurementMinute,
} from '../../domain/standing-test/standing-test-entry';
import { formatMinuteLabel } from '../../domain/standing-test/standing-test-labels';
import { findMeasurement } from '../../domain/standing-test/test-measurements';
import { getReadingStatus, type ReadingStatus } from '../../domain/standing-test/test-prompts';
import type { StandingSession } from '../../domain/standing-test/test-session';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

const STATUS_LABELS: Record<ReadingStatus, string> = {
  saved: 'edit reading',
  missing: 'no reading, add one',
  due: 'due now',
  next: 'next',
  pending: 'later',
};

function StatusIndicator({ status }: { status: ReadingStatus }): ReactNode {
  const { colors } = useTheme();
  const statusStyles: Record<ReadingStatus, ViewStyle> = {
    saved: { backgroundColor: colors.accentTint },
    missing: { backgroundColor: colors.surfaceMuted },
    due: { borderWidth: 8, borderColor: colors.accent },
    next: { borderWidth: 2, borderColor: colors.accent },
    pending: { borderWidth: 2, borderColor: colors.outline, borderStyle: 'dotted' },
  };
  return (
    <View style={[styles.indicator, statusStyles[status]]}>
      {status === 'saved' && <Icon icon={Check} color="accent" size={16} />}
      {status === 'missing' && <Icon icon={Plus} color="textSecondary" size={16} />}
    </View>
  );
}

const ProgressItem = observer(function ProgressItem({
  session,
  minute,
}: {
  session: StandingSession;
  minute: MeasurementMinute;
}): ReactNode {
  const { standingTest } = useStores();
  const isStacked = useIsStackedLayout();
  const measurement = findMeasurement(session.measurements, minute);
  const status = getReadingStatus(session, minute, standingTest.elapsedSeconds);
  const minuteLabel = formatMinuteLabel(minute);
  const valueLabel = measurement ? `${measurement.heartRate}, ${minuteLabel}` : minuteLabel;

  return (
    <Touchable
      label={`${valueLabel}, ${STATUS_LABELS[status]}`}
      disabled={status === 'next' || status === 'pending'}
      onPress={() => standingTest.openReading(minute)}
      style={isStacked ? styles.stackedItem : styles.item}
    >
      <StatusIndicator status={status} />
      <Text variant="sheetTitle" color={measurement ? 'text' : 'textSecondary'}>
        {measurement?.heartRate ?? '–'}
      </Text>
      <Text variant="caption" color="textSecondary" style={isStacked && styles.stackedLabel}>
        {minuteLabel}
      </Text>
    </Touchable>
  );
});

/** All five measurements. Pressing one whose time has come opens its form. */
export function ReadingProgress({ session }: { session: StandingSession }): ReactNode {
  const isStacked = useIsStackedLayout();
  return (
    <Card style={!isStacked && styles.row}>
      {MEASUREMENT_MINUTES.map((minute) => (
        <ProgressItem key={minute} session={session} minute={minute} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm },
  item: { flex: 1, alignItems: 'center', gap: spacing.xs },
  stackedItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedLabel: { marginLeft: 'auto' },
  indicator: {
    width: 28,
    height: 28,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
