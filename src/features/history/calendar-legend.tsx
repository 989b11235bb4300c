import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayColors, type DayStatus } from './calendar-day-colors';
import { DAY_MARKER_APPEARANCES } from '../../components/day-marker-appearances';
import { DAY_MARKER_LABELS, DAY_MARKERS } from '../../domain/calendar/calendar-day';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { useIsStackedLayout } from '../../ui/use-is-stacked-layout';

const EXAMPLE_STATUSES: Record<string, DayStatus[]> = {
  'Worst symptom': [
    { isLogged: true, worstSeverity: 0 },
    { isLogged: true, worstSeverity: 6 },
  ],
  'Not rated': [{ isLogged: true, worstSeverity: undefined }],
  'Not logged': [{ isLogged: false, worstSeverity: undefined }],
};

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

function DaySwatch(status: DayStatus): ReactNode {
  const { colors } = useTheme();
  const { tileStyle, contentColor } = getDayColors(status, colors);
  return (
    <View style={[styles.swatch, tileStyle]}>
      {status.isLogged && (
        <Text variant="compact" weight="bold" color={contentColor} isCentered>
          {status.worstSeverity ?? '–'}
        </Text>
      )}
    </View>
  );
}

/** Hidden from screen readers, because the label of each day contains the same information. */
export function CalendarLegend(): ReactNode {
  const groupStyle = useIsStackedLayout() ? styles.column : styles.row;
  return (
    <View aria-hidden style={styles.legend}>
      <View style={groupStyle}>
        {Object.entries(EXAMPLE_STATUSES).map(([label, statuses]) => (
          <LegendItem key={label} label={label}>
            {statuses.map((status, index) => (
              <DaySwatch key={index} {...status} />
            ))}
          </LegendItem>
        ))}
      </View>
      <View style={groupStyle}>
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
  legend: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  column: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
  swatch: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: 6,
  },
});
