import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { findLatestPoint, formatCursorText } from '../../../domain/trends/chart-cursor';
import type { SeriesPoint } from '../../../domain/trends/series';
import type { TrendChart } from '../../../domain/trends/trend-chart';
import { useStores } from '../../../stores/store-context';
import type { Tone } from '../../../ui/colors';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/tokens';
import { useIsStackedLayout } from '../../../ui/use-is-stacked-layout';
import { ValueText } from '../../../ui/value-text';

interface ChartReadoutProps {
  chart: TrendChart;
  tone: Tone;
  cursorPoint: SeriesPoint | undefined;
  hasTitle: boolean;
}

/** The date and value under the cursor, or else the latest ones, and the label of the value axis. */
export const ChartReadout = observer(function ChartReadout({
  chart,
  tone,
  cursorPoint,
  hasTitle,
}: ChartReadoutProps): ReactNode {
  const { today, locale } = useStores().device;
  const isStacked = useIsStackedLayout();
  // The readout does not shrink under a cursor, so that wrapping text cannot shake the plot.
  const [minHeight, setMinHeight] = useState(0);
  const point = cursorPoint ?? findLatestPoint(chart);
  if (!point) return null;
  const { value, unit, caption } = formatCursorText(chart, point, today, locale);
  return (
    <View
      onLayout={(event) => setMinHeight(cursorPoint ? event.nativeEvent.layout.height : 0)}
      style={[!isStacked && styles.row, cursorPoint && { minHeight }]}
    >
      <View accessible style={styles.texts}>
        {hasTitle && (
          <Text variant="secondary" weight="semibold">
            {chart.title}
          </Text>
        )}
        <ValueText value={value} unit={unit} color={cursorPoint ? tone : 'text'} />
        <Text variant="caption" color={cursorPoint ? 'text' : 'textSecondary'}>
          {caption}
        </Text>
      </View>
      <Text aria-hidden variant="compact" color="textSecondary" style={styles.axisLabel}>
        {chart.axisLabel}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  texts: { flexShrink: 1 },
  axisLabel: { alignSelf: 'flex-end' },
});
