import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayColors } from './calendar-day-colors';
import { DAY_MARKER_APPEARANCES } from '../../components/day-marker-appearances';
import { DAY_MARKER_LABELS, DAY_MARKERS } from '../../domain/calendar/calendar-day';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';

const EXAMPLE_SEVERITY = 6;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

function SeveritySwatch({ worstSeverity }: { worstSeverity: number | undefined }): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, contentColor } = getDayColors({ isLogged: true, worstSeverity }, colors);
  return (
    <View style={[styles.swatch, { backgroundColor }]}>
      <Text variant="compact" weight="bold" color={contentColor} isCentered>
        {worstSeverity ?? '–'}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, because the label of each day says the same in words. */
export function CalendarLegend(): ReactNode {
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.row}>
        <LegendItem label="Worst symptom">
          <SeveritySwatch worstSeverity={EXAMPLE_SEVERITY} />
        </LegendItem>
        <LegendItem label="None">
          <SeveritySwatch worstSeverity={0} />
        </LegendItem>
        <LegendItem label="Not rated">
          <SeveritySwatch worstSeverity={undefined} />
        </LegendItem>
      </View>
      <View style={styles.row}>
        {DAY_MARKERS.map((marker) => (
          <LegendItem key={marker} label={DAY_MARKER_LABELS[marker]}>
            <Icon icon={DAY_MARKER_APPEARANCES[marker].icon} size={16} />
          </LegendItem>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: { minWidth: spacing.xl, paddingVertical: spacing.xxs, borderRadius: 6 },
});
